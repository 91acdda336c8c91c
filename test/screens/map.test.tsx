import { act, fireEvent, waitFor } from '@testing-library/react-native';

import { buildOwnObservation } from '../factories/buildOwnObservation';
import { moveMap } from '../support/mapActions';
import { putServerObservation } from '../support/putServerObservation';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { pressButtons } from '../support/screenActions';
import { setUpTestServer, type TestAccount } from '../support/testServer';

const server = setUpTestServer();
let observer: TestAccount;

beforeAll(async () => {
  observer = await server.createAccount();
  await putServerObservation(observer, { lat: 20, lng: 78 });
  await putServerObservation(observer, { lat: 20.01, lng: 78.01, speciesId: 'azadirachta-indica' });
  await putServerObservation(observer, {
    lat: 24.3397,
    lng: 80.9701,
    speciesId: 'panthera-tigris',
  });
  await putServerObservation(observer, { lat: 15, lng: 76 });
  await putServerObservation(observer, { lat: 15, lng: 76, speciesId: 'pavo-cristatus' });
  await server.runSql(
    `INSERT INTO areas (id, kind, name, search_text, zone_type, geometry, source, licence, is_sample)
     VALUES ('test-park', 'zone', 'Test Park', '| test park|', 'protected_area',
       ST_MakeEnvelope(72, 27, 72.5, 27.5, 4326), 'Test', 'CC0', true)`,
  );
});

async function toggleLayer(app: RenderedApp, name: string) {
  await pressButtons(app, 'Layers');
  fireEvent.press(await app.findByRole('switch', { name }));
  fireEvent.press(app.getByRole('button', { name: 'Close' }));
}

test('a record opens a sheet with its species', async () => {
  const app = await renderApp({ server });
  await moveMap(app, [78, 20], 13);
  await pressButtons(app, 'Birds');
  expect(await app.findByText('Acridotheres tristis')).toBeOnTheScreen();
});

test('a threatened record is drawn as its cell and never as a point', async () => {
  const app = await renderApp({ server });
  await moveMap(app, [81, 24.3], 10);
  const cell = await app.findByRole('button', { name: 'Mammals' });
  expect(JSON.parse(cell.props.accessibilityValue.text).coordinates[0][0]).toEqual([80.95, 24.25]);
  await waitFor(() => expect(app.getByTestId('map-source-records')).toHaveProp('features', []));
});

test('marking a place starts in the view that the user has zoomed to', async () => {
  const app = await renderApp({ server });
  await moveMap(app, [78, 20], 13);
  await pressButtons(app, 'Map tools', 'Mark a place');
  expect(await app.findByLabelText('Tap the map to mark the spot.')).toHaveProp('camera', {
    center: [78, 20],
    zoom: 13,
  });
});

test('records at one point open as a list', async () => {
  const app = await renderApp({ server });
  await moveMap(app, [76, 15], 12);
  await waitFor(() => expect(app.getByTestId('map-source-records').props.features).toHaveLength(1));
  await pressButtons(app, '2 records');
  expect(await app.findByText(/peafowl/i)).toBeOnTheScreen();
  expect(app.getByText(/myna/i)).toBeOnTheScreen();
});

test('a group filter leaves only that group', async () => {
  const app = await renderApp({ server });
  await moveMap(app, [78, 20], 13);
  await app.findByRole('button', { name: 'Birds' });
  fireEvent.press(app.getByText('All species'));
  fireEvent.press(await app.findByText('Plants'));
  await waitFor(() =>
    expect(app.getByTestId('map-source-records').props.features).toMatchObject([
      { properties: { label: 'Plants' } },
    ]),
  );
});

test("opening a record's position clears a filter that excludes the record", async () => {
  const app = await renderApp({ server, route: 'Map', params: { speciesId: 'panthera-tigris' } });
  await app.findByText('Clear');
  await app.navigate('Map', { lat: 15, lng: 76 });
  expect(await app.findByText('All species')).toBeOnTheScreen();
});

test('a late response for an earlier view does not replace the current view', async () => {
  const app = await renderApp({ server });
  const lateResponse = app.adapters.http.holdResponse(({ url }) => url.includes('zoom=13'));
  await moveMap(app, [78, 20], 13);
  await lateResponse.held;
  await moveMap(app, [81, 24.3], 10);
  await app.findByRole('button', { name: 'Mammals' });

  await act(async () => lateResponse.release());

  expect(app.getByRole('button', { name: 'Mammals' })).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: 'Birds' })).toBeNull();
});

test('an unsent record is on the map without a signal', async () => {
  const app = await renderApp({ isOnline: false });
  await act(() => app.services.records.saveObservation(buildOwnObservation()));
  await pressButtons(app, 'Birds');
  expect(await app.findByText('Not sent yet')).toBeOnTheScreen();
});

test('a layer switch is remembered after a restart', async () => {
  const app = await renderApp({ isOnline: false });
  await toggleLayer(app, 'Habitats');
  const restarted = await app.restart();
  await pressButtons(restarted, 'Layers');
  expect(
    await restarted.findByRole('switch', { name: 'Habitats', checked: true }),
  ).toBeOnTheScreen();
});

test('a view without observations shows zones, labelled as samples, even with their layer off', async () => {
  const app = await renderApp({ server });
  await toggleLayer(app, 'Conservation zones');
  await moveMap(app, [72.2, 27.2], 9);
  expect(await app.findByRole('button', { name: 'Test Park' })).toBeOnTheScreen();
  expect(app.getByText('Outlines are samples')).toBeOnTheScreen();
});

test('a place found by name moves the map to it', async () => {
  const app = await renderApp({ server });
  await pressButtons(app, 'Find a district or park');
  fireEvent.changeText(await app.findByPlaceholderText('Find a district or park'), 'test');
  fireEvent.press(await app.findByText('Protected area'));
  await waitFor(() =>
    expect(app.getByTestId('map-view').props.camera.center[0]).toBeCloseTo(72.25),
  );
});

test('a refusal from OBIS hides its layer with a note', async () => {
  const app = await renderApp({ server });
  app.adapters.http.intercept(
    'GET /obis',
    async () => Response.json({ code: 'obis_unavailable' }, { status: 502 }),
    Infinity,
  );
  await toggleLayer(app, 'Sea life from OBIS');
  expect(await app.findByText('OBIS is not answering, so sea life is hidden')).toBeOnTheScreen();
  expect(app.getByTestId('map-source-obis')).toHaveProp('features', []);
});

test('locating the user centres the map on them', async () => {
  const app = await renderApp({ isOnline: false });
  app.adapters.location.setFix({ lat: 26.58, lng: 93.17 });
  await pressButtons(app, app.t('observations.location.useGps'));
  await waitFor(() =>
    expect(app.getByTestId('map-view').props.camera.center).toEqual([93.17, 26.58]),
  );
});

test('a blocked location permission offers the phone settings', async () => {
  const app = await renderApp({ isOnline: false });
  app.adapters.location.setPermission('blocked');
  await pressButtons(app, app.t('observations.location.useGps'), 'Open phone settings');
  expect(app.adapters.dialogs.getSettingsOpenCount()).toBe(1);
});
