import type { TFunction } from 'i18next';

import type { RowError } from './parser/types';

/** The problem as a sentence, then the column and value that caused it. */
export function describeRowError({ code, column, value }: RowError, t: TFunction) {
  return {
    problem: t(`imports.rowErrors.${code}`),
    cell: [column, value].filter(Boolean).join(': '),
  };
}

export function formatRowError(error: RowError, t: TFunction): string {
  const { problem, cell } = describeRowError(error, t);
  return `${problem} (${cell})`;
}
