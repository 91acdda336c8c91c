import { defineRoute } from '../../http/defineRoute.js';
import { ApiError } from '../../http/problems.js';
import { findSpeciesKey } from '../species/speciesKeys.js';
import { deriveRange, findStoredRange } from './queries.js';
import { rangeParamsSchema, speciesRangeSchema, type SpeciesRange } from './schemas.js';

const NO_RANGE: SpeciesRange = {
  origin: 'none',
  geometry: null,
  bbox: null,
  source: null,
  licence: null,
};

export const rangesRoutes = [
  defineRoute({
    method: 'get',
    path: '/species/{id}/range',
    operationId: 'getSpeciesRange',
    summary: "Returns a species' published range, or else one derived from its records",
    access: {
      level: 'public',
      rule: 'The same for every viewer: a derived range uses open records at public positions.',
    },
    params: rangeParamsSchema,
    response: speciesRangeSchema,
    problems: ['not_found'],
    async handler({ params: { id }, dependencies: { database } }) {
      const speciesKey = await findSpeciesKey(database, id);
      if (speciesKey === undefined) throw new ApiError('not_found', `No species has the id ${id}`);
      return (
        (await findStoredRange(database, speciesKey)) ??
        (await deriveRange(database, speciesKey)) ??
        NO_RANGE
      );
    },
  }),
];
