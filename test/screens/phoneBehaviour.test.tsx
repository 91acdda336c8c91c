import { act, fireEventAsync, waitFor } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../support/renderApp';
import { pressButton, returnToApp } from '../support/screenActions';

const SPECIES_SEARCH = 'Search species in any language';

const mockLoadCharts = jest.fn();

jest.mock('victory-native', () => mockLoadCharts());

function openForm(prepareAdapters?: (adapters: RenderedApp['adapters']) => void) {
  return renderApp({ isOnline: false, route: 'ObservationForm', prepareAdapters });
}

test('starting the app does not load the chart library', async () => {
  await renderApp({ isOnline: false });

  expect(mockLoadCharts).not.toHaveBeenCalled();
});

test('an open sheet hides the screen behind it from a screen reader until it closes', async () => {
  const app = await renderApp({ isOnline: false });

  await fireEventAsync(await app.findByLabelText(app.t('navigation.newObservation')), 'longPress');
  expect(app.queryByRole('button', { name: app.t('navigation.Menu') })).not.toBeOnTheScreen();

  await act(async () => app.adapters.device.pressBackButton());
  expect(app.getByRole('button', { name: app.t('navigation.Menu') })).toBeOnTheScreen();
});

describe("Android's back button", () => {
  test('closes the species search', async () => {
    const app = await openForm();
    await pressButton(app, 'Search for a species');

    await act(async () => app.adapters.device.pressBackButton());

    expect(app.queryByLabelText(SPECIES_SEARCH)).not.toBeOnTheScreen();
  });

  test('is not consumed by an unfocused screen', async () => {
    const app = await openForm();
    await pressButton(app, 'Search for a species');

    await app.navigate('SyncQueue');

    expect(app.adapters.device.pressBackButton()).toBe(false);
  });
});

describe("returning from the phone's settings", () => {
  test('with the location allowed places the pin', async () => {
    const app = await openForm(({ location }) => location.setPermission('blocked'));
    await app.findByText(app.t('observations.location.denied'));

    app.adapters.location.setPermission('granted');
    await returnToApp(app);

    expect(await app.findByText('Accurate to 8 m')).toBeOnTheScreen();
  });

  test('with the location still refused does not prompt again', async () => {
    const app = await openForm(({ location }) => location.setPermission('denied'));
    await app.findByText(app.t('observations.location.denied'));

    await returnToApp(app);

    expect(app.adapters.location.getPromptCount()).toBe(1);
  });

  test('with the camera allowed removes its warning', async () => {
    const app = await openForm(({ camera }) => camera.setPermission('blocked'));
    const warning = app.t('observations.photos.cameraDenied');
    await pressButton(app, 'Take a photo');
    await app.findByText(warning);

    app.adapters.camera.setPermission('granted');
    await returnToApp(app);

    await waitFor(() => expect(app.queryByText(warning)).not.toBeOnTheScreen());
  });
});

test('saving on a full phone names the cause and keeps the form', async () => {
  const params = { speciesId: 'pavo-cristatus' };
  const app = await renderApp({ isOnline: false, route: 'ObservationForm', params });
  await app.findByText('Accurate to 8 m');
  jest.spyOn(app.adapters.database, 'run').mockRejectedValue(new Error('database or disk is full'));

  await pressButton(app, 'Save');

  expect(await app.findByText(app.t('errors.phone_storage_full'))).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Save', disabled: false })).toBeOnTheScreen();
  expect(app.getByText('Pavo cristatus')).toBeOnTheScreen();
});
