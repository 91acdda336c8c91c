import { setImmediate as flushPromises } from 'node:timers/promises';

import { createHeadlessFakeAdapters } from '../../test/fakes/createHeadlessFakeAdapters';
import { createI18n } from '../i18n/createI18n';
import { createApi, DEFAULT_TIMEOUT_MS } from './createApi';
import { ApiError } from './errors';
import { getErrorMessage } from './getErrorMessage';

async function createTestApi(send: (request: Request) => Promise<Response>) {
  const adapters = await createHeadlessFakeAdapters({ send });
  const api = createApi(adapters, { getToken: () => 'secret', onTokenRejected: () => {} });
  const getHealth = (signal?: AbortSignal) =>
    api.request((client) => client.GET('/health'), { signal });
  return { adapters, api, getHealth };
}

const neverRespond = () => new Promise<Response>(() => {});

test('a request carries the token and resolves to the response body', async () => {
  const { getHealth } = await createTestApi(async ({ headers }) =>
    Response.json({ received: headers.get('Authorization') }),
  );

  expect(await getHealth()).toEqual({ received: 'Bearer secret' });
});

test('problem details become an ApiError', async () => {
  const problem = { code: 'invalid_request', detail: 'count is 0', errors: [{ field: 'count' }] };
  const { getHealth } = await createTestApi(async () => Response.json(problem, { status: 400 }));

  await expect(getHealth()).rejects.toMatchObject({
    status: 400,
    code: 'invalid_request',
    fields: ['count'],
  });
});

test('a proxy’s HTML error page becomes a server error', async () => {
  const { getHealth } = await createTestApi(async () => new Response('<html>', { status: 502 }));

  await expect(getHealth()).rejects.toMatchObject({ status: 502, code: 'internal_error' });
});

test('a captive portal’s page is not taken for an acknowledged upload', async () => {
  const { adapters, api } = await createTestApi(async () => new Response('<html>'));
  const { uri } = await adapters.photos.createPhoto();

  await expect(api.uploadPhoto(uri, 1_000)).rejects.toMatchObject({ code: 'unreachable' });
});

test('a request without a response times out', async () => {
  const { adapters, getHealth } = await createTestApi(neverRespond);
  const outcome = getHealth().catch((error: unknown) => error);

  await adapters.clock.advance(DEFAULT_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ name: 'NetworkError', code: 'timeout' });
});

test('a response whose body never ends times out', async () => {
  const { adapters, getHealth } = await createTestApi(
    async () => new Response(new ReadableStream()),
  );
  const outcome = getHealth().catch((error: unknown) => error);
  await flushPromises();

  await adapters.clock.advance(DEFAULT_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ name: 'NetworkError', code: 'timeout' });
});

test('a request that its caller aborts is not a network error', async () => {
  const { getHealth } = await createTestApi(neverRespond);

  await expect(getHealth(AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });
});

test('a request fails without being sent while the phone is offline', async () => {
  const { adapters, getHealth } = await createTestApi(neverRespond);
  adapters.connectivity.setOnline(false);

  await expect(getHealth()).rejects.toMatchObject({ code: 'offline' });
  expect(adapters.http.requests).toEqual([]);
});

test.each([
  ['a known problem', new ApiError(400, 'expired_code', ''), /code has expired/],
  ['a problem from a newer server', new ApiError(400, 'new_code', ''), /Something went wrong/],
  ['a full disk', new Error('write failed: ENOSPC'), /phone is full/],
  ['a thrown value that is no error', undefined, /Something went wrong/],
])('getErrorMessage has a sentence for %s', async (_name, error, expectedMessage) => {
  const { t } = await createI18n('en');

  expect(getErrorMessage(error, t)).toMatch(expectedMessage);
});
