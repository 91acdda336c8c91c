import { defineRoute } from '../../http/defineRoute.js';
import { enforceRateLimit } from '../../http/rateLimit.js';
import { limits } from '../../limits.js';
import { countRecords } from './queries.js';
import { exportQuerySchema, exportSelectionSchema, exportSummarySchema } from './schemas.js';
import { resolveDataset } from './selection.js';
import { FILE_TYPES, sendExport } from './service.js';

const access = {
  level: 'public',
  rule: "Open records for anyone, a project's for its members, and the caller's own. Obscured records are exact only in the CSV and GeoJSON of the scope own.",
} as const;

export const exportsRoutes = [
  defineRoute({
    method: 'get',
    path: '/exports/summary',
    operationId: 'summarizeExport',
    summary: 'Counts the records that an export would hold',
    access,
    query: exportSelectionSchema,
    response: exportSummarySchema,
    problems: ['not_found'],
    handler: async ({ query, viewer, dependencies: { database } }) =>
      countRecords(database, await resolveDataset(database, viewer, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/exports/observations',
    operationId: 'exportObservations',
    summary: 'Streams observations as CSV, GeoJSON or a Darwin Core Archive',
    access,
    query: exportQuerySchema,
    responseContentTypes: Object.values(FILE_TYPES).map(({ contentType }) => contentType),
    problems: ['not_found', 'rate_limited'],
    async handler({ query: { format, ...selection }, viewer, dependencies, request, response }) {
      await enforceRateLimit(dependencies.database, {
        name: 'exports',
        subject: viewer?.id ?? request.ip ?? '',
        requestsPerHour: limits.exportsPerHour,
      });
      const dataset = await resolveDataset(dependencies.database, viewer, selection);
      await sendExport(dependencies, dataset, format, response);
    },
  }),
];
