import type { SqlExecutor } from './connection';
import { deleteItem, findItem, recordFailure } from './outbox';
import { registerPhotoFiles, resolvePhotos } from './photoFiles';
import { normalizeSearchText } from './recordQueries';
import type { RecordEdit, RecordKind, RecordPhoto, ServerRecord } from './recordTypes';

interface StoredState {
  account_id: string;
  kind: RecordKind;
  photos_json: string;
  updated_at: number;
  server_copy_json: string | null;
  change_version: number;
  is_deleted: number;
}

function getStoredState(db: SqlExecutor, id: string): Promise<StoredState | null> {
  return db.getFirst<StoredState>('SELECT * FROM own_records WHERE id = ?', [id]);
}

/** The values that My Records sorts and searches by. */
function getListing(record: RecordEdit | ServerRecord, updatedAt: number) {
  if (record.kind === 'annotation') {
    const { title, note } = record.fields;
    return { listedAt: updatedAt, speciesId: null, texts: [title, note] };
  }
  const { observedAt, speciesId, freeTextName, notes, localKnowledge } = record.fields;
  return {
    listedAt: Date.parse(observedAt),
    speciesId,
    texts: [freeTextName, notes, localKnowledge],
  };
}

interface VisibleVersion {
  record: RecordEdit | ServerRecord;
  id: string;
  photos: readonly RecordPhoto[];
  updatedAt: number;
  isEdit: boolean;
}

/** Makes `version` the one that the owner sees. Resolves to its photos with all known keys. */
async function setVisibleVersion(db: SqlExecutor, accountId: string, version: VisibleVersion) {
  const { record, id, updatedAt } = version;
  const { listedAt, speciesId, texts } = getListing(record, updatedAt);
  const photos = await resolvePhotos(db, id, version.photos);
  await db.run(
    `INSERT INTO own_records (id, account_id, kind,
       edited_fields_json, photos_json, updated_at, listed_at, species_id, search_text)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9)
     ON CONFLICT (id) DO UPDATE SET edited_fields_json = ?4, photos_json = ?5, updated_at = ?6,
       listed_at = ?7, species_id = ?8, search_text = ?9`,
    [
      id,
      accountId,
      record.kind,
      version.isEdit ? JSON.stringify(record.fields) : null,
      JSON.stringify(photos),
      updatedAt,
      listedAt,
      speciesId,
      normalizeSearchText(texts.filter(Boolean).join('\n')),
    ],
  );
  return photos;
}

function setVisibleServerCopy(db: SqlExecutor, accountId: string, record: ServerRecord) {
  const photoKeys = record.kind === 'observation' ? record.fields.photoKeys : [];
  return setVisibleVersion(db, accountId, {
    record,
    id: record.fields.id,
    photos: photoKeys.map((key) => ({ path: null, key })),
    updatedAt: Date.parse(record.fields.updatedAt),
    isEdit: false,
  });
}

/**
 * Stores an edit, stamped `now` but always later than the version that it edits, so that a slow
 * clock cannot make it lose. Resolves to its photos with all known keys.
 */
export async function storeEdit(db: SqlExecutor, accountId: string, edit: RecordEdit, now: number) {
  const stored = await getStoredState(db, edit.id);
  if (stored && stored.account_id !== accountId) {
    throw new Error(`Record ${edit.id} does not belong to account ${accountId}`);
  }
  await registerPhotoFiles(db, { accountId, ...edit });
  const updatedAt = Math.max(now, (stored?.updated_at ?? 0) + 1);
  return setVisibleVersion(db, accountId, { ...edit, record: edit, updatedAt, isEdit: true });
}

/** Stores a version from the server, unless a newer one is known. An unsent edit stays visible. */
export async function storeServerCopy(db: SqlExecutor, accountId: string, record: ServerRecord) {
  const { id, changeVersion, status } = record.fields;
  const stored = await getStoredState(db, id);
  if (stored && (stored.is_deleted || stored.change_version > changeVersion)) return;
  if (!stored || !(await findItem(db, id, record.kind))) {
    await setVisibleServerCopy(db, accountId, record);
  }
  await db.run(
    `UPDATE own_records SET server_copy_json = ?, change_version = ?, moderation_status = ?
     WHERE id = ?`,
    [JSON.stringify(record.fields), changeVersion, status, id],
  );
}

/** Shows the server's copy again, unless the record has an edit in the outbox. */
export async function revertToServerCopy(db: SqlExecutor, id: string): Promise<void> {
  const stored = await getStoredState(db, id);
  if (!stored || (await findItem(db, id, stored.kind))) return;
  if (!stored.server_copy_json) return purgeRecord(db, id);
  const fields = JSON.parse(stored.server_copy_json);
  await setVisibleServerCopy(db, stored.account_id, { kind: stored.kind, fields });
}

/** Leaves only the id, and removes the record's edit and deletion from the outbox. */
export async function purgeRecord(db: SqlExecutor, id: string): Promise<void> {
  await db.run(
    `UPDATE own_records SET is_deleted = 1, edited_fields_json = NULL, server_copy_json = NULL,
       photos_json = '[]', updated_at = 0, listed_at = 0, species_id = NULL, search_text = ''
     WHERE id = ?`,
    [id],
  );
  for (const kind of ['observation', 'annotation', 'deletion'] as const) {
    const item = await findItem(db, id, kind);
    if (item) await deleteItem(db, item.id);
  }
}

/** Applies a deletion made on another device. An unsent edit is kept, failed, for its author. */
export async function storeTombstone(db: SqlExecutor, id: string): Promise<void> {
  const stored = await getStoredState(db, id);
  if (!stored) return;
  const edit = await findItem(db, id, stored.kind);
  if (!edit || (await findItem(db, id, 'deletion'))) return purgeRecord(db, id);
  await db.run('UPDATE own_records SET is_deleted = 1, server_copy_json = NULL WHERE id = ?', [id]);
  await recordFailure(db, edit.id, { errorCode: 'record_deleted', dueAt: null });
}

/** Rewrites the record's photos with `update` and what `photo_files` now says about them. */
export async function updatePhotos(
  db: SqlExecutor,
  id: string,
  update: (photos: RecordPhoto[]) => RecordPhoto[] = (photos) => photos,
): Promise<RecordPhoto[]> {
  const stored = await getStoredState(db, id);
  const photos = await resolvePhotos(db, id, update(JSON.parse(stored?.photos_json ?? '[]')));
  await db.run('UPDATE own_records SET photos_json = ? WHERE id = ?', [JSON.stringify(photos), id]);
  return photos;
}
