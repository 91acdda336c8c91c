import { GEOMETRY_PROBLEMS } from '../../geometry/assertValidGeometry.js';
import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/paging.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createProjectNotFoundError } from './membership.js';
import { leadAccess, membershipRoutes } from './membershipRoutes.js';
import { listOwnProjects } from './queries.js';
import { listProjectSpecies } from './recordQueries.js';
import {
  projectInputSchema,
  projectSchema,
  projectSpeciesQuerySchema,
  projectSpeciesSchema,
  projectSummarySchema,
} from './schemas.js';
import { createProject, deleteProject, getProject, updateProject } from './service.js';

const memberAccess = {
  level: 'account',
  rule: 'Only projects of which the caller is a member.',
} as const;

const writeProblems = ['forbidden', 'not_found', 'date_in_future', ...GEOMETRY_PROBLEMS] as const;

export const projectsRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects',
    operationId: 'listProjects',
    summary: "Lists the caller's projects by name, in one page",
    access: memberAccess,
    response: createPageSchema(projectSummarySchema),
    handler: async ({ viewer, dependencies }) => ({
      items: await listOwnProjects(dependencies.database, viewer),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects',
    operationId: 'createProject',
    summary: 'Creates a project',
    access: { level: 'account', rule: "The caller becomes the project's lead." },
    body: projectInputSchema,
    response: projectSchema,
    problems: [...writeProblems],
    handler: ({ body, viewer, dependencies }) => createProject(dependencies, viewer, body),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{id}',
    operationId: 'getProject',
    summary: 'Returns a project with its members and a summary of its records',
    access: memberAccess,
    params: idParamsSchema,
    response: projectSchema,
    problems: ['not_found'],
    handler: ({ params, viewer, dependencies }) =>
      getProject(dependencies.database, viewer, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/projects/{id}',
    operationId: 'updateProject',
    summary: "Replaces a project's details and terms",
    access: leadAccess,
    params: idParamsSchema,
    body: projectInputSchema,
    response: projectSchema,
    problems: [...writeProblems],
    handler: ({ params, body, viewer, dependencies }) =>
      updateProject(dependencies, viewer, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/{id}',
    operationId: 'deleteProject',
    summary: 'Deletes a project; its project-only records become private',
    access: leadAccess,
    params: idParamsSchema,
    problems: ['forbidden', 'not_found'],
    handler: ({ params, viewer, dependencies }) => deleteProject(dependencies, viewer, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{id}/species',
    operationId: 'listProjectSpecies',
    summary: "Lists a project's species, the most often recorded first",
    access: memberAccess,
    params: idParamsSchema,
    query: projectSpeciesQuerySchema,
    response: createPageSchema(projectSpeciesSchema),
    problems: ['not_found'],
    handler({ params: { id }, query, viewer, dependencies }) {
      if (!viewer.projectIds.includes(id)) throw createProjectNotFoundError(id);
      return listProjectSpecies(dependencies.database, viewer, id, query);
    },
  }),
  ...membershipRoutes,
];
