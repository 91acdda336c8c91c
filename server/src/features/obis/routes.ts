import { defineRoute } from '../../http/defineRoute.js';
import { obisQuerySchema, obisSampleSchema } from './schemas.js';
import { getObisSample } from './service.js';

export const obisRoutes = [
  defineRoute({
    method: 'get',
    path: '/obis/occurrences',
    operationId: 'listObisOccurrences',
    summary: 'Returns a sample of the marine occurrences that OBIS holds around a viewport',
    access: { level: 'public', rule: 'Published OBIS data, the same for every viewer.' },
    query: obisQuerySchema,
    response: obisSampleSchema,
    problems: ['obis_timeout', 'obis_unavailable'],
    handler: ({ query, dependencies }) => getObisSample(dependencies, query.bbox),
  }),
];
