import { chooseSpecies, placePin, saveForm } from '../support/observationForm';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { listServerObservations } from '../support/serverRecords';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('7. without the location permission the pin must be placed by hand and saves with accuracy -1', async () => {
  const owner = await server.createAccount();
  const app = await renderApp({
    server,
    account: owner,
    route: 'ObservationForm',
    prepareAdapters: ({ location }) => location.setPermission('denied'),
  });
  await chooseSpecies(app, 'Pavo cristatus');
  await pressButton(app, 'Save');
  expect(await app.findByText('Place the pin where you saw it.')).toBeOnTheScreen();

  await placePin(app, 'Place the pin', { lat: 26.58, lng: 93.17 });
  await saveForm(app);

  await app.findByText('Synced');
  expect(await listServerObservations(owner)).toMatchObject([
    { lat: 26.58, lng: 93.17, accuracyM: -1 },
  ]);
});
