import { withTransaction } from '../../db/transaction.js';
import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/paging.js';
import { enforceRateLimit } from '../../http/rateLimit.js';
import { idParamsSchema } from '../../http/schemas.js';
import { limits } from '../../limits.js';
import { listSuggestions, listUnidentifiedObservations } from './queries.js';
import {
  suggestionInputSchema,
  suggestionListSchema,
  unidentifiedListQuerySchema,
  unidentifiedObservationSchema,
} from './schemas.js';
import { acceptSuggestion, suggestSpecies } from './service.js';

export const identificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/observations/unidentified',
    operationId: 'listUnidentifiedObservations',
    summary: 'Lists observations without a species, newest day first',
    access: {
      level: 'public',
      rule: "Open records and those of the caller's projects. They are exact only for their owner.",
    },
    query: unidentifiedListQuerySchema,
    response: createPageSchema(unidentifiedObservationSchema),
    handler: ({ query, viewer, dependencies }) =>
      listUnidentifiedObservations(dependencies.database, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/observations/{id}/suggestions',
    operationId: 'listSuggestions',
    summary: "Lists an observation's species suggestions and their acceptances",
    access: {
      level: 'public',
      rule: "Whoever may see the observation. On an obscured one, only its owner gets the owner's name and note.",
    },
    params: idParamsSchema,
    response: suggestionListSchema,
    problems: ['not_found'],
    handler: async ({ params, viewer, dependencies }) => ({
      items: await listSuggestions(dependencies.database, viewer, params.id),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/observations/{id}/suggestions',
    operationId: 'suggestSpecies',
    summary: 'Suggests a species for an observation',
    access: { level: 'account', rule: 'Any account that may see the observation.' },
    params: idParamsSchema,
    body: suggestionInputSchema,
    problems: ['not_found', 'unknown_species', 'rate_limited'],
    async handler({ params, body, viewer, dependencies: { database, clock } }) {
      await enforceRateLimit(database, {
        name: 'suggestions',
        subject: viewer.id,
        requestsPerHour: limits.suggestionsPerHour,
      });
      await withTransaction(database, (transaction) =>
        suggestSpecies(transaction, viewer, params.id, body, clock.now()),
      );
    },
  }),
  defineRoute({
    method: 'post',
    path: '/suggestions/{id}/accept',
    operationId: 'acceptSuggestion',
    summary: 'Gives the observation the suggested species',
    access: { level: 'account', rule: "The observation's owner, or a curator who may see it." },
    params: idParamsSchema,
    problems: ['forbidden', 'not_found'],
    handler: ({ params, viewer, dependencies: { database, clock } }) =>
      withTransaction(database, (transaction) =>
        acceptSuggestion(transaction, viewer, params.id, clock.now()),
      ),
  }),
];
