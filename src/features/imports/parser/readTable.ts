import '~/lib/textDecoderPolyfill';

import { ensureString } from 'ensure-string';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';

import { fieldLimits } from '~/api/generated/limits';

import { ImportFileError } from './errors';
import { splitRecords } from './splitRecords';
import { countRecognizedFields } from './suggestColumns';
import type { Table } from './types';

const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = fieldLimits.ImportInput.rows.maxItems;

const DELIMITERS = ['\t', ';', ',', '|'];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const CONTROL_CHARACTERS = /[\0-\x08\x0E-\x1F]/g;

/** The delimiter and the header are searched for in this many records. */
const SAMPLE_RECORD_COUNT = 40;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_MEGABYTES * 1024 * 1024) return;
  throw new ImportFileError(
    'file_too_large',
    `The file must be at most ${MAX_FILE_MEGABYTES} MB, received ${sizeBytes} bytes`,
    { limit: MAX_FILE_MEGABYTES },
  );
}

/** Workbooks, archives and photos begin with several control characters. */
function assertText(text: string): void {
  const controlCount = text.slice(0, 200).match(CONTROL_CHARACTERS)?.length ?? 0;
  if (controlCount < 4) return;
  throw new ImportFileError('not_text', 'The file is not text; save it as CSV, TSV or TXT');
}

function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

/**
 * The header is the first record that names the most fields. Where no record names two, it is the
 * first that is more than half as wide as the widest, which skips title rows.
 */
function findHeader(text: string, delimiter: string) {
  const candidates = splitRecords(text, delimiter, SAMPLE_RECORD_COUNT).map((cells, index) => ({
    delimiter,
    index,
    width: countFilledCells(cells),
    fieldCount: countRecognizedFields(cells),
  }));
  const bestMatch = maxBy(candidates, 'fieldCount');
  if (bestMatch && bestMatch.fieldCount >= 2) return bestMatch;
  const maxWidth = maxBy(candidates, 'width')?.width ?? 0;
  const firstWide = candidates.find(({ width }) => width > maxWidth / 2);
  return firstWide && { ...firstWide, fieldCount: 0 };
}

/** Gives each column a distinct name. An unnamed or repeated one gets its column number. */
function nameColumns(headerCells: string[]): string[] {
  const names = headerCells.map((cell) => cell.replace(/\s+/g, ' ').trim());
  return names.map((name, index) =>
    name === '' || names.indexOf(name) < index ? `${name} (${index + 1})`.trim() : name,
  );
}

/** Reads a delimited text file. Empty rows and repeats of the header are left out. */
export function readTable(bytes: Uint8Array): Table {
  assertFileSize(bytes.length);
  const rawText = ensureString(bytes);
  assertText(rawText);
  const fullText = rawText.replace(/\r+\n|\r/g, '\n').replace(CONTROL_CHARACTERS, '');

  // Excel obeys a sep= line and does not count it as a row.
  const declaredDelimiter = SEPARATOR_LINE.exec(fullText)?.[1];
  const text = fullText.replace(SEPARATOR_LINE, '');
  const headers = (declaredDelimiter ? [declaredDelimiter] : DELIMITERS).flatMap(
    (delimiter) => findHeader(text, delimiter) ?? [],
  );
  const [header] = orderBy(headers, ['fieldCount', 'width'], ['desc', 'desc']);

  const records = header ? splitRecords(text, header.delimiter) : [];
  const headerIndex = header?.index ?? 0;
  const headerCells = records[headerIndex] ?? [];
  const rows = records
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''))
    .filter(({ cells }) => headerCells.some((name, index) => name !== cells[index]));

  if (rows.length === 0) throw new ImportFileError('no_rows', 'The file has no data rows');
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportFileError(
      'too_many_rows',
      `The file has ${rows.length} rows; the limit is ${MAX_ROW_COUNT}`,
      { rowCount: rows.length, limit: MAX_ROW_COUNT },
    );
  }
  return { columns: nameColumns(headerCells), rows };
}
