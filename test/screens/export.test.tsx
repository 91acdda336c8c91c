import { fireEvent, waitFor } from '@testing-library/react-native';

import { putServerObservation } from '../support/putServerObservation';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function openExportSheet() {
  const account = await server.createAccount();
  await putServerObservation(account);
  const app = await renderApp({ server, account, route: 'Export', params: { scope: 'own' } });
  await pressButton(app, 'Continue');
  await app.findByRole('button', { name: 'Export 1 record' });
  return app;
}

test('the chosen format is downloaded and shared', async () => {
  const app = await openExportSheet();

  fireEvent.press(app.getByRole('radio', { name: /Darwin Core Archive/ }));
  await pressButton(app, 'Export 1 record');

  await waitFor(() =>
    expect(app.adapters.sharing.sharedFiles).toMatchObject([
      { fileName: 'vanika-own-records.zip', text: expect.stringContaining('meta.xml') },
    ]),
  );
});

test('a cancelled download shares nothing and shows no error', async () => {
  const app = await openExportSheet();
  const { held } = app.adapters.http.holdResponse('GET /exports/observations');
  await pressButton(app, 'Export 1 record');
  await held;

  await pressButton(app, 'Cancel');

  await app.findByRole('button', { name: 'Export 1 record' });
  expect(app.getByText(app.t('exports.exactNote'))).toBeOnTheScreen();
  expect(app.adapters.sharing.sharedFiles).toEqual([]);
});

test('a full phone is named as the cause', async () => {
  const app = await openExportSheet();
  app.adapters.files.setDiskFull(true);

  await pressButton(app, 'Export 1 record');

  expect(await app.findByText(app.t('errors.phone_storage_full'))).toBeOnTheScreen();
});
