import { chooseDate, chooseSpecies, listStoredObservations } from '../support/observationForm';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { listServerObservations } from '../support/serverRecords';
import { setUpTestServer } from '../support/testServer';

const DAY_MS = 24 * 60 * 60_000;

const server = setUpTestServer();

test('3. an observation dated tomorrow shows a date error and nothing is stored', async () => {
  const owner = await server.createAccount();
  const app = await renderApp({ server, account: owner, route: 'ObservationForm' });
  await chooseSpecies(app, 'Pavo cristatus');
  await chooseDate(app, new Date(app.adapters.clock.now().getTime() + DAY_MS));

  await pressButton(app, 'Save');

  expect(await app.findByText('The date and time cannot be in the future.')).toBeOnTheScreen();
  expect(await listStoredObservations(app)).toEqual([]);
  expect(await listServerObservations(owner)).toEqual([]);
});
