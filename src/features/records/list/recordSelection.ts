import sumBy from 'lodash/sumBy';

import type { RecordKind, RecordStatus } from '~/db/recordTypes';

export type ListedStatus = RecordStatus | 'draft';

/** The chosen chips. An absent member matches everything. */
export interface RecordSelection {
  kind?: RecordKind | 'import';
  status?: ListedStatus;
}

export interface ListedCount extends Required<RecordSelection> {
  count: number;
}

export function isSelected(item: Required<RecordSelection>, { kind, status }: RecordSelection) {
  return (!kind || item.kind === kind) && (!status || item.status === status);
}

export function countSelected(counts: readonly ListedCount[], selection: RecordSelection): number {
  return sumBy(counts, (entry) => (isSelected(entry, selection) ? entry.count : 0));
}
