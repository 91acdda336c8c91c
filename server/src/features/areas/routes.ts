import { defineRoute } from '../../http/defineRoute.js';
import { ApiError } from '../../http/problems.js';
import {
  findArea,
  listAreasAtPoint,
  listAreasInViewport,
  listStates,
  searchAreas,
} from './queries.js';
import {
  areaListSchema,
  areaParamsSchema,
  areaSchema,
  areaSummaryListSchema,
  pointQuerySchema,
  searchQuerySchema,
  viewportQuerySchema,
} from './schemas.js';

const access = { level: 'public', rule: 'Reference data, the same for every viewer.' } as const;

export const areasRoutes = [
  defineRoute({
    method: 'get',
    path: '/areas',
    operationId: 'listAreas',
    summary: 'Lists the whole outlines of one kind that touch a viewport, simplified for its zoom',
    access,
    query: viewportQuerySchema,
    response: areaListSchema,
    handler: async ({ query, dependencies }) => ({
      items: await listAreasInViewport(dependencies.database, query),
    }),
  }),

  defineRoute({
    method: 'get',
    path: '/state-borders',
    operationId: 'listStateBorders',
    summary: 'Lists every state and union territory, for the phone to cache',
    access,
    response: areaListSchema,
    handler: async ({ dependencies }) => ({ items: await listStates(dependencies.database) }),
  }),

  defineRoute({
    method: 'get',
    path: '/areas/search',
    operationId: 'searchAreas',
    summary: 'Searches areas by name in any language, best match first',
    access,
    query: searchQuerySchema,
    response: areaSummaryListSchema,
    handler: async ({ query, dependencies }) => ({
      items: await searchAreas(dependencies.database, query),
    }),
  }),

  defineRoute({
    method: 'get',
    path: '/areas/at-point',
    operationId: 'listAreasAtPoint',
    summary: 'Lists the areas that contain a point, smallest first',
    access,
    query: pointQuerySchema,
    response: areaSummaryListSchema,
    handler: async ({ query, dependencies }) => ({
      items: await listAreasAtPoint(dependencies.database, query),
    }),
  }),

  defineRoute({
    method: 'get',
    path: '/areas/{id}',
    operationId: 'getArea',
    summary: 'Returns an area with its full outline',
    access,
    params: areaParamsSchema,
    response: areaSchema,
    problems: ['not_found'],
    async handler({ params, dependencies }) {
      const area = await findArea(dependencies.database, params.id);
      if (!area) throw new ApiError('not_found', `No area has the id ${params.id}`);
      return area;
    },
  }),
];
