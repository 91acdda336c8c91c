import { parseImportFile } from './parseImportFile';

const NOW = new Date('2024-07-15T05:00:00+05:30');
const HEADER = 'name,date,lat,lng';
const ROW = 'Pavo cristatus,2024-07-01,12.97,77.59';
const EXPECTED_ROW = { name: 'Pavo cristatus', date: '2024-07-01', lat: 12.97, lng: 77.59 };

function parseLines(...lines: string[]) {
  return parseImportFile(Buffer.from(lines.join('\n')), NOW);
}

function parseWithColumn(column: string, value: string) {
  return parseLines(`${HEADER},${column}`, `${ROW},"${value}"`);
}

describe('file layout', () => {
  test.each([
    ['tabs', 'name\tdate\tlat\tlng\nPavo cristatus\t2024-07-01\t12.97\t77.59'],
    ['semicolons and decimal commas', 'name;date;lat;lng\nPavo cristatus;1.7.2024;12,97;77,59'],
    ['a sep= line', `sep=|\n${`${HEADER}\n${ROW}`.replaceAll(',', '|')}`],
    ['a byte order mark and mixed line ends', `\uFEFF${HEADER}\r\n${ROW}\r`],
    ['upper-case, padded headers', ` NAME , DATE , LATITUDE (N) , LONGITUDE (E) \n${ROW}`],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
  ])('reads a file with %s', (_description, text) => {
    expect(parseLines(text)).toMatchObject({ rowsTotal: 1, rows: [EXPECTED_ROW] });
  });

  test('reads UTF-16', () => {
    const bytes = Buffer.from(`\uFEFF${HEADER}\n${ROW}`, 'utf16le');
    expect(parseImportFile(bytes, NOW).rows).toMatchObject([EXPECTED_ROW]);
  });

  test.each([
    ['utf8', 'നീർക്കോലി'],
    ['latin1', 'Raorchestes glandulosus Günther'],
  ] as const)('reads %s text that first appears late in a file', (encoding, name) => {
    const lines = [HEADER, ...Array(2000).fill(ROW), `${name},2024-07-01,12.97,77.59`];
    const { rows } = parseImportFile(Buffer.from(lines.join('\n'), encoding), NOW);
    expect(rows.at(-1)?.name).toBe(name);
  });

  test('reads UTF-8 that has one non-ASCII character among English prose', () => {
    const notes = 'It was in the tree at the end of the road and it was calling to the others.';
    const lines = [`${HEADER},notes`, ...Array(50).fill(`${ROW},${notes}`), `${ROW},28 °C`];
    expect(parseLines(...lines).rows.at(-1)?.notes).toBe('28 °C');
  });

  test('reads the letters and punctuation of Windows-1252', () => {
    const bytes = Buffer.from(`${HEADER},notes\n${ROW},Lac\xE9p\xE8de\x92s snake`, 'latin1');
    expect(parseImportFile(bytes, NOW).rows).toMatchObject([{ notes: 'Lacépède’s snake' }]);
  });

  test('numbers rows as a spreadsheet does', () => {
    const lines = ['Bird count', 'Date:,July', '', `${HEADER},notes`, `${ROW},"a\nb"`, ',,,', ROW];
    expect(parseLines(...lines).rows.map((row) => row.rowNumber)).toEqual([5, 7]);
  });

  test.each([',', '\t'])('a stray quote does not merge the next rows (%j)', (delimiter) => {
    const lines = [`${HEADER},notes`, `${ROW},"big one`, `${ROW},`, `${ROW},about 5"`];
    const { rows } = parseLines(...lines.map((line) => line.replaceAll(',', delimiter)));
    expect(rows.map((row) => row.rowNumber)).toEqual([2, 3, 4]);
  });

  test('a large file with quoted line breaks and empty rows keeps its row numbers', () => {
    const lines = Array(2000).fill(`${ROW},"a\nb"\n`);
    const { rows } = parseLines(`${HEADER},notes`, ...lines);
    expect(rows.map((row) => row.rowNumber)).toEqual(lines.map((_, index) => 2 + index * 2));
  });

  test('rejects a row whose cells an unquoted comma has moved', () => {
    const { errors } = parseLines(HEADER, 'Pavo cristatus,2024-07-01,12,97,77,59');
    expect(errors).toMatchObject([{ rowNumber: 2, code: 'too_many_cells' }]);
  });

  test('refuses 5,001 rows with their count', () => {
    expect(() => parseLines(HEADER, ...Array(5001).fill(ROW))).toThrow('5001 rows');
  });

  test('refuses a workbook', () => {
    expect(() => parseLines('PK\x03\x04\x14\0\x06\0\x08\0\0\0!\0[Content_Types]')).toThrow(
      'not text',
    );
  });

  test.each(['', HEADER])('refuses a file without data rows (%j)', (text) => {
    expect(() => parseLines(text)).toThrow('no data rows');
  });
});

describe('suggested columns', () => {
  test('a private column is never suggested', () => {
    expect(() => parseLines('name,date,private_latitude,private_longitude', ROW)).toThrow(
      'lat, lng',
    );
  });

  test.each([
    'scientificName,eventDate,decimalLatitude,decimalLongitude',
    'scientificName,fromDate,locationLat,locationLon',
    'scientific_name,observed_on,latitude,longitude',
  ])('%s is recognised in upper case too', (header) => {
    expect(parseLines(header.toUpperCase(), ROW).rows).toMatchObject([EXPECTED_ROW]);
  });

  test('the date of identification is not suggested', () => {
    const { columnMap } = parseLines(
      'dateIdentified,name,Survey date,lat,lng',
      `2024-07-02,${ROW}`,
    );
    expect(columnMap.date).toBe('Survey date');
  });

  test('an empty scientific name column is ranked below the common name', () => {
    const { columnMap } = parseLines('Scientific name,Common name,date,lat,lng', `,${ROW}`);
    expect(columnMap.name).toBe('Common name');
  });

  test('one column can hold both coordinates', () => {
    const { rows } = parseLines('name,date,GPS', 'Pavo cristatus,2024-07-01,"12.97, 77.59"');
    expect(rows).toMatchObject([EXPECTED_ROW]);
  });

  test('beside Year and Month, Date is the day of the month', () => {
    const { rows } = parseLines(
      'name,Date,Month,Year,lat,lng',
      'Pavo cristatus,1,7,2024,12.97,77.59',
    );
    expect(rows).toMatchObject([EXPECTED_ROW]);
  });
});

describe('rows', () => {
  test.each([
    ['', 1],
    ['X', 1],
    ['NA', 1],
    ['12.0', 12],
    ['1.20E+01', 12],
    ['1,00,000', 100_000],
  ])('the count %j is %d', (cell, count) => {
    expect(parseWithColumn('count', cell).rows).toMatchObject([{ count }]);
  });

  test.each([
    ['count', '0', 'absent'],
    ['count', '2-3', 'count_unreadable'],
    ['count', '1.200', 'count_unreadable'],
    ['count', '100001', 'count_out_of_range'],
    ['occurrenceStatus', 'absent', 'absent'],
  ])('%s %s is the error %s, with its row, column and value', (column, value, code) => {
    expect(parseWithColumn(column, value).errors).toEqual([{ rowNumber: 2, code, column, value }]);
  });

  test.each([
    ['Pavo cristatus,1899-12-31,12.97,77.59', 'date_too_early'],
    ['Pavo cristatus,2024-07-01,0,0', 'coordinates_out_of_range'],
    ['Pavo cristatus,2024-07-01,91,77.59', 'coordinates_out_of_range'],
    ['NA,2016,,', 'name_missing'],
  ])('%s is the error %s', (line, code) => {
    expect(parseLines(HEADER, line).errors).toMatchObject([{ code }]);
  });

  test('a position outside India is accepted with a warning', () => {
    const { results } = parseLines(HEADER, 'Struthio camelus,2024-07-01,-1.35,36.82');
    expect(results).toMatchObject([{ warnings: ['outside_india'] }]);
  });

  test.each([
    ['coordinates_obscured', 'true', true],
    ['geoprivacy', 'private', true],
    ['informationWithheld', 'Coordinates rounded', true],
    ['taxon_geoprivacy', 'open', undefined],
    ['geoPrivacy', 'false', undefined],
  ])('%s %s sets isObscuredBySource to %s', (column, value, expectedMark) => {
    expect(parseWithColumn(column, value).rows[0]?.isObscuredBySource).toBe(expectedMark);
  });

  test("an export's formula guard is removed", () => {
    expect(parseWithColumn('occurrenceRemarks', "'=2 pairs").rows[0]?.notes).toBe('=2 pairs');
  });

  test('long notes are shortened with a warning', () => {
    expect(parseWithColumn('notes', 'a'.repeat(2001)).results).toMatchObject([
      { row: { notes: 'a'.repeat(2000) }, warnings: ['text_shortened'] },
    ]);
  });
});
