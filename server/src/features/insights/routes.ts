import type { Queryable } from '../../db/pool.js';
import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import type { Viewer } from '../../visibility/viewer.js';
import { AREA_PROBLEMS, resolveArea } from './areas.js';
import { computeInsightDetails } from './details.js';
import { computeSpeciesRegister } from './register.js';
import {
  insightDetailsSchema,
  insightsInputSchema,
  insightsSchema,
  speciesRegisterSchema,
  type InsightsInput,
} from './schemas.js';
import { createSelection } from './selection.js';
import { computeInsights } from './summary.js';

const access = {
  level: 'public',
  rule: "Counts open records and those shared with the caller's projects, at their public positions. Only a member can select a project's area.",
} as const;

async function resolveSelection(database: Queryable, viewer: Viewer, input: InsightsInput) {
  return createSelection(database, viewer, await resolveArea(database, viewer, input), input);
}

export const insightsRoutes = [
  defineRoute({
    method: 'post',
    path: '/insights',
    operationId: 'getInsights',
    summary: 'Returns richness, seasons, threatened species and the trend of an area and period',
    access,
    body: insightsInputSchema,
    response: insightsSchema,
    problems: AREA_PROBLEMS,
    handler: async ({ body, viewer, dependencies: { database, clock } }) =>
      computeInsights(database, await resolveSelection(database, viewer, body), clock.now()),
  }),
  defineRoute({
    method: 'post',
    path: '/insights/details',
    operationId: 'getInsightDetails',
    summary: 'Returns effort, diversity, comparisons and the other figures that take longer',
    access,
    body: insightsInputSchema,
    response: insightDetailsSchema,
    problems: AREA_PROBLEMS,
    handler: async ({ body, viewer, dependencies: { database } }) =>
      computeInsightDetails(database, await resolveSelection(database, viewer, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{id}/species-register',
    operationId: 'getSpeciesRegister',
    summary: 'Lists the species that a project has recorded',
    access: {
      level: 'account',
      rule: "Members only. Counts the project's open and project-shared records, and has no position.",
    },
    params: idParamsSchema,
    response: speciesRegisterSchema,
    problems: ['not_found'],
    handler: ({ params, viewer, dependencies: { database, clock } }) =>
      computeSpeciesRegister(database, viewer, params.id, clock.now()),
  }),
];
