import type { SqlExecutor } from '~/db/connection';

export async function listCachedQueryKeys(db: SqlExecutor, accountId: string): Promise<string[]> {
  const rows = await db.getAll<{ key: string }>(
    'SELECT key FROM cached_queries WHERE account_id = ?',
    [accountId],
  );
  return rows.map((row) => row.key);
}
