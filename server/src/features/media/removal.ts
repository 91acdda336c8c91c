import type pg from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import type { MediaStorage } from '../../adapters/mediaStorage.js';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import { withTransaction } from '../../db/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { DAY_MS } from '../../lib/dates.js';
import { getPhotoFileName } from './photoFiles.js';
import { photoSizeSchema } from './schemas.js';

/** How long an upload waits for its record. After that the phone has to send it again. */
export const ORPHAN_LIFETIME_MS = 7 * DAY_MS;

/** Deletes those of `keys` that no record uses. Their files are removed after the commit. */
export async function deleteUnattachedMedia(transaction: Queryable, keys: string[]) {
  if (keys.length > 0) await deleteUnattachedWhere(transaction, sql`key = ANY (${keys})`);
}

export function removeOrphanedMedia(database: pg.Pool, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - ORPHAN_LIFETIME_MS);
  return withTransaction(database, (transaction) =>
    deleteUnattachedWhere(transaction, sql`uploaded_at < ${cutoff}`),
  );
}

export async function removeMediaFiles(mediaStorage: MediaStorage, keys: string[]): Promise<void> {
  for (const key of keys) {
    for (const size of photoSizeSchema.options) {
      await mediaStorage.remove(getPhotoFileName(key, size));
    }
  }
}

async function deleteUnattachedWhere(transaction: Queryable, condition: Sql): Promise<void> {
  const rows = await queryRows<{ key: string }>(
    transaction,
    sql`DELETE FROM media
        WHERE ${condition} AND NOT EXISTS (SELECT FROM observation_photos WHERE media_key = key)
        RETURNING key`,
  );
  if (rows.length === 0) return;
  await enqueueJob(transaction, 'removeMediaFiles', { keys: rows.map((row) => row.key) });
}
