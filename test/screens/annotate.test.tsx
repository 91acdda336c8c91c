import { act, fireEventAsync } from '@testing-library/react-native';

import { DRAFT_WRITE_DELAY_MS } from '~/features/drafts/createDraftWriter';
import type { LngLat } from '~/lib/mercator';

import { buildOwnAnnotation } from '../factories/buildOwnAnnotation';
import { saveForm } from '../support/observationForm';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';
import { getResponseBody, setUpTestServer } from '../support/testServer';

// Within the view that opens around the fake GPS position.
const SOUTH_WEST: LngLat = [77.59, 12.97];
const SOUTH_EAST: LngLat = [77.6, 12.97];
const NORTH_EAST: LngLat = [77.6, 12.98];
const NORTH_WEST: LngLat = [77.59, 12.98];

const server = setUpTestServer();

async function drawShape(app: RenderedApp, shapeName: string, positions: LngLat[]) {
  await fireEventAsync.press(await app.findByRole('checkbox', { name: shapeName }));
  for (const position of positions) {
    await fireEventAsync(app.getByTestId('map-view'), 'mapPress', position);
  }
}

test('an open sacred grove drawn offline syncs, and others get only its category and rounded centre', async () => {
  const owner = await server.createAccount();
  const app = await renderApp({ server, account: owner, isOnline: false, route: 'Annotate' });
  await drawShape(app, 'Area', [SOUTH_WEST, SOUTH_EAST, NORTH_EAST]);
  await pressButton(app, 'Done');
  await fillField(app, 'Name', 'ದೇವರ ಕಾಡು');
  await fireEventAsync.press(app.getByText('Sacred grove'));
  await fireEventAsync.press(app.getByText('Everyone'));
  await saveForm(app);
  expect(app.getByText('Queued')).toBeOnTheScreen();

  await app.setOnline(true);

  await app.findByText('Synced');
  const { items } = await getResponseBody(server.visitorApi.GET('/annotations'));
  expect(items).toMatchObject([
    { category: 'sacred_grove', title: null, geometry: { type: 'Point', coordinates: [77.6, 13] } },
  ]);
});

test('a self-crossing polygon cannot be finished until a vertex is removed', async () => {
  const app = await renderApp({ route: 'Annotate' });
  await drawShape(app, 'Area', [SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST]);
  expect(app.getByText(/^The outline crosses itself/)).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Done' })).toBeDisabled();

  await fireEventAsync.press(app.getByTestId('map-marker-vertex-3'));
  await pressButton(app, 'Remove point 4');

  expect(app.getByRole('button', { name: 'Done' })).toBeEnabled();
});

test('an annotation needs a name and a category', async () => {
  const app = await renderApp({ route: 'Annotate' });
  await drawShape(app, 'Point', [SOUTH_WEST]);
  await pressButton(app, 'Done');

  await pressButton(app, 'Save');

  expect(await app.findByText('Give this place a name.')).toBeOnTheScreen();
  expect(app.getByText('Choose what kind of place this is.')).toBeOnTheScreen();
});

test('dragging a vertex of a saved line changes the record', async () => {
  const id = crypto.randomUUID();
  const app = await renderApp();
  const geometry = { type: 'LineString' as const, coordinates: [SOUTH_WEST, NORTH_EAST] };
  await act(() =>
    app.services.records.saveAnnotation(buildOwnAnnotation({ id, geometry, title: 'Stream' })),
  );
  await app.navigate('AnnotationDetail', { annotationId: id });
  await pressButton(app, 'Edit');
  await pressButton(app, 'Edit the shape');

  await fireEventAsync(app.getByTestId('map-marker-vertex-1'), 'dragEnd', NORTH_WEST);
  await pressButton(app, 'Done');
  await saveForm(app);

  expect(await app.services.records.getAnnotation(id)).toMatchObject({
    title: 'Stream',
    geometry: { coordinates: [SOUTH_WEST, NORTH_WEST] },
  });
});

test('declining to discard a drawing keeps its vertices', async () => {
  const app = await renderApp({ route: 'Annotate' });
  await drawShape(app, 'Line', [SOUTH_WEST, SOUTH_EAST]);
  app.adapters.dialogs.queueAnswer(false);

  await pressButton(app, 'Cancel');

  expect(app.adapters.dialogs.confirmations).toHaveLength(1);
  expect(app.getByText('2 points')).toBeOnTheScreen();
});

test('a shape that is being drawn survives the process being killed', async () => {
  const app = await renderApp({ route: 'Annotate' });
  await drawShape(app, 'Area', [SOUTH_WEST, SOUTH_EAST]);
  await app.advanceClock(DRAFT_WRITE_DELAY_MS);

  const restartedApp = await app.restart();
  await restartedApp.navigate('Annotate');

  expect(await restartedApp.findByText('2 points')).toBeOnTheScreen();
  expect(restartedApp.getByRole('checkbox', { name: 'Area' })).toBeChecked();
});

test('discarding a drawing leaves no draft', async () => {
  const app = await renderApp({ route: 'Annotate' });
  await drawShape(app, 'Line', [SOUTH_WEST, SOUTH_EAST]);
  await app.advanceClock(DRAFT_WRITE_DELAY_MS);

  await pressButton(app, 'Cancel');

  expect(await app.services.drafts.get('annotation:new')).toBeNull();
});
