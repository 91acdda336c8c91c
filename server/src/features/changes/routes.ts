import { defineRoute } from '../../http/defineRoute.js';
import { changePageSchema, changeQuerySchema } from './schemas.js';
import { listChanges } from './service.js';

export const changesRoutes = [
  defineRoute({
    method: 'get',
    path: '/changes',
    operationId: 'listChanges',
    summary: "Lists the account's edits and deletions after a version, oldest first",
    access: { level: 'account', rule: "Only the caller's own records." },
    query: changeQuerySchema,
    response: changePageSchema,
    handler: ({ query, viewer, dependencies }) =>
      listChanges(dependencies.database, viewer.id, query),
  }),
];
