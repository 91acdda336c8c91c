import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import type { Draft } from '~/db/drafts';
import type { OwnImport } from '~/db/imports';
import type { OwnRecord } from '~/db/recordTypes';
import { getIndiaDay } from '~/lib/dates';
import type { Settings } from '~/stores/settingsStore';

export type RecordsLayout = Settings['recordsLayout'];

export const GRID_COLUMN_COUNT = 2;

export type RecordListItem = { key: string } & (
  | { type: 'draftsHeading' }
  | { type: 'draft'; draft: Draft }
  | { type: 'importsHeading' }
  | { type: 'import'; ownImport: OwnImport }
  | { type: 'dayHeading'; day: string }
  | { type: 'row'; record: OwnRecord }
  | { type: 'tiles'; records: OwnRecord[] }
);

function getRecordDay(record: OwnRecord): string {
  return getIndiaDay(record.kind === 'observation' ? record.observedAt : record.updatedAt);
}

function buildDayItems(records: OwnRecord[], layout: RecordsLayout): RecordListItem[] {
  if (layout === 'rows') return records.map((record) => ({ type: 'row', key: record.id, record }));
  return chunk(records, GRID_COLUMN_COUNT).map((rowRecords) => ({
    type: 'tiles',
    key: rowRecords.map((record) => record.id).join(),
    records: rowRecords,
  }));
}

export function buildImportItems(imports: readonly OwnImport[]): RecordListItem[] {
  if (imports.length === 0) return [];
  return [
    { type: 'importsHeading', key: 'imports' },
    ...imports.map((ownImport) => ({ type: 'import' as const, key: ownImport.id, ownImport })),
  ];
}

/** Flattens drafts and records (newest first) into one list, with a heading for each day in India. */
export function buildListItems(
  drafts: readonly Draft[],
  records: readonly OwnRecord[],
  layout: RecordsLayout,
): RecordListItem[] {
  const items: RecordListItem[] = drafts.map((draft) => ({ type: 'draft', key: draft.key, draft }));
  if (items.length > 0) items.unshift({ type: 'draftsHeading', key: 'drafts' });
  for (const [day, dayRecords] of Object.entries(groupBy(records, getRecordDay))) {
    items.push({ type: 'dayHeading', key: day, day }, ...buildDayItems(dayRecords, layout));
  }
  return items;
}
