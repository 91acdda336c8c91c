import type { SqlExecutor } from './connection';
import { IS_NOT_BLOCKED_SQL, type OutboxItem, type OutboxRow, parseOutboxItem } from './outbox';
import { listRecordsById } from './recordQueries';
import type { OwnRecord } from './recordTypes';

/**
 * The items that the user is told about. Deleting a record that the server never acknowledged
 * still sends a request, in case only the response was lost, but it is not unsent work.
 */
const IS_LISTED_SQL = `items.account_id = ? AND ${IS_NOT_BLOCKED_SQL}
  AND (items.kind <> 'deletion' OR items.due_at IS NULL OR EXISTS (
    SELECT 1 FROM own_records WHERE id = items.target_id AND server_copy_json IS NOT NULL))`;

export interface QueueCounts {
  totalCount: number;
  failedCount: number;
  /** Items that have not failed and whose next request is an upload. */
  uploadCount: number;
  /** Items that wait for an automatic retry. */
  retryCount: number;
  /** Flags, which are sent without an account. */
  flagCount: number;
}

export const EMPTY_QUEUE_COUNTS: QueueCounts = {
  totalCount: 0,
  failedCount: 0,
  uploadCount: 0,
  retryCount: 0,
  flagCount: 0,
};

export async function countQueueItems(db: SqlExecutor, accountId: string): Promise<QueueCounts> {
  const counts = await db.getFirst<QueueCounts>(
    `SELECT count(*) AS totalCount,
       count(*) FILTER (WHERE due_at IS NULL) AS failedCount,
       count(*) FILTER (WHERE due_at IS NOT NULL AND has_uploads) AS uploadCount,
       count(*) FILTER (WHERE due_at IS NOT NULL AND failure_count > 0) AS retryCount,
       count(*) FILTER (WHERE kind = 'flag') AS flagCount
     FROM outbox_items items WHERE ${IS_LISTED_SQL}`,
    [accountId],
  );
  return counts ?? EMPTY_QUEUE_COUNTS;
}

export interface QueueEntry extends OutboxItem {
  /** The own record that the item sends or deletes, if it concerns one. */
  record: OwnRecord | null;
}

/** Lists failed items first, then the others in the order of saving. */
export async function listQueueEntries(
  db: SqlExecutor,
  accountId: string,
  limit: number,
): Promise<QueueEntry[]> {
  const rows = await db.getAll<OutboxRow>(
    `SELECT * FROM outbox_items items WHERE ${IS_LISTED_SQL}
     ORDER BY due_at IS NOT NULL, rowid LIMIT ?`,
    [accountId, limit],
  );
  const targetIds = rows.map((row) => row.target_id);
  const records = await listRecordsById(db, accountId, targetIds);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return rows.map((row) => ({
    ...parseOutboxItem(row),
    record: recordsById.get(row.target_id) ?? null,
  }));
}

export async function listItemsWithErrors(
  db: SqlExecutor,
  accountId: string,
): Promise<OutboxItem[]> {
  const rows = await db.getAll<OutboxRow>(
    'SELECT * FROM outbox_items WHERE account_id = ? AND error_code IS NOT NULL',
    [accountId],
  );
  return rows.map(parseOutboxItem);
}
