import { defineRoute } from '../../http/defineRoute.js';
import { listGeographyCredits, listSpeciesCredits } from './queries.js';
import { creditListSchema } from './schemas.js';

export const creditsRoutes = [
  defineRoute({
    method: 'get',
    path: '/credits',
    operationId: 'listCredits',
    summary: 'Lists the sources and licences of the loaded reference data',
    access: { level: 'public', rule: 'Reference data, the same for every viewer.' },
    response: creditListSchema,
    async handler({ dependencies: { database } }) {
      const credits = await Promise.all([
        listSpeciesCredits(database),
        listGeographyCredits(database),
      ]);
      return { items: credits.flat() };
    },
  }),
];
