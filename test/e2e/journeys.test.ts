import type { AppDriver } from '../../dev/browser/AppDriver';
import { openDevice } from '../../dev/browser/openDevice';
import { getResponseBody } from '../../dev/serverClient';
import { setUpBrowserStack } from '../support/browserStack';

const POSITION = { lat: 12.9716, lng: 77.5946 };
const SYNC_TIMEOUT_MS = 60_000;

const getStack = setUpBrowserStack();

async function takePhoto(app: AppDriver) {
  await app.tap('observations.photos.take');
  await app.tap('observations.camera.shutter');
}

async function recordPeafowlWithTwoPhotos(app: AppDriver) {
  await app.tap('navigation.newObservation');
  await takePhoto(app);
  await takePhoto(app);
  await app.tap('observations.species.search');
  await app.fill('species.searchPlaceholder', 'peafowl');
  await app.tapText(/^Pavo cristatus$/);
  await app.tap('common.save');
}

test('2. a record with two photos made offline is queued, syncs on reconnecting and shows on a second phone', async () => {
  const firstDevice = await openDevice(getStack());
  const ownerApp = await firstDevice.installApp({
    user: 'owner',
    isOffline: true,
    route: 'Records',
    position: { latitude: POSITION.lat, longitude: POSITION.lng, accuracy: 8 },
  });
  await recordPeafowlWithTwoPhotos(ownerApp);
  await ownerApp.tap('common.back');
  const recordRow = ownerApp.page.getByRole('button', { name: /Pavo cristatus/ });
  expect(await recordRow.innerText()).toContain('Queued');

  await ownerApp.setOnline(true);
  await recordRow.getByText('Synced').waitFor({ timeout: SYNC_TIMEOUT_MS });

  const secondDevice = await openDevice(getStack());
  const viewerApp = await secondDevice.installApp({
    user: 'viewer',
    route: 'Map',
    params: POSITION,
  });
  // The map is centred on the position, so a press in its middle lands on the record.
  await viewerApp.tap('map.title');
  expect(await viewerApp.locateText('Pavo cristatus').innerText()).toBe('Pavo cristatus');
  const { items } = await getResponseBody(viewerApp.api.GET('/observations'));
  expect(items).toMatchObject([
    { ...POSITION, photoKeys: [expect.any(String), expect.any(String)] },
  ]);
  expect([...firstDevice.takeErrors(), ...secondDevice.takeErrors()]).toEqual([]);
});

test('a sign-in with the code beside the preview survives a reload', async () => {
  const { browser, previewUrl } = getStack();
  const page = await browser.newPage({ viewport: { width: 1280, height: 900 } });
  // An unanswered socket keeps Fast Refresh from reloading the page.
  await page.routeWebSocket(/./, () => undefined);
  await page.goto(previewUrl);
  const phone = page.frameLocator('iframe');
  const pressButton = (name: string) => phone.getByRole('button', { name, exact: true }).click();

  await pressButton('Continue');
  await phone.getByLabel('Email address').fill('newcomer@example.org');
  await pressButton('Send code');
  const codeRow = page.getByRole('button', { name: /^\d{6} newcomer@example\.org/ });
  await phone.getByLabel('Sign-in code').fill(await codeRow.locator('strong').innerText());
  await pressButton('Not now');
  await phone.getByRole('navigation').waitFor();
  await page.reload();
  await pressButton('Menu');

  expect(await phone.getByText('newcomer@example.org').innerText()).toBe('newcomer@example.org');
});
