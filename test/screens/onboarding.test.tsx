import { act } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

function renderFreshInstall() {
  return renderApp({
    isOnline: false,
    settings: { hasFinishedOnboarding: false },
    prepareAdapters: ({ location }) => location.setPermission('undetermined', 'denied'),
  });
}

test('a visitor who refuses location still reaches the map, and onboarding does not return', async () => {
  const app = await renderFreshInstall();
  await pressButton(app, 'Continue');
  await pressButton(app, 'Continue without an account');
  await pressButton(app, 'Use my location');
  await app.findByTestId('map-view');

  const restartedApp = await app.restart();

  expect(await restartedApp.findByTestId('map-view')).toBeOnTheScreen();
});

test("Android's back button returns to the previous step", async () => {
  const app = await renderFreshInstall();
  await pressButton(app, 'Continue');

  act(() => app.adapters.device.pressBackButton());

  expect(app.getByText('Choose your language')).toBeOnTheScreen();
});
