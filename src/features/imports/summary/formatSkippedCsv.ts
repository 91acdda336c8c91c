import type { TFunction } from 'i18next';

import type { SkippedRows } from '~/db/imports';
import { formatCsv } from '~/lib/csv';

import { formatRowError } from '../describeRowError';

/** The file's own columns follow the problem, so the rows can be corrected and imported again. */
export function formatSkippedCsv({ columns, rows }: SkippedRows, t: TFunction): string {
  const header = [t('imports.summary.rowColumn'), t('imports.summary.problemColumn'), ...columns];
  const records = rows.map(({ error, cells }) => [
    error.rowNumber,
    formatRowError(error, t),
    ...cells,
  ]);
  return formatCsv([header, ...records]);
}
