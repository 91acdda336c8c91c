import { act, fireEventAsync, waitFor } from '@testing-library/react-native';

import { buildOwnObservation } from '../factories/buildOwnObservation';
import { chooseSpecies, listStoredObservations, saveForm } from '../support/observationForm';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';
import { createServerProject } from '../support/serverProjects';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

function openForm(options: RenderAppOptions = {}) {
  return renderApp({
    route: 'ObservationForm',
    params: { speciesId: 'pavo-cristatus' },
    ...options,
  });
}

test('a recent species is recorded in three taps, offline and without an account', async () => {
  const app = await renderApp({ isOnline: false });
  await act(() => app.services.records.saveObservation(buildOwnObservation()));

  await pressButton(app, app.t('navigation.newObservation'));
  await pressButton(app, /common myna/i);
  await saveForm(app);

  expect(app.getByText('Sign in to send')).toBeOnTheScreen();
  expect(await listStoredObservations(app)).toMatchObject([
    { speciesId: 'acridotheres-tristis' },
    { speciesId: 'acridotheres-tristis' },
  ]);
});

test('an unknown species is saved by its description, with a notice that it will be obscured', async () => {
  const app = await openForm({ params: undefined });

  await pressButton(app, 'I don’t know');
  await fillField(app, 'Name or describe it', 'നീർക്കോലി');
  expect(app.getByText(/^Until it is identified/)).toBeOnTheScreen();
  await saveForm(app);

  expect(await listStoredObservations(app)).toMatchObject([
    { speciesId: null, freeTextName: 'നീർക്കോലി' },
  ]);
});

test("changing to an animal clears a plant's life stage", async () => {
  const app = await openForm({ params: undefined });
  await pressButton(app, 'Life stage or event');
  await fireEventAsync.press(app.getByText('Flowering'));

  await chooseSpecies(app, 'Pavo cristatus');
  await saveForm(app);

  expect(await listStoredObservations(app)).toMatchObject([{ lifeStage: null }]);
});

test('typed coordinates with exchanged axes are offered a swap', async () => {
  const app = await openForm();
  await pressButton(app, 'Move the pin');
  await fillField(app, 'Latitude', '76.97');
  await fillField(app, 'Longitude', '१०.३४');

  await pressButton(app, 'Swap latitude and longitude');
  await pressButton(app, 'Use this place');
  await saveForm(app);

  expect(await listStoredObservations(app)).toMatchObject([
    { lat: 10.34, lng: 76.97, accuracyM: -1 },
  ]);
});

test('typed coordinates of 0, 0 are refused', async () => {
  const app = await openForm();
  await pressButton(app, 'Move the pin');
  await fillField(app, 'Latitude', '0');
  await fillField(app, 'Longitude', '0');

  await pressButton(app, 'Use this place');

  expect(await app.findByText(app.t('observations.errors.zeroCoordinates'))).toBeOnTheScreen();
});

test('a project sets its default sharing and can be chosen offline', async () => {
  const member = await server.createAccount();
  await createServerProject(member, [], { name: 'Grove survey', defaultSharing: 'project' });
  const onlineApp = await openForm({ server, account: member });
  await onlineApp.findByText('No project');
  await onlineApp.setOnline(false);
  const app = await onlineApp.restart();
  await app.navigate('ObservationForm', { speciesId: 'pavo-cristatus' });

  await pressButton(app, 'No project');
  await fireEventAsync.press(await app.findByText('Grove survey'));
  await saveForm(app);

  expect(await listStoredObservations(app)).toMatchObject([
    { projectId: expect.any(String), sharing: 'project' },
  ]);
});

describe('photos', () => {
  test('a permanently refused camera offers the phone settings', async () => {
    const app = await openForm({
      prepareAdapters: ({ camera }) => camera.setPermission('blocked'),
    });

    await pressButton(app, 'Take a photo');

    expect(await app.findByText(/not allowed to use the camera/)).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });

  test('a refused library is explained', async () => {
    const app = await openForm();
    app.adapters.photos.queueLibraryAnswer('denied');

    await pressButton(app, 'From gallery');

    expect(await app.findByText(/may not open your gallery/)).toBeOnTheScreen();
  });

  test('the fifth photo removes the buttons that add more', async () => {
    const app = await openForm();
    app.adapters.photos.queueLibraryAnswer([{}, {}, {}, {}, {}, {}]);

    await pressButton(app, 'From gallery');

    expect(await app.findByLabelText('Photo 5 of 5')).toBeOnTheScreen();
    expect(app.queryByText('Take a photo')).not.toBeOnTheScreen();
  });

  test('a full phone names the problem and keeps the form', async () => {
    const app = await openForm();
    await pressButton(app, 'Take a photo');
    jest.spyOn(app.adapters.files, 'storeFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton(app, 'Take the photo');

    expect(await app.findByText(app.t('errors.phone_storage_full'))).toBeOnTheScreen();
    expect(app.getByText('Pavo cristatus')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('an untouched form leaves no draft', async () => {
    const app = await openForm();
    await app.findByText('Accurate to 8 m');

    await pressButton(app, 'Back');

    expect(await app.services.drafts.get('observation:new')).toBeNull();
  });

  test('a closed form is restored from its draft, until the user starts over', async () => {
    const app = await openForm();
    await fillField(app, 'How many?', '7');
    await pressButton(app, 'Back');

    await pressButton(app, app.t('navigation.newObservation'));
    expect(await app.findByDisplayValue('7')).toBeOnTheScreen();
    await pressButton(app, 'Start over');

    expect(await app.findByDisplayValue('1')).toBeOnTheScreen();
    expect(await app.services.drafts.get('observation:new')).toBeNull();
  });

  test('saving deletes the draft', async () => {
    const app = await openForm();
    await fillField(app, 'How many?', '7');
    await app.advanceClock(1000);
    await waitFor(async () =>
      expect(await app.services.drafts.get('observation:new')).not.toBeNull(),
    );

    await saveForm(app);

    expect(await app.services.drafts.get('observation:new')).toBeNull();
  });
});
