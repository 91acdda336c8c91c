import { act, fireEvent, waitFor } from '@testing-library/react-native';

import { DEFAULT_START_TIME } from '../fakes/createFakeClock';
import { DEFAULT_FIX } from '../fakes/createFakeLocation';
import {
  chooseSpecies,
  listStoredObservations,
  placePin,
  saveForm,
  takePhoto,
} from '../support/observationForm';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';
import { listServerObservations } from '../support/serverRecords';
import { setUpTestServer } from '../support/testServer';

const MINUTE_MS = 60_000;
const FOREST = { lat: 10.34, lng: 76.97 };

const server = setUpTestServer();

async function startSighting(options: RenderAppOptions = {}) {
  const app = await renderApp({ route: 'ObservationForm', ...options });
  await chooseSpecies(app, 'Pavo cristatus');
  return app;
}

test('a process kill in the photo library loses neither the form nor the picked photo', async () => {
  const app = await startSighting();
  await fillField(app, 'How many?', '3');
  await pressButton(app, 'Behaviour and notes');
  await fillField(app, app.t('observations.notes.prompt'), 'Displaying by the tank');
  await takePhoto(app);
  app.adapters.photos.queueLibraryAnswer('unanswered');
  const pickFromLibrary = jest.spyOn(app.adapters.photos, 'pickFromLibrary');
  fireEvent.press(app.getByText('From gallery'));
  await waitFor(() => expect(pickFromLibrary).toHaveBeenCalled());

  const restartedApp = await app.restart();
  restartedApp.adapters.photos.setPendingPhotos([{ width: 8000, height: 6000 }]);
  restartedApp.adapters.location.setFix(FOREST);
  await restartedApp.advanceClock(5 * MINUTE_MS);
  await pressButton(restartedApp, app.t('navigation.newObservation'));
  await restartedApp.findByLabelText('Remove photo 2');
  await saveForm(restartedApp);

  expect(await listStoredObservations(restartedApp)).toMatchObject([
    {
      ...DEFAULT_FIX,
      speciesId: 'pavo-cristatus',
      count: 3,
      notes: 'Displaying by the tank',
      observedAt: DEFAULT_START_TIME.toISOString(),
      photos: [{ path: expect.any(String) }, { path: expect.any(String) }],
    },
  ]);
  expect(restartedApp.adapters.photos.compressedPhotos.at(-1)).toMatchObject({ width: 2048 });
});

test('a sighting at 05:00 in India, still the day before in UTC, is accepted as that day', async () => {
  const owner = await server.createAccount();
  const app = await startSighting({
    server,
    account: owner,
    prepareAdapters: ({ clock }) => clock.setTime(new Date('2024-07-15T05:00:00+05:30')),
  });

  await saveForm(app);

  await app.findByText('Synced');
  expect(app.getByText('15 Jul 2024')).toBeOnTheScreen();
  expect(await listServerObservations(owner)).toMatchObject([{ observedOn: '2024-07-15' }]);
});

describe('an old photo added at home', () => {
  test('offers its own place and date', async () => {
    const takenAt = new Date('2025-06-12T07:30:00+05:30');
    const app = await startSighting();
    app.adapters.photos.queueLibraryAnswer([{ position: FOREST, takenAt }]);

    await pressButton(app, 'From gallery');
    await pressButton(app, 'Use them');
    await saveForm(app);

    expect(await listStoredObservations(app)).toMatchObject([
      { ...FOREST, accuracyM: -1, observedAt: takenAt.toISOString() },
    ]);
  });

  test('without EXIF cannot be saved until the place and date are confirmed', async () => {
    const app = await startSighting();
    await pressButton(app, 'From gallery');
    await app.findByLabelText('Remove photo 1');

    await pressButton(app, 'Save');
    expect(await app.findByText('Answer this before you save.')).toBeOnTheScreen();
    await pressButton(app, 'I have checked');
    await saveForm(app);

    expect(await listStoredObservations(app)).toHaveLength(1);
  });
});

describe('GPS fixes', () => {
  test('a new fix leaves a pin that was placed by hand', async () => {
    const measuredAt = new Date(DEFAULT_START_TIME.getTime() - 40 * MINUTE_MS);
    const app = await startSighting({
      prepareAdapters: ({ location }) => location.setFix({ measuredAt }),
    });
    expect(app.getByText('Finding your location…')).toBeOnTheScreen();

    await placePin(app, 'Place the pin', FOREST);
    await act(async () => app.adapters.location.setFix({ accuracyM: 5 }));
    await saveForm(app);

    expect(await listStoredObservations(app)).toMatchObject([{ ...FOREST, accuracyM: -1 }]);
  });

  test('nothing is saved when no fix arrives', async () => {
    const app = await startSighting({ prepareAdapters: ({ location }) => location.setFix(null) });
    await app.advanceClock(MINUTE_MS);

    await pressButton(app, 'Save');

    expect(await app.findByText('Place the pin where you saw it.')).toBeOnTheScreen();
    expect(app.getByText(/^No GPS signal here/)).toBeOnTheScreen();
    expect(await listStoredObservations(app)).toEqual([]);
  });
});
