import type { SqlExecutor } from './connection';
import type { RecordKind } from './recordTypes';

/** Each kind has one handler in `src/sync/handlers`. A record's edit has the record's kind. */
export type OutboxKind = RecordKind | 'deletion' | 'flag' | 'import' | 'importUndo';

export interface NewOutboxItem {
  id: string;
  accountId: string;
  kind: OutboxKind;
  targetId: string;
  /** JSON that only the kind's handler interprets. */
  payload?: unknown;
  /** The next request is a file upload, which is sent alone and may wait for Wi-Fi. */
  hasUploads?: boolean;
  createdAt: number;
  /** Omitted, the item is due at once. */
  dueAt?: number;
}

export interface OutboxItem extends Required<Omit<NewOutboxItem, 'dueAt'>> {
  /** Null when the item has failed and waits for the user. */
  dueAt: number | null;
  failureCount: number;
  errorCode: string | null;
}

export interface OutboxRow {
  id: string;
  account_id: string;
  kind: OutboxKind;
  target_id: string;
  payload_json: string;
  has_uploads: number;
  created_at: number;
  due_at: number | null;
  failure_count: number;
  error_code: string | null;
}

export function parseOutboxItem(row: OutboxRow): OutboxItem {
  return {
    id: row.id,
    accountId: row.account_id,
    kind: row.kind,
    targetId: row.target_id,
    payload: JSON.parse(row.payload_json),
    hasUploads: row.has_uploads === 1,
    createdAt: row.created_at,
    dueAt: row.due_at,
    failureCount: row.failure_count,
    errorCode: row.error_code,
  };
}

/** SQL condition: the record with this id has no deletion in the outbox. */
export function buildNoDeletionCondition(idExpression: string): string {
  return `NOT EXISTS (SELECT 1 FROM outbox_items deletions
    WHERE deletions.target_id = ${idExpression} AND deletions.kind = 'deletion')`;
}

/** An unsent edit is blocked while its record's deletion can still be undone. */
export const IS_NOT_BLOCKED_SQL = `(items.kind = 'deletion' OR ${buildNoDeletionCondition('items.target_id')})`;

/** Replaces the item of the same kind and target, so only the latest edit is sent. */
export async function enqueueItem(db: SqlExecutor, item: NewOutboxItem): Promise<void> {
  await db.run(
    `REPLACE INTO outbox_items
       (id, account_id, kind, target_id, payload_json, has_uploads, created_at, due_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      item.id,
      item.accountId,
      item.kind,
      item.targetId,
      JSON.stringify(item.payload ?? null),
      Number(item.hasUploads ?? false),
      item.createdAt,
      item.dueAt ?? 0,
    ],
  );
}

export async function findItem(
  db: SqlExecutor,
  targetId: string,
  kind: OutboxKind,
): Promise<OutboxItem | null> {
  const row = await db.getFirst<OutboxRow>(
    'SELECT * FROM outbox_items WHERE target_id = ? AND kind = ?',
    [targetId, kind],
  );
  return row && parseOutboxItem(row);
}

export interface DueItemFilter {
  accountId: string;
  kinds: readonly string[];
  hasUploads: boolean;
  excludedTargetIds: readonly string[];
  now: number;
  limit: number;
}

export async function listDueItems(db: SqlExecutor, filter: DueItemFilter): Promise<OutboxItem[]> {
  const rows = await db.getAll<OutboxRow>(
    `SELECT * FROM outbox_items items
     WHERE account_id = ? AND has_uploads = ? AND due_at <= ? AND ${IS_NOT_BLOCKED_SQL}
       AND kind IN (SELECT value FROM json_each(?))
       AND target_id NOT IN (SELECT value FROM json_each(?))
     ORDER BY due_at, rowid LIMIT ?`,
    [
      filter.accountId,
      Number(filter.hasUploads),
      filter.now,
      JSON.stringify(filter.kinds),
      JSON.stringify(filter.excludedTargetIds),
      filter.limit,
    ],
  );
  return rows.map(parseOutboxItem);
}

export async function getNextDueTime(
  db: SqlExecutor,
  accountId: string,
  now: number,
): Promise<number | null> {
  const row = await db.getFirst<{ due_at: number | null }>(
    `SELECT min(due_at) AS due_at FROM outbox_items
     WHERE account_id = ? AND has_uploads IN (0, 1) AND due_at > ?`,
    [accountId, now],
  );
  return row?.due_at ?? null;
}

/** Makes items due that are scheduled after `latestDueAt`, as they are once the clock is set back. */
export async function resetDueTimesAfter(db: SqlExecutor, latestDueAt: number): Promise<void> {
  await db.run('UPDATE outbox_items SET due_at = 0 WHERE due_at > ?', [latestDueAt]);
}

export async function recordFailure(
  db: SqlExecutor,
  itemId: string,
  failure: { errorCode: string; dueAt: number | null },
): Promise<void> {
  await db.run(
    `UPDATE outbox_items SET failure_count = failure_count + 1, error_code = ?, due_at = ?
     WHERE id = ?`,
    [failure.errorCode, failure.dueAt, itemId],
  );
}

/** Makes the items due and starts their retry schedule again. */
export async function resetItems(db: SqlExecutor, itemIds: readonly string[]): Promise<void> {
  await db.run(
    `UPDATE outbox_items SET failure_count = 0, error_code = NULL, due_at = 0
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(itemIds)],
  );
}

export async function setHasUploads(
  db: SqlExecutor,
  targetId: string,
  hasUploads: boolean,
): Promise<void> {
  await db.run(
    `UPDATE outbox_items SET has_uploads = ? WHERE target_id = ? AND kind <> 'deletion'`,
    [Number(hasUploads), targetId],
  );
}

export async function deleteItem(db: SqlExecutor, itemId: string): Promise<boolean> {
  const { changedRowCount } = await db.run('DELETE FROM outbox_items WHERE id = ?', [itemId]);
  return changedRowCount > 0;
}

export async function hasItem(db: SqlExecutor, itemId: string): Promise<boolean> {
  return (await db.getFirst('SELECT 1 FROM outbox_items WHERE id = ?', [itemId])) !== null;
}
