import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/paging.js';
import { idParamsSchema } from '../../http/schemas.js';
import { AREA_PROBLEMS } from '../insights/areas.js';
import { deleteOwnReport, listReports, withdrawReport } from './queries.js';
import {
  reportChangeSchema,
  reportInputSchema,
  reportListQuerySchema,
  reportSchema,
  reportSummarySchema,
} from './schemas.js';
import { changeReport, createReport, getVisibleReport } from './service.js';

const readAccess = { level: 'public', rule: "Published reports and the caller's own." } as const;
const writeAccess = { level: 'account', rule: "Only the caller's own reports." } as const;

export const reportsRoutes = [
  defineRoute({
    method: 'get',
    path: '/reports',
    operationId: 'listReports',
    summary: "Lists the published reports or the caller's own, newest first",
    access: readAccess,
    query: reportListQuerySchema,
    response: createPageSchema(reportSummarySchema),
    handler: ({ query, viewer, dependencies }) => listReports(dependencies.database, viewer, query),
  }),
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Computes the figures of an area and period, and saves them as a report',
    access: writeAccess,
    body: reportInputSchema,
    response: reportSchema,
    problems: ['forbidden', ...AREA_PROBLEMS],
    handler: ({ body, viewer, dependencies }) => createReport(dependencies, viewer, body),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/{id}',
    operationId: 'getReport',
    summary: 'Returns one report',
    access: readAccess,
    params: idParamsSchema,
    response: reportSchema,
    problems: ['not_found'],
    handler: ({ params, viewer, dependencies }) =>
      getVisibleReport(dependencies.database, viewer, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/reports/{id}',
    operationId: 'changeReport',
    summary: "Changes a report's title or notes, or publishes or unpublishes it",
    access: writeAccess,
    params: idParamsSchema,
    body: reportChangeSchema,
    response: reportSchema,
    problems: ['forbidden', 'not_found', 'report_not_open_data'],
    handler: ({ params, body, viewer, dependencies }) =>
      changeReport(dependencies.database, viewer, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/reports/{id}',
    operationId: 'deleteReport',
    summary: 'Deletes a report. An id that the caller does not own changes nothing',
    access: writeAccess,
    params: idParamsSchema,
    handler: ({ params, viewer, dependencies }) =>
      deleteOwnReport(dependencies.database, viewer.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/reports/{id}/publication',
    operationId: 'withdrawReport',
    summary: "Ends a report's publication permanently. An unpublished report stays unchanged",
    access: { level: 'curator', rule: 'Any published report. Its owner keeps it.' },
    params: idParamsSchema,
    handler: ({ params, viewer, dependencies: { database, clock } }) =>
      withdrawReport(database, viewer.id, params.id, clock.now()),
  }),
];
