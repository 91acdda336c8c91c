import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/paging.js';
import { ApiError } from '../../http/problems.js';
import { idParamsSchema } from '../../http/schemas.js';
import { findImportJob, listImports } from './queries.js';
import {
  importInputSchema,
  importJobSchema,
  importListQuerySchema,
  importSummarySchema,
} from './schemas.js';
import { commitImport, undoImport } from './service.js';

const MAX_BODY_BYTES = 10 * 1024 * 1024;

const access = { level: 'account', rule: "Only the caller's own imports." } as const;

export const importsRoutes = [
  defineRoute({
    method: 'post',
    path: '/imports',
    operationId: 'commitImport',
    summary: 'Stores the rows of a file as observations: all or none, and once for each id',
    access,
    body: importInputSchema,
    bodyLimitBytes: MAX_BODY_BYTES,
    response: importSummarySchema,
    problems: ['date_in_future', 'unknown_species'],
    handler: ({ body, viewer, dependencies }) => commitImport(dependencies, viewer, body),
  }),
  defineRoute({
    method: 'get',
    path: '/imports',
    operationId: 'listImports',
    summary: 'Lists imports, newest first, including undone ones',
    access,
    query: importListQuerySchema,
    response: createPageSchema(importSummarySchema),
    handler: ({ query, viewer, dependencies }) =>
      listImports(dependencies.database, viewer.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/imports/{id}',
    operationId: 'getImport',
    summary: 'Returns one import with its skipped rows',
    access,
    params: idParamsSchema,
    response: importJobSchema,
    problems: ['not_found'],
    async handler({ params: { id }, viewer, dependencies }) {
      const job = await findImportJob(dependencies.database, viewer.id, id);
      if (!job) throw new ApiError('not_found', `The account has no import with the id ${id}`);
      return job;
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/imports/{id}',
    operationId: 'undoImport',
    summary: "Deletes an import's observations permanently, including edited ones",
    access,
    params: idParamsSchema,
    handler: ({ params, viewer, dependencies }) => undoImport(dependencies, viewer, params.id),
  }),
];
