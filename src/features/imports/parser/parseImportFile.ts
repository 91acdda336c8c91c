import mapValues from 'lodash/mapValues';

import { createRowParser } from './createRowParser';
import { detectDateOrder } from './parseDate';
import { readTable } from './readTable';
import { listColumnValues, suggestColumns } from './suggestColumns';
import type { ColumnMap, DateOrder, ImportField, RowResult, Table } from './types';

/** Null when the order of day and month makes no difference to the file. */
export function detectTableDateOrder(table: Table, { date }: ColumnMap): DateOrder | null {
  return date === undefined ? null : detectDateOrder(listColumnValues(table, date));
}

export function partitionResults(results: RowResult[]) {
  return {
    rows: results.flatMap((result) => ('row' in result ? [result.row] : [])),
    errors: results.flatMap((result) => ('error' in result ? [result.error] : [])),
  };
}

/** Finds each named column whatever its case and spacing. An unknown name is left as it is. */
function resolveColumns({ columns }: Table, columnMap: ColumnMap): ColumnMap {
  const toKey = (name = '') => name.toLowerCase().replace(/[\s_]+/g, '');
  return mapValues(columnMap, (name) =>
    name && columns.includes(name)
      ? name
      : (columns.find((column) => toKey(column) === toKey(name)) ?? name),
  );
}

/** The required fields that have no column. */
function listMissingFields(columnMap: ColumnMap): ImportField[] {
  const dateField = columnMap.date === undefined && columnMap.year !== undefined ? 'year' : 'date';
  const requiredFields = ['name', dateField, 'lat', 'lng'] as const;
  return requiredFields.filter((field) => columnMap[field] === undefined);
}

function assertUsableColumns({ columns }: Table, columnMap: ColumnMap): void {
  const columnList = `The columns are: ${columns.join(', ')}`;
  const unknownColumn = Object.values(columnMap).find((name) => name && !columns.includes(name));
  if (unknownColumn) throw new Error(`The file has no column "${unknownColumn}". ${columnList}`);
  const missingFields = listMissingFields(columnMap);
  if (missingFields.length > 0) {
    throw new Error(`No column is mapped to ${missingFields.join(', ')}. ${columnList}`);
  }
}

/** The steps of the Import screen in one call, with its defaults. */
export function parseImportFile(bytes: Uint8Array, now: Date, chosenColumnMap?: ColumnMap) {
  const table = readTable(bytes);
  const columnMap = chosenColumnMap
    ? resolveColumns(table, chosenColumnMap)
    : suggestColumns(table);
  assertUsableColumns(table, columnMap);
  const dateOrder = detectTableDateOrder(table, columnMap) ?? 'dayFirst';
  const parseRow = createRowParser(table.columns, {
    columnMap,
    dateOrder,
    swapsCoordinates: false,
    now,
  });
  const results = table.rows.map(parseRow);
  return { columnMap, rowsTotal: results.length, results, ...partitionResults(results) };
}
