import { defineRoute } from '../../http/defineRoute.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Answers 204, to HEAD too, when the database answers',
    access: { level: 'public', rule: 'Returns no data.' },
    async handler({ dependencies }) {
      await dependencies.database.query('SELECT 1');
    },
  }),
];
