import type { SqlExecutor } from './connection';
import type { RecordPhoto } from './recordTypes';

interface PhotoFileRow {
  path: string;
  media_key: string | null;
  is_evicted: number;
}

/** Fills in what the phone knows about each photo: the key of its file, or the file of its key. */
export async function resolvePhotos(
  db: SqlExecutor,
  recordId: string,
  photos: readonly RecordPhoto[],
): Promise<RecordPhoto[]> {
  if (photos.length === 0) return [];
  const rows = await db.getAll<PhotoFileRow>(
    'SELECT path, media_key, is_evicted FROM photo_files WHERE record_id = ?',
    [recordId],
  );
  return photos.map((photo) => {
    const row = rows.find(({ path, media_key }) =>
      photo.path ? path === photo.path : media_key !== null && media_key === photo.key,
    );
    return row ? { path: row.is_evicted ? null : row.path, key: row.media_key } : photo;
  });
}

/** A file that belonged to another record moves to this one and must be uploaded again. */
export async function registerPhotoFiles(
  db: SqlExecutor,
  record: { accountId: string; id: string; photos: readonly RecordPhoto[] },
): Promise<void> {
  for (const { path } of record.photos) {
    if (!path) continue;
    await db.run(
      `INSERT INTO photo_files (path, account_id, record_id) VALUES (?, ?, ?)
       ON CONFLICT (path) DO UPDATE SET record_id = excluded.record_id, media_key = NULL
       WHERE record_id <> excluded.record_id`,
      [path, record.accountId, record.id],
    );
  }
}

export async function setMediaKey(
  db: SqlExecutor,
  path: string,
  mediaKey: string | null,
): Promise<void> {
  await db.run('UPDATE photo_files SET media_key = ? WHERE path = ?', [mediaKey, path]);
}

export async function markPhotoEvicted(db: SqlExecutor, path: string): Promise<void> {
  await db.run('UPDATE photo_files SET is_evicted = 1 WHERE path = ?', [path]);
}

export async function deletePhotoFileRow(db: SqlExecutor, path: string): Promise<void> {
  await db.run('DELETE FROM photo_files WHERE path = ?', [path]);
}

export interface PhotoFileUsage {
  path: string;
  recordId: string;
  /** 'unsent': its record is in the outbox. 'synced': a copy of the server's photo. */
  usage: 'unsent' | 'synced' | 'unused';
}

/** Lists the stored files of all accounts, newest first. */
export function listPhotoFileUsages(db: SqlExecutor): Promise<PhotoFileUsage[]> {
  return db.getAll<PhotoFileUsage>(
    `SELECT files.path, files.record_id AS recordId, CASE
       WHEN EXISTS (SELECT 1 FROM outbox_items WHERE target_id = files.record_id) THEN 'unsent'
       WHEN EXISTS (SELECT 1 FROM own_records records, json_each(records.photos_json) photos
         WHERE records.id = files.record_id AND photos.value ->> 'path' = files.path) THEN 'synced'
       ELSE 'unused' END AS usage
     FROM photo_files files WHERE NOT is_evicted ORDER BY files.rowid DESC`,
  );
}

/** Lists the photos of all accounts' drafts. */
export async function listDraftPhotoPaths(db: SqlExecutor): Promise<string[]> {
  const rows = await db.getAll<{ path: string }>(
    'SELECT paths.value AS path FROM drafts, json_each(drafts.photo_paths_json) paths',
  );
  return rows.map((row) => row.path);
}

export async function listAccountPhotoPaths(db: SqlExecutor, accountId: string): Promise<string[]> {
  const rows = await db.getAll<{ path: string }>(
    `SELECT path FROM photo_files WHERE account_id = ?
     UNION SELECT paths.value FROM drafts, json_each(drafts.photo_paths_json) paths
     WHERE account_id = ?`,
    [accountId, accountId],
  );
  return rows.map((row) => row.path);
}
