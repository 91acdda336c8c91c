import { getBearerToken } from '../../http/bearerToken.js';
import { defineRoute } from '../../http/defineRoute.js';
import { deleteDevices, registerDevice } from './queries.js';
import { deviceInputSchema } from './schemas.js';

export const devicesRoutes = [
  defineRoute({
    method: 'post',
    path: '/devices',
    operationId: 'registerDevice',
    summary: 'Sends pushes to an Expo push token until the current session ends',
    access: { level: 'account', rule: 'A token moves to the account that registered it last.' },
    body: deviceInputSchema,
    handler: ({ body, viewer, request, dependencies: { database, clock } }) =>
      registerDevice(database, {
        pushToken: body.token,
        userId: viewer.id,
        sessionToken: getBearerToken(request) ?? '',
        now: clock.now(),
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/devices/unregister',
    operationId: 'unregisterDevice',
    summary: 'Stops pushes to an Expo push token',
    access: {
      level: 'public',
      rule: 'Whoever holds the push token, because a phone that signed out offline has no session. The answer is the same for an unknown token.',
    },
    body: deviceInputSchema,
    handler: ({ body, dependencies }) => deleteDevices(dependencies.database, [body.token]),
  }),
];
