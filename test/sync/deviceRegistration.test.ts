import { setImmediate } from 'node:timers/promises';

import {
  REGISTRATION_RETRY_DELAY_MS,
  startDeviceRegistration,
} from '~/features/alerts/push/startDeviceRegistration';

import { buildCredentials } from '../factories/buildCredentials';
import { startHeadlessDevice } from '../support/headlessDevice';

const REGISTER = '/devices';
const UNREGISTER = '/devices/unregister';

/** A signed-in phone. `listCalls` lets the registration finish and returns its requests. */
async function startPhone(permission: 'granted' | 'denied' = 'granted') {
  const device = await startHeadlessDevice({
    account: buildCredentials(),
    send: async () => new Response(null, { status: 204 }),
  });
  const { adapters, settingsStore } = device;
  adapters.notifications.setPermission(permission);
  const startRegistration = () =>
    startDeviceRegistration(adapters, device.services.session, settingsStore);

  async function listCalls() {
    await setImmediate();
    return adapters.http.requests.map(({ path }) => path).filter((path) => path.includes(REGISTER));
  }
  return { device, adapters, settingsStore, startRegistration, listCalls };
}

async function startRegisteredPhone() {
  const phone = await startPhone();
  const stopRegistration = phone.startRegistration();
  await phone.listCalls();
  return { ...phone, stopRegistration };
}

test('registers once, however often the app returns to the foreground', async () => {
  const { adapters, listCalls } = await startRegisteredPhone();

  adapters.appState.setForeground(false);
  adapters.appState.setForeground(true);

  expect(await listCalls()).toEqual([REGISTER]);
});

test('does not register or prompt without the permission', async () => {
  const { adapters, startRegistration, listCalls } = await startPhone('denied');

  startRegistration();

  expect(await listCalls()).toEqual([]);
  expect(adapters.notifications.getPromptCount()).toBe(0);
});

test('follows the setting', async () => {
  const { settingsStore, listCalls } = await startRegisteredPhone();

  settingsStore.setState({ arePushesEnabled: false });
  await listCalls();
  settingsStore.setState({ arePushesEnabled: true });

  expect(await listCalls()).toEqual([REGISTER, UNREGISTER, REGISTER]);
});

test('unregisters after an offline sign-out and a restart', async () => {
  const { device, listCalls, startRegistration, stopRegistration } = await startRegisteredPhone();
  await device.setOnline(false);
  await device.services.session.signOut();
  stopRegistration();
  await device.restart();
  startRegistration();

  await device.setOnline(true);

  expect(await listCalls()).toEqual([REGISTER, UNREGISTER]);
});

test('registers again for the next account', async () => {
  const { device, listCalls } = await startRegisteredPhone();
  await device.setOnline(false);
  await device.services.session.signOut();
  await device.signIn(buildCredentials());

  await device.setOnline(true);

  expect(await listCalls()).toEqual([REGISTER, REGISTER]);
});

test('tries again after a failure', async () => {
  const { adapters, startRegistration, listCalls } = await startPhone();
  adapters.http.failRequest('POST /devices', 1);
  startRegistration();
  await listCalls();

  await adapters.clock.advance(REGISTRATION_RETRY_DELAY_MS);

  expect(await listCalls()).toEqual([REGISTER, REGISTER]);
});
