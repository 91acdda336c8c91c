import { within } from '@testing-library/react-native';

import {
  chooseSpecies,
  listStoredObservations,
  saveForm,
  takePhoto,
} from '../support/observationForm';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { listServerObservations } from '../support/serverRecords';
import { setUpTestServer } from '../support/testServer';

const POSITION = { lat: 12.9716, lng: 77.5946 };

const server = setUpTestServer();

async function findStatus(app: RenderedApp, status: string) {
  return within(await app.findByRole('button', { name: /Pavo cristatus/ })).findByText(status);
}

test('2. a record with two photos made offline is queued, syncs on reconnecting and shows on a second phone', async () => {
  const owner = await server.createAccount();
  const app = await renderApp({
    server,
    account: owner,
    isOnline: false,
    route: 'ObservationForm',
    prepareAdapters: ({ location }) => location.setFix(POSITION),
  });
  await takePhoto(app, 1);
  await takePhoto(app, 2);
  await chooseSpecies(app, 'Pavo cristatus');
  await saveForm(app);
  await app.navigate('Records');
  expect(await findStatus(app, 'Queued')).toBeOnTheScreen();

  // The clock stands still, so the record syncs without waiting for any timer.
  await app.setOnline(true);

  expect(await findStatus(app, 'Synced')).toBeOnTheScreen();
  expect(await listServerObservations(owner)).toMatchObject([
    { ...POSITION, photoKeys: [expect.any(String), expect.any(String)] },
  ]);
  const [observation] = await listStoredObservations(app);
  const secondApp = await renderApp({ server, account: await server.createAccount() });
  await secondApp.navigate('Map', POSITION);
  expect(await secondApp.findByTestId(`map-feature-${observation?.id}`)).toBeOnTheScreen();
});
