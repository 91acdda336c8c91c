import type { SqlExecutor } from '~/db/connection';
import { type Draft, listDrafts, parseDraftKey } from '~/db/drafts';
import { countOwnRecords, listOwnRecords, listMatchingSpeciesIds } from '~/db/recordQueries';
import type { OwnRecord } from '~/db/recordTypes';

import { isSelected, type ListedCount, type RecordSelection } from './recordSelection';

export interface RecordListQuery extends RecordSelection {
  searchText: string;
  limit: number;
}

export interface RecordList {
  drafts: Draft[];
  records: OwnRecord[];
  /** Of everything that matches the search, whichever chips are chosen. */
  counts: ListedCount[];
}

function getDraftCount(draft: Draft): ListedCount {
  return { kind: parseDraftKey(draft.key).kind, status: 'draft', count: 1 };
}

/** A draft's content is its form's business, so a search leaves drafts out. */
export async function loadRecordList(
  db: SqlExecutor,
  accountId: string,
  { kind, status, searchText, limit }: RecordListQuery,
): Promise<RecordList> {
  const search = searchText
    ? { text: searchText, speciesIds: await listMatchingSpeciesIds(db, accountId, searchText) }
    : undefined;
  const drafts = search ? [] : await listDrafts(db, accountId);
  const records =
    status === 'draft' ? [] : await listOwnRecords(db, accountId, { kind, status, search, limit });

  return {
    drafts: drafts.filter((draft) => isSelected(getDraftCount(draft), { kind, status })),
    records,
    counts: [...(await countOwnRecords(db, accountId, { search })), ...drafts.map(getDraftCount)],
  };
}
