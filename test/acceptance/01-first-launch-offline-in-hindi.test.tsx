import { fireEvent } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('1. A fresh install that is offline shows the map, menus and offline banner in Hindi', async () => {
  const app = await renderApp({ isOnline: false, settings: { hasFinishedOnboarding: false } });

  fireEvent.press(await app.findByText('हिन्दी'));
  await app.findByText('अपनी भाषा चुनें');
  for (const key of ['common.continue', 'onboarding.skipSignIn', 'common.skip'] as const) {
    fireEvent.press(await app.findByRole('button', { name: app.t(key) }));
  }

  expect(await app.findByText('नई दिल्ली')).toBeOnTheScreen();
  expect(app.getByText('राजस्थान')).toBeOnTheScreen();
  expect(app.queryByText('New Delhi')).toBeNull();
  expect(app.getByTestId('map-source-base-land').props.features).not.toHaveLength(0);
  expect(app.getByRole('button', { name: 'मेन्यू' })).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'नक्शा' })).toBeOnTheScreen();
  expect(await app.findByText('आप ऑफ़लाइन हैं')).toBeOnTheScreen();
});
