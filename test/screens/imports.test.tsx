import { fireEvent, waitFor } from '@testing-library/react-native';

import { buildSurveyCsv } from '../factories/buildImportFile';
import { openImportPreview, pickImportFile } from '../support/importActions';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function openImport({ isOnline = true } = {}) {
  const account = await server.createAccount();
  const app = await renderApp({ server, account, isOnline, route: 'Import' });
  const listStoredRows = () =>
    server.runSql(
      `SELECT species.id AS "speciesId", observed_on::text AS day
       FROM observations LEFT JOIN species USING (species_key) WHERE user_id = $1`,
      [account.user.id],
    );
  return { app, listStoredRows };
}

test('a file of more than 5,000 rows is refused with its count', async () => {
  const { app } = await openImport();
  await pickImportFile(app, buildSurveyCsv(5001));
  expect(await app.findByText(/has 5,001 rows. The limit is 5,000/)).toBeOnTheScreen();
});

test('the preview spells a date out, and the switch reads it month first', async () => {
  const { app } = await openImport();
  await openImportPreview(app, 'name,date,lat,lng\nPavo cristatus,01/09/2021,12.97,77.59');
  expect(app.getByText('01/09/2021 is read as 1 September 2021.')).toBeOnTheScreen();

  fireEvent.press(app.getByRole('switch', { name: /Month comes before day/ }));

  expect(await app.findByText('01/09/2021 is read as 9 January 2021.')).toBeOnTheScreen();
});

test('one choice gives a species to every row of an unmatched name', async () => {
  const { app, listStoredRows } = await openImport();
  const row = 'PC,2024-07-01,12.97,77.59';
  await openImportPreview(app, `name,date,lat,lng\n${row}\n${row}`);

  fireEvent.press(app.getByText('Names not found'));
  await pressButton(app, /^PC/);
  fireEvent.changeText(await app.findByRole('searchbox'), 'Pavo cristatus');
  fireEvent.press(await app.findByText('Pavo cristatus'));
  await pressButton(app, 'Import 2 records');

  await app.findByText('Import finished');
  const expectedRow = { speciesId: 'pavo-cristatus', day: '2024-07-01' };
  expect(await listStoredRows()).toEqual([expectedRow, expectedRow]);
});

describe('a name that two species share', () => {
  const csv = 'name,date,lat,lng\nVillage bird,2024-07-01,12.97,77.59';

  beforeAll(() =>
    server.runSql(
      `INSERT INTO species_names (species_id, language, name, is_preferred, source)
       SELECT unnest($1::text[]), 'en', 'Village bird', false, 'curator'`,
      [['pavo-cristatus', 'acridotheres-tristis']],
    ),
  );

  test('gets the candidate that the user chooses', async () => {
    const { app, listStoredRows } = await openImport();
    await openImportPreview(app, csv);

    fireEvent.press(app.getByText('Names to choose'));
    await pressButton(app, /^Village bird/);
    fireEvent.press(await app.findByText('Pavo cristatus'));
    await pressButton(app, 'Import 1 record');

    await app.findByText('Import finished');
    expect(await listStoredRows()).toMatchObject([{ speciesId: 'pavo-cristatus' }]);
  });

  test('gets no species without a choice', async () => {
    const { app, listStoredRows } = await openImport();
    await openImportPreview(app, csv);

    await pressButton(app, 'Import 1 record');

    await app.findByText('Import finished');
    expect(await listStoredRows()).toMatchObject([{ speciesId: null }]);
  });
});

test('an import prepared offline shows in My Records as queued', async () => {
  const { app } = await openImport({ isOnline: false });
  await openImportPreview(app, buildSurveyCsv(3));
  await pressButton(app, 'Import 3 records');
  await app.findByText('Saved on this phone');

  await app.navigate('Records');

  expect(await app.findByRole('button', { name: 'survey.csv' })).toHaveTextContent(/Queued/);
});

test('the records of a finished import appear in My Records without a refresh', async () => {
  const { app } = await openImport();
  await openImportPreview(app, buildSurveyCsv(3));
  await pressButton(app, 'Import 3 records');
  await app.findByText('Import finished');

  await app.navigate('Records');

  expect(await app.findByRole('button', { name: /Lion-tailed macaque/i })).toBeOnTheScreen();
});

test('choosing an imported file again warns of the duplicate', async () => {
  const { app } = await openImport();
  await openImportPreview(app, buildSurveyCsv(3));
  await pressButton(app, 'Import 3 records');
  await pressButton(app, 'Done');

  await app.navigate('Import');
  await pickImportFile(app, buildSurveyCsv(3));

  expect(await app.findByText(/You already imported this file/)).toBeOnTheScreen();
});

test("the skipped rows are shared as a CSV with the file's own cells", async () => {
  const { app } = await openImport();
  await openImportPreview(app, buildSurveyCsv(2, [3]));
  await pressButton(app, 'Import 1 record');

  await pressButton(app, 'Share skipped rows');

  await waitFor(() =>
    expect(app.adapters.sharing.sharedFiles[0]?.text).toContain(
      '3,The latitude or longitude is missing. (Latitude),Acridotheres tristis',
    ),
  );
});

test('Undo import removes the records', async () => {
  const { app, listStoredRows } = await openImport();
  await openImportPreview(app, buildSurveyCsv(3));
  await pressButton(app, 'Import 3 records');
  await app.findByText('Import finished');

  await pressButton(app, 'Undo import');

  await app.findByText('This import was undone');
  expect(await listStoredRows()).toEqual([]);
});
