import { defineRoute } from '../../http/defineRoute.js';
import { getUser, updateProfile } from './queries.js';
import { profileInputSchema, userSchema } from './schemas.js';

export const usersRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'Returns the signed-in account',
    access: { level: 'account', rule: "Returns only the caller's account." },
    response: userSchema,
    handler: ({ viewer, dependencies }) => getUser(dependencies.database, viewer.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateCurrentUser',
    summary: 'Changes the display name or language',
    access: { level: 'account', rule: "Changes only the caller's account." },
    body: profileInputSchema,
    response: userSchema,
    handler: ({ body, viewer, dependencies }) =>
      updateProfile(dependencies.database, viewer.id, body),
  }),
];
