import type { Schemas } from '~/api/schemas';

export interface TableRow {
  /** As a spreadsheet numbers it: titles, the header and empty rows count. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** Distinct, non-empty names. */
  columns: string[];
  rows: TableRow[];
}

/**
 * The column of each field. `year`, `month` and `day` apply when `date` has none. `lat` and `lng`
 * name the same column when one cell holds both.
 */
export type ColumnMap = Schemas['ImportColumnMap'];

export type ImportField = keyof ColumnMap;

export type DateOrder = 'dayFirst' | 'monthFirst';

export type RowError = Schemas['ImportRowErrorInput'];
export type RowErrorCode = Schemas['ImportRowErrorCode'];

export type RowWarning = 'outside_india' | 'text_shortened';

export interface AcceptedRow {
  row: Schemas['ImportRowInput'];
  warnings: RowWarning[];
}

export type RowResult = AcceptedRow | { error: RowError };
