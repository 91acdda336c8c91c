import type { SqlExecutor } from '~/db/connection';
import { type Draft, listDrafts, parseDraftKey } from '~/db/drafts';
import { listOwnImports, type OwnImport } from '~/db/imports';
import { countOwnRecords, listOwnRecords, listMatchingSpeciesIds } from '~/db/recordQueries';
import type { OwnRecord } from '~/db/recordTypes';

import { isSelected, type ListedCount, type RecordSelection } from './recordSelection';

export interface RecordListQuery extends RecordSelection {
  searchText: string;
  limit: number;
}

export interface RecordList {
  drafts: Draft[];
  imports: OwnImport[];
  records: OwnRecord[];
  /** Of everything that matches the search, whichever chips are chosen. */
  counts: ListedCount[];
}

function getDraftCount(draft: Draft): ListedCount {
  return { kind: parseDraftKey(draft.key).kind, status: 'draft', count: 1 };
}

function getImportCount({ status }: OwnImport): ListedCount {
  return { kind: 'import', status, count: 1 };
}

/** Only a draft's form can interpret its content, so a search excludes drafts. */
export async function loadRecordList(
  db: SqlExecutor,
  accountId: string,
  { kind, status, searchText, limit }: RecordListQuery,
): Promise<RecordList> {
  const search = searchText
    ? { text: searchText, speciesIds: await listMatchingSpeciesIds(db, accountId, searchText) }
    : undefined;
  const drafts = search ? [] : await listDrafts(db, accountId);
  const imports = (await listOwnImports(db, accountId)).filter(({ fileName }) =>
    fileName.toLowerCase().includes(searchText.toLowerCase()),
  );
  const records =
    status === 'draft' || kind === 'import'
      ? []
      : await listOwnRecords(db, accountId, { kind, status, search, limit });

  const selectedImports = imports.filter((entry) =>
    isSelected(getImportCount(entry), { kind, status }),
  );
  // Without a filter, older imports would push the records off the screen.
  const isFiltered = Boolean(kind || status || search);

  return {
    drafts: drafts.filter((draft) => isSelected(getDraftCount(draft), { kind, status })),
    imports: selectedImports.filter(
      (entry, index) => isFiltered || index === 0 || entry.status !== 'synced',
    ),
    records,
    counts: [
      ...(await countOwnRecords(db, accountId, { search })),
      ...drafts.map(getDraftCount),
      ...imports.map(getImportCount),
    ],
  };
}
