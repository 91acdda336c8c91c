import { chooseDate, chooseSpecies, saveForm } from '../support/observationForm';
import { renderApp } from '../support/renderApp';
import { listServerObservations } from '../support/serverRecords';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('4. an observation dated 15 July shows the monsoon season', async () => {
  const owner = await server.createAccount();
  const app = await renderApp({
    server,
    account: owner,
    route: 'ObservationForm',
    // In winter, so that only the chosen date can give the monsoon.
    prepareAdapters: ({ clock }) => clock.setTime(new Date('2025-01-20T10:00:00+05:30')),
  });
  await chooseSpecies(app, 'Pavo cristatus');
  await chooseDate(app, new Date('2024-07-15T10:00:00+05:30'));

  await saveForm(app);

  expect(app.getByText('Monsoon')).toBeOnTheScreen();
  await app.findByText('Synced');
  expect(await listServerObservations(owner)).toMatchObject([
    { observedOn: '2024-07-15', season: 'monsoon' },
  ]);
});
