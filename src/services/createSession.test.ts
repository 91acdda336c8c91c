import { setImmediate as flushPromises } from 'node:timers/promises';

import { buildCredentials } from '../../test/factories/buildCredentials';
import { type HeadlessDevice, startHeadlessDevice } from '../../test/support/headlessDevice';
import { SESSION_STORAGE_KEY } from './createSession';

const owner = buildCredentials();
let device: HeadlessDevice;

const getState = () => device.services.session.store.getState();

beforeEach(async () => {
  device = await startHeadlessDevice({ account: owner, isOnline: false });
});

test('the session survives a restart without a network', async () => {
  await device.restart();

  expect(getState()).toMatchObject({ status: 'signedIn', ...owner });
});

test('a token that outlived a reinstallation is cleared', async () => {
  const storedSession = await device.adapters.secureStorage.getItem(SESSION_STORAGE_KEY);
  device = await startHeadlessDevice();
  await device.adapters.secureStorage.setItem(SESSION_STORAGE_KEY, storedSession ?? '');

  await device.restart();

  expect(getState().status).toBe('signedOut');
  expect(await device.adapters.secureStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
});

test('an unreadable token asks for sign-in and keeps the account’s records', async () => {
  await device.saveObservation();
  device.adapters.secureStorage.getItem = () => Promise.reject(new Error('Could not decrypt'));

  await device.restart();

  expect(getState().status).toBe('expired');
  expect(await device.listRecords()).toHaveLength(1);
});

test('signing out works offline and lasts through a restart', async () => {
  await device.services.session.signOut();
  await device.restart();

  expect(getState()).toMatchObject({ status: 'signedOut', user: null, token: null });
});

test('a profile that arrives during sign-out does not restore the account', async () => {
  const { session } = device.services;

  await Promise.all([session.signOut(), session.updateUser(owner.user)]);
  await device.restart();

  expect(getState()).toMatchObject({ status: 'signedOut', user: null });
});

test('a late 401 for an earlier session does not end the current one', async () => {
  const earlierApi = getState().api;
  await device.signIn(buildCredentials());
  device.adapters.http.intercept('GET /me', async () => new Response(null, { status: 401 }));
  await device.setOnline(true);

  await expect(earlierApi.request((client) => client.GET('/me'))).rejects.toThrow('401');

  expect(getState().status).toBe('signedIn');
});

test('sign-out listeners run before the token is revoked', async () => {
  const { http } = device.adapters;
  await device.setOnline(true);
  http.intercept('POST /auth/sign-out', async () => new Response(null, { status: 204 }));
  device.services.session.onSignOut(async ({ api }) => {
    await api.request((client) => client.GET('/me'));
  });
  const earlierRequestCount = http.requests.length;

  await device.services.session.signOut();
  await flushPromises();

  const paths = http.requests.slice(earlierRequestCount).map((request) => request.path);
  expect(paths).toEqual(['/me', '/auth/sign-out']);
});

test('a visitor’s draft passes to the account that signs in', async () => {
  await device.services.session.signOut();
  await device.services.drafts.save('observation:new', { count: 3 });

  await device.signIn(owner);

  expect(await device.services.drafts.get('observation:new')).toEqual({ count: 3 });
});

test('erasing an account removes its data and leaves another account’s', async () => {
  const kept = await device.saveObservation({ photos: await device.storePhotos(1) });
  const erased = buildCredentials();
  await device.signIn(erased);
  await device.saveObservation({ photos: await device.storePhotos(1) });
  await device.services.drafts.save('observation:new', {});

  await device.services.session.eraseAccount();

  await device.signIn(erased);
  expect(await device.listRecords()).toEqual([]);
  expect(await device.services.drafts.get('observation:new')).toBeNull();
  await device.signIn(owner);
  expect(await device.listRecords()).toMatchObject([{ id: kept.id }]);
  expect(device.adapters.files.getStoredPaths()).toEqual([kept.photos[0]?.path]);
});
