import { createI18n } from '~/i18n/createI18n';

import { parseImportFile } from '../parser/parseImportFile';
import { formatSkippedCsv } from './formatSkippedCsv';

const ERROR = { rowNumber: 7, code: 'date_missing', column: 'date', value: '' } as const;

async function formatRow(cells: string[]) {
  const { t } = await createI18n('en');
  const columns = ['name', 'date', 'lat', 'lng'];
  return formatSkippedCsv({ columns, rows: [{ error: ERROR, cells }] }, t);
}

test('the file starts with a byte order mark and gives the row and its problem', async () => {
  expect(await formatRow(['നീർക്കോലി', '', '-1.5', '77'])).toBe(
    '\uFEFFRow in file,Problem,name,date,lat,lng\r\n7,The date is missing. (date),നീർക്കോലി,,-1.5,77',
  );
});

test('a formula stays text', async () => {
  expect(await formatRow(['=1+1', '', '12', '77'])).toContain(`"'=1+1"`);
});

test('a corrected file imports again', async () => {
  const csv = await formatRow(['=1+1', '2024-07-01', '12', '77']);
  const { rows } = parseImportFile(Buffer.from(csv), new Date('2025-01-01'));
  expect(rows).toMatchObject([{ name: '=1+1', date: '2024-07-01', lat: 12, lng: 77 }]);
});
