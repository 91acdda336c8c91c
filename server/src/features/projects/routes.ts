import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/paging.js';
import { listOwnProjects } from './queries.js';
import { projectSummarySchema } from './schemas.js';

export const projectsRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects',
    operationId: 'listProjects',
    summary: "Lists the caller's projects by name, in one page",
    access: { level: 'account', rule: 'Only projects of which the caller is a member.' },
    response: createPageSchema(projectSummarySchema),
    handler: async ({ viewer, dependencies }) => ({
      items: await listOwnProjects(dependencies.database, viewer),
      nextCursor: null,
    }),
  }),
];
