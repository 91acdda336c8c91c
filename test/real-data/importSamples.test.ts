import { readFileSync } from 'node:fs';
import path from 'node:path';

import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { parseImportFile } from '~/features/imports/parser/parseImportFile';

import { formatColumnMapJson, parseColumnMapJson } from '../../scripts/columnMapJson';
import { getImportSamplesDirectory } from '../support/realDataDirectories';

const REFERENCE_TIME = new Date('2027-01-01T12:00:00+05:30');

/** The manifest counts from the first data row, which a spreadsheet numbers 2. */
const HEADER_ROW_COUNT = 1;

const MANIFEST_CODES: Record<string, string> = {
  date_too_early: 'date_before_1900',
  absent: 'count_out_of_range',
};

const sampleSchema = z.object({
  file: z.string(),
  columns: z.record(z.string(), z.unknown()),
  row_count: z.number(),
  accepted_row_count: z.number(),
  expected_rows: z.array(
    z.object({
      row: z.number(),
      name: z.string(),
      date: z.string(),
      lat: z.number(),
      lng: z.number(),
      count: z.number(),
    }),
  ),
  rejected_rows: z.record(z.string(), z.array(z.number())),
  outside_india_warning_rows: z.array(z.number()),
});

function readSample(fileName: string) {
  return readFileSync(path.join(getImportSamplesDirectory(), fileName));
}

const samples = z
  .object({ files: z.array(sampleSchema) })
  .parse(JSON.parse(readSample('manifest.json').toString())).files;

describe.each(samples)('$file', (sample) => {
  const { rowsTotal, rows, errors, results } = parseImportFile(
    readSample(sample.file),
    REFERENCE_TIME,
    parseColumnMapJson(sample.columns),
  );

  test("gives the manifest's counts", () => {
    expect([rowsTotal, rows.length]).toEqual([sample.row_count, sample.accepted_row_count]);
  });

  test("gives the manifest's values", () => {
    const expectedRows = sample.expected_rows.map(({ row, ...values }) =>
      expect.objectContaining({ rowNumber: row + HEADER_ROW_COUNT, ...values }),
    );
    expect(rows).toEqual(expect.arrayContaining(expectedRows));
  });

  test("rejects the manifest's rows for its reasons", () => {
    const rowsByCode: Record<string, number[]> = {};
    for (const { code, rowNumber } of errors) {
      (rowsByCode[MANIFEST_CODES[code] ?? code] ??= []).push(rowNumber);
    }
    expect(rowsByCode).toEqual(
      mapValues(sample.rejected_rows, (numbers) => numbers.map((row) => row + HEADER_ROW_COUNT)),
    );
  });

  test('warns of the rows outside India', () => {
    const warnedRows = results.flatMap((result) =>
      'row' in result && result.warnings.includes('outside_india')
        ? [result.row.rowNumber - HEADER_ROW_COUNT]
        : [],
    );
    expect(warnedRows).toEqual(sample.outside_india_warning_rows);
  });
});

test.each(samples.filter(({ file }) => /^(gbif|inaturalist|ebird|india_bio|cmlre)/.test(file)))(
  '$file needs no manual mapping',
  (sample) => {
    const { columnMap, rows } = parseImportFile(readSample(sample.file), REFERENCE_TIME);
    expect(formatColumnMapJson(columnMap)).toMatchObject(sample.columns);
    expect(rows).toHaveLength(sample.accepted_row_count);
  },
);
