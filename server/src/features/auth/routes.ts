import { getBearerToken } from '../../http/bearerToken.js';
import { defineRoute } from '../../http/defineRoute.js';
import { enforceRateLimit } from '../../http/rateLimit.js';
import { limits } from '../../limits.js';
import { codeRequestInputSchema, sessionSchema, verificationInputSchema } from './schemas.js';
import { sendSignInCode, verifySignInCode } from './service.js';
import { deleteSession } from './sessions.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/request-code',
    operationId: 'requestSignInCode',
    summary: 'Emails a sign-in code, which replaces any earlier one',
    access: { level: 'public', rule: 'The answer is the same whether or not the account exists.' },
    body: codeRequestInputSchema,
    problems: ['rate_limited', 'mail_unavailable'],
    async handler({ body, request, dependencies }) {
      const { database, config } = dependencies;
      await enforceRateLimit(database, {
        name: 'codes-per-address',
        subject: request.ip ?? '',
        requestsPerHour: config.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR,
      });
      await enforceRateLimit(database, {
        name: 'codes-per-email',
        subject: body.email,
        requestsPerHour: config.SIGN_IN_CODES_PER_EMAIL_PER_HOUR,
      });
      await sendSignInCode(dependencies, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchanges a code for a session, and creates the account on first use',
    access: { level: 'public', rule: 'Requires the latest code sent to the address.' },
    body: verificationInputSchema,
    response: sessionSchema,
    problems: ['invalid_code', 'expired_code', 'too_many_attempts', 'rate_limited'],
    async handler({ body, request, dependencies }) {
      const { database, config } = dependencies;
      await enforceRateLimit(database, {
        name: 'attempts-per-address',
        subject: request.ip ?? '',
        requestsPerHour: config.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR * limits.signInCodeAttempts,
      });
      return verifySignInCode(dependencies, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Ends the current session',
    access: { level: 'account', rule: "Ends only the session of the request's token." },
    async handler({ request, dependencies }) {
      const token = getBearerToken(request);
      if (token) await deleteSession(dependencies.database, token);
    },
  }),
];
