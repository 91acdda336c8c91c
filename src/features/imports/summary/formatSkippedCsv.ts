import type { TFunction } from 'i18next';
import Papa from 'papaparse';

import type { SkippedRows } from '~/db/imports';

import { describeRowError } from '../describeRowError';

/** A negative number is no formula, and stays a number in a spreadsheet. */
const FORMULA = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

/** The file's own columns follow the problem, so the rows can be corrected and imported again. */
export function formatSkippedCsv({ columns, rows }: SkippedRows, t: TFunction): string {
  const header = [t('imports.summary.rowColumn'), t('imports.summary.problemColumn'), ...columns];
  const records = rows.map(({ error, cells }) => {
    const { problem, cell } = describeRowError(error, t);
    return [error.rowNumber, `${problem} (${cell})`, ...cells];
  });
  // Excel needs the byte order mark to read Indian scripts.
  return Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...records], { escapeFormulae: FORMULA });
}
