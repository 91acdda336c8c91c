import { startHeadlessDevice } from '../support/headlessDevice';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function signOutOffline() {
  const account = await server.createAccount();
  const device = await startHeadlessDevice({ server, account, isOnline: false });
  await device.services.session.signOut();
  return { account, device };
}

test('a session that was ended offline is revoked on reconnecting, also after a restart', async () => {
  const { account, device } = await signOutOffline();
  await device.restart();
  const signOutResponse = device.adapters.http.holdResponse('POST /auth/sign-out');

  await device.setOnline(true);
  await signOutResponse.held;
  signOutResponse.release();

  expect((await account.api.GET('/me')).response.status).toBe(401);
});

test('a token leaves the phone once the server has revoked it, even if the response was lost', async () => {
  const { device } = await signOutOffline();
  device.adapters.http.dropResponse('POST /auth/sign-out');

  await device.setOnline(true);
  await device.services.session.revokeTokens();

  expect(device.adapters.secureStorage.items.size).toBe(0);
});
