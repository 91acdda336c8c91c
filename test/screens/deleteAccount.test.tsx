import { waitFor } from '@testing-library/react-native';

import { buildOwnObservation } from '../factories/buildOwnObservation';
import { putServerObservation } from '../support/putServerObservation';
import { renderApp, type RenderedApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { createServerProject, getServerProject } from '../support/serverProjects';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function listTablesWithRows({ services: { database } }: RenderedApp, accountId: string) {
  const tables = await database.getAll<{ name: string }>(
    `SELECT tables.name FROM sqlite_master tables, pragma_table_info(tables.name) columns
     WHERE tables.type = 'table' AND columns.name = 'account_id'`,
  );
  const names = [];
  for (const { name } of tables) {
    const sql = `SELECT 1 FROM ${name} WHERE account_id = ?`;
    if (await database.getFirst(sql, [accountId])) names.push(name);
  }
  return names;
}

test('deletion hands the project over and erases the phone', async () => {
  const [lead, member] = [await server.createAccount(), await server.createAccount()];
  const projectId = await createServerProject(lead, [member]);
  await putServerObservation(lead, { projectId, sharing: 'project' });
  const app = await renderApp({ server, account: lead, route: 'DeleteAccount' });
  const { files } = app.adapters;
  const exportUri = await files.writeCacheFile('vanika-own-records.csv', 'exact positions');
  await app.findByText('1 record that is not open is deleted.');

  await pressButton(app, 'Delete my account');

  await app.findByText('Your data has been deleted.');
  expect((await getServerProject(member, projectId)).isLead).toBe(true);
  expect(await listTablesWithRows(app, lead.user.id)).toEqual([]);
  await expect(files.readBytes(exportUri)).rejects.toThrow('ENOENT');
});

test('a failed deletion keeps the data, after a warning about unsent records', async () => {
  const account = await server.createAccount();
  const app = await renderApp({ server, account, route: 'DeleteAccount' });
  app.adapters.http.failRequest('PUT /observations', Infinity);
  app.adapters.http.failRequest('POST /me/deletion');
  await app.services.records.saveObservation(buildOwnObservation());

  await pressButton(app, 'Delete my account');

  await app.findByText(app.t('errors.unreachable'));
  expect(app.adapters.dialogs.confirmations[0]?.message).toMatch(/^1 item has not been sent/);
  expect(await listTablesWithRows(app, account.user.id)).toContain('own_records');
});

test('the phone can still be erased when the answer to the deletion was lost', async () => {
  const account = await server.createAccount();
  const app = await renderApp({ server, account, route: 'DeleteAccount' });
  app.adapters.http.dropResponse('POST /me/deletion');
  await pressButton(app, 'Delete my account');

  await pressButton(app, 'Erase my data from this phone');

  await waitFor(async () => expect(await listTablesWithRows(app, account.user.id)).toEqual([]));
});
