import { act } from '@testing-library/react-native';

import { buildOwnObservation, type ObservationToSave } from '../factories/buildOwnObservation';
import { listStoredObservations, saveForm } from '../support/observationForm';
import { putServerObservation } from '../support/putServerObservation';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { listServerObservations } from '../support/serverRecords';
import { setUpTestServer } from '../support/testServer';

const MACAQUE = {
  speciesId: 'macaca-silenus',
  lat: 10.3397,
  lng: 76.9701,
  notes: 'Den behind the tank',
};

const server = setUpTestServer();

async function openOwnRecord(fields: Partial<ObservationToSave>, options: RenderAppOptions = {}) {
  const observation = buildOwnObservation(fields);
  const app = await renderApp(options);
  await act(() => app.services.records.saveObservation(observation));
  await app.navigate('ObservationDetail', { observationId: observation.id });
  return { app, observation };
}

/** Opens another user's record as a visitor. */
async function openPublicRecord(fields: Partial<ObservationToSave>) {
  const owner = await server.createAccount();
  const { id } = await putServerObservation(owner, fields);
  const params = { path: { id } };
  const app = await renderApp({
    server,
    route: 'ObservationDetail',
    params: { observationId: id },
  });
  await app.findByText('CC BY 4.0');
  return { app, id, deleteRecord: () => owner.api.DELETE('/observations/{id}', { params }) };
}

test("editing an obscured record's count keeps its exact position on the server", async () => {
  const owner = await server.createAccount();
  const { app } = await openOwnRecord(MACAQUE, { server, account: owner });
  await app.findByText('Synced');

  await pressButton(app, 'Edit');
  await pressButton(app, 'One more');
  await saveForm(app);

  await app.findByText('2');
  await app.findByText('Synced');
  expect(app.getByText('10.3397, 76.9701')).toBeOnTheScreen();
  expect(await listServerObservations(owner)).toMatchObject([{ ...MACAQUE, count: 2 }]);
});

test('"Record again here" repeats the species, position and sharing at the current time', async () => {
  const { app } = await openOwnRecord({ ...MACAQUE, count: 9, sharing: 'private' });

  await pressButton(app, 'Record again here');
  await saveForm(app);

  const [repeated] = await listStoredObservations(app);
  expect(repeated).toMatchObject({
    ...MACAQUE,
    sharing: 'private',
    notes: '',
    count: 1,
    observedAt: app.adapters.clock.now().toISOString(),
  });
});

test('Undo restores a deleted record', async () => {
  const { app, observation } = await openOwnRecord(MACAQUE);
  await pressButton(app, 'Delete');
  await app.findByText('Record deleted');
  expect(await listStoredObservations(app)).toEqual([]);

  await pressButton(app, 'Undo');

  expect(await listStoredObservations(app)).toMatchObject([observation]);
});

test("another user's obscured record is drawn as its cell, without a pin or notes", async () => {
  const { app } = await openPublicRecord(MACAQUE);

  expect(app.getByText('Exact place hidden')).toBeOnTheScreen();
  expect(app.getByTestId('map-source-cell').props.features).toHaveLength(1);
  expect(app.queryByTestId('map-marker-pin')).not.toBeOnTheScreen();
  expect(app.queryByText(MACAQUE.notes)).not.toBeOnTheScreen();
});

test("another user's record cannot be edited", async () => {
  const { app } = await openPublicRecord({});

  expect(app.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

test('a record that was opened before shows offline after a restart', async () => {
  const { app, id } = await openPublicRecord({ notes: 'Nesting in the wall' });
  await app.setOnline(false);
  const restartedApp = await app.restart();

  await restartedApp.navigate('ObservationDetail', { observationId: id });

  expect(await restartedApp.findByText('Nesting in the wall')).toBeOnTheScreen();
});

test('a record that its owner has deleted replaces its saved copy with an explanation', async () => {
  const { app, deleteRecord } = await openPublicRecord({});
  await app.setOnline(false);
  await deleteRecord();

  await app.setOnline(true);

  expect(await app.findByText('This record is not available')).toBeOnTheScreen();
});
