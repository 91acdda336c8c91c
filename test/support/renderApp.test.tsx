import { userEvent } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { setUpTestServer } from './testServer';

const server = setUpTestServer();

test('two phones in one test each receive their own presses', async () => {
  const firstApp = await renderApp({ route: 'Menu' });
  const secondApp = await renderApp({ route: 'Menu' });

  await userEvent.press(await firstApp.findByRole('button', { name: 'Sign in' }));

  expect(await firstApp.findByLabelText('Email address')).toBeOnTheScreen();
  expect(secondApp.queryByLabelText('Email address')).toBeNull();
});

test('a restarted phone is still signed in', async () => {
  const account = await server.createAccount();
  const app = await renderApp({ server, account });

  const restartedApp = await app.restart();

  expect(restartedApp.services.session.store.getState().user?.id).toBe(account.user.id);
});
