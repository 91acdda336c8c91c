import { act, fireEvent, waitFor } from '@testing-library/react-native';

import { buildOwnObservation } from '../factories/buildOwnObservation';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/screenActions';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function submitEmail(app: RenderedApp, email: string) {
  fireEvent.changeText(await app.findByLabelText('Email address'), email);
  fireEvent.press(app.getByRole('button', { name: 'Send code' }));
}

async function openCodeStep(email: string) {
  const app = await renderApp({ server, route: 'SignIn' });
  await submitEmail(app, email);
  const codeInput = await app.findByLabelText('Sign-in code');
  return { app, codeInput, code: await server.readEmailedCode(email) };
}

test('the emailed code signs the user in', async () => {
  const { app, codeInput, code } = await openCodeStep('first@example.org');

  fireEvent.changeText(codeInput, code);

  expect(await app.findByText('You are signed in')).toBeOnTheScreen();
  expect(app.services.session.store.getState().user?.email).toBe('first@example.org');
});

test('a wrong code gives an inline error', async () => {
  const { app, codeInput, code } = await openCodeStep('wrong@example.org');

  fireEvent.changeText(codeInput, code === '000000' ? '111111' : '000000');

  expect(await app.findByText(app.t('errors.invalid_code'))).toBeOnTheScreen();
});

test('an expired code gives an inline error', async () => {
  const { app, codeInput, code } = await openCodeStep('late@example.org');
  await server.runSql(`UPDATE sign_in_codes SET expires_at = expires_at - interval '11 minutes'`);

  fireEvent.changeText(codeInput, code);

  expect(await app.findByText(app.t('errors.expired_code'))).toBeOnTheScreen();
});

test('an unreachable server offers a retry that continues the sign-in', async () => {
  const app = await renderApp({ server, route: 'SignIn' });
  app.adapters.http.failRequest('POST /auth/request-code', 1);
  await submitEmail(app, 'retry@example.org');
  await app.findByText(app.t('errors.unreachable'));

  fireEvent.press(app.getByRole('button', { name: 'Try again' }));

  expect(await app.findByLabelText('Sign-in code')).toBeOnTheScreen();
});

test("choosing a language also changes the language of the account's emails", async () => {
  const account = await server.createAccount();
  const app = await renderApp({ server, account, route: 'Language' });

  fireEvent.press(await app.findByText('हिन्दी'));

  await waitFor(async () => expect((await account.api.GET('/me')).data?.language).toBe('hi'));
});

test('signing out first says how many records are unsent', async () => {
  const account = await server.createAccount();
  const app = await renderApp({ server, account, isOnline: false, route: 'Menu' });
  for (const sharing of ['open', 'open', 'private'] as const) {
    await act(() => app.services.records.saveObservation(buildOwnObservation({ sharing })));
  }
  app.adapters.dialogs.queueAnswer(false);

  await pressButton(app, 'Sign out');

  expect(app.adapters.dialogs.confirmations).toMatchObject([
    { message: expect.stringContaining('3 items have not been sent') },
  ]);
  expect(app.services.session.store.getState().status).toBe('signedIn');
});

describe('the display name form', () => {
  async function typeDisplayName() {
    const account = await server.createAccount();
    const app = await renderApp({ server, account, route: 'DisplayName' });
    await fillField(app, 'Your name', 'Meera');
    return app;
  }

  test('asks before it discards a typed name', async () => {
    const app = await typeDisplayName();

    await pressButton(app, 'Back');

    expect(app.adapters.dialogs.confirmations).toMatchObject([{ title: 'Leave without saving?' }]);
  });

  test('leaves open a screen that was opened during its save', async () => {
    const app = await typeDisplayName();
    const response = app.adapters.http.holdResponse('PATCH /me');
    await pressButton(app, 'Save');
    await app.navigate('Language');

    response.release();
    await app.findByText('Your name is saved');

    expect(app.getByText('हिन्दी')).toBeOnTheScreen();
  });
});
