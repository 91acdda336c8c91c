import { buildSurveyCsv } from '../factories/buildImportFile';
import { openImportPreview } from '../support/importActions';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('6. A 100-row CSV with 3 rows missing lat shows 97 accepted and 3 errors with row numbers', async () => {
  const app = await renderApp({ server, account: await server.createAccount(), route: 'Import' });

  await openImportPreview(app, buildSurveyCsv(100, [5, 42, 101]));
  await pressButton(app, 'Import 97 records');

  await app.findByText('Import finished');
  expect(app.getByLabelText('Accepted: 97')).toBeOnTheScreen();
  expect(app.getByLabelText('Skipped: 3')).toBeOnTheScreen();
  expect(await app.findAllByText('The latitude or longitude is missing.')).toHaveLength(3);
  for (const rowNumber of [5, 42, 101]) expect(app.getByText(`Row ${rowNumber}`)).toBeOnTheScreen();
  expect(await server.runSql('SELECT id FROM observations')).toHaveLength(97);
});
