import { defineRoute } from '../../http/defineRoute.js';
import { mapQuerySchema, observationMapSchema } from './schemas.js';
import { getObservationMap } from './service.js';

export const mapRoutes = [
  defineRoute({
    method: 'get',
    path: '/map/observations',
    operationId: 'getObservationMap',
    summary: "Returns a viewport's observations as clusters and single points",
    access: {
      level: 'public',
      rule: 'The records of GET /observations, at the positions that the caller may see.',
    },
    query: mapQuerySchema,
    response: observationMapSchema,
    handler: ({ query, viewer, dependencies }) => getObservationMap(dependencies, viewer, query),
  }),
];
