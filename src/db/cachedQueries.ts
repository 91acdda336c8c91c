import type { KeyValueStorage } from '~/adapters/key-value-storage/types';

import type { Database, SqlExecutor } from './connection';

export const MAX_CACHE_BYTES = 10_000_000;
/** Has to hold the state borders, which take about 700 KB. */
export const MAX_CACHE_ENTRY_BYTES = 1_000_000;

/** An upper bound for the memory that the string takes: two bytes per UTF-16 code unit. */
function getSizeBytes(value: string): number {
  return value.length * 2;
}

/** REPLACE gives a rewritten entry a new rowid, so rowid order is least recently written first. */
async function evictOldestEntries(db: SqlExecutor): Promise<void> {
  await db.run(
    `DELETE FROM cached_queries WHERE rowid IN (
       SELECT entry_id FROM (
         SELECT rowid AS entry_id, sum(size_bytes) OVER (ORDER BY rowid DESC) AS total_bytes
         FROM cached_queries)
       WHERE total_bytes > ?)`,
    [MAX_CACHE_BYTES],
  );
}

/** One account's saved server responses. All accounts together stay under `MAX_CACHE_BYTES`. */
export function createQueryStorage(database: Database, accountId: string): KeyValueStorage {
  async function removeItem(key: string) {
    await database.run('DELETE FROM cached_queries WHERE account_id = ? AND key = ?', [
      accountId,
      key,
    ]);
  }

  return {
    removeItem,
    async getItem(key) {
      const row = await database.getFirst<{ value: string }>(
        'SELECT value FROM cached_queries WHERE account_id = ? AND key = ?',
        [accountId, key],
      );
      return row?.value ?? null;
    },
    async setItem(key, value) {
      const sizeBytes = getSizeBytes(value);
      if (sizeBytes > MAX_CACHE_ENTRY_BYTES) return removeItem(key);
      await database.transaction(async (transaction) => {
        await transaction.run(
          'REPLACE INTO cached_queries (account_id, key, size_bytes, value) VALUES (?, ?, ?, ?)',
          [accountId, key, sizeBytes, value],
        );
        await evictOldestEntries(transaction);
      });
    },
  };
}

/**
 * Lists the account's entries whose key starts with `keyPrefix`, the latest first. SQLite reads a
 * `limit` of -1 as no limit.
 */
export function listCachedQueries(
  db: SqlExecutor,
  accountId: string,
  keyPrefix: string,
  limit = -1,
) {
  return db.getAll<{ key: string; value: string }>(
    `SELECT key, value FROM cached_queries WHERE account_id = ? AND instr(key, ?) = 1
     ORDER BY rowid DESC LIMIT ?`,
    [accountId, keyPrefix, limit],
  );
}
