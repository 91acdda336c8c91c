import type { Schemas } from '~/api/schemas';

import type { SqlExecutor } from './connection';

export const IMPORT_TABLES = ['imports', 'outbox_items'];

export interface SkippedRows {
  columns: string[];
  rows: { error: Schemas['ImportRowErrorInput']; cells: string[] }[];
}

export interface OwnImport extends Omit<Schemas['ImportSummary'], 'createdAt' | 'state'> {
  state: 'queued' | 'done' | 'undone';
  createdAt: number;
  /** Of the outbox item that sends or undoes the import; 'synced' without one. */
  status: 'queued' | 'failed' | 'synced';
  errorCode: string | null;
}

const SELECT_IMPORTS_SQL = `
  SELECT imports.id, state, imports.created_at AS createdAt, project_id AS projectId,
    file_name AS fileName, file_fingerprint AS fileFingerprint, rows_total AS rowsTotal,
    rows_accepted AS rowsAccepted, error_code AS errorCode,
    CASE WHEN items.id IS NULL THEN 'synced' WHEN due_at IS NULL THEN 'failed' ELSE 'queued' END
      AS status
  FROM imports LEFT JOIN outbox_items items ON items.target_id = imports.id
  WHERE imports.account_id = ?`;

/** Newest first, without undone imports. */
export function listOwnImports(db: SqlExecutor, accountId: string): Promise<OwnImport[]> {
  return db.getAll(`${SELECT_IMPORTS_SQL} AND state <> 'undone' ORDER BY createdAt DESC`, [
    accountId,
  ]);
}

export function getOwnImport(db: SqlExecutor, accountId: string, id: string) {
  return db.getFirst<OwnImport>(`${SELECT_IMPORTS_SQL} AND imports.id = ?`, [accountId, id]);
}

export async function getSkippedRows(db: SqlExecutor, id: string): Promise<SkippedRows | null> {
  const row = await db.getFirst<{ json: string | null }>(
    'SELECT skipped_json AS json FROM imports WHERE id = ?',
    [id],
  );
  return row?.json ? JSON.parse(row.json) : null;
}

export async function insertQueuedImport(
  db: SqlExecutor,
  accountId: string,
  createdAt: number,
  request: Schemas['ImportInput'],
  skipped: SkippedRows,
): Promise<void> {
  await db.run(
    `INSERT INTO imports (id, account_id, state, created_at, project_id, file_name,
       file_fingerprint, rows_total, rows_accepted, request_json, skipped_json)
     VALUES (?, ?, 'queued', ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      request.id,
      accountId,
      createdAt,
      request.projectId ?? null,
      request.fileName,
      request.fileFingerprint,
      request.rows.length + skipped.rows.length,
      request.rows.length,
      JSON.stringify(request),
      JSON.stringify(skipped),
    ],
  );
}

/** Records the attempt, and returns the request body as JSON, or null if none is left to send. */
export async function startImportAttempt(transaction: SqlExecutor, id: string) {
  await transaction.run('UPDATE imports SET is_attempted = 1 WHERE id = ?', [id]);
  const row = await transaction.getFirst<{ json: string | null }>(
    'SELECT request_json AS json FROM imports WHERE id = ?',
    [id],
  );
  return row?.json ?? null;
}

export async function isImportAttempted(db: SqlExecutor, id: string): Promise<boolean> {
  return (await db.getFirst('SELECT 1 FROM imports WHERE id = ? AND is_attempted', [id])) !== null;
}

export async function markImportUndone(db: SqlExecutor, id: string): Promise<void> {
  await db.run(
    `UPDATE imports SET state = 'undone', request_json = NULL, skipped_json = NULL
     WHERE id = ? AND state <> 'undone'`,
    [id],
  );
}

/** The server's list restores the import if the server holds it. */
export async function deleteUndoneImport(db: SqlExecutor, id: string): Promise<void> {
  await db.run(`DELETE FROM imports WHERE id = ? AND state = 'undone'`, [id]);
}

/** Stores the server's version, from an acknowledgement or from its list. */
export async function storeServerImport(
  db: SqlExecutor,
  accountId: string,
  summary: Schemas['ImportSummary'],
): Promise<void> {
  if (summary.state === 'undone') return markImportUndone(db, summary.id);
  await db.run(
    `INSERT INTO imports (id, account_id, state, created_at, project_id, file_name,
       file_fingerprint, rows_total, rows_accepted, is_attempted)
     VALUES (?, ?, 'done', ?, ?, ?, ?, ?, ?, 1)
     ON CONFLICT (id) DO UPDATE
     SET state = 'done', project_id = excluded.project_id, request_json = NULL
     WHERE state = 'queued'`,
    [
      summary.id,
      accountId,
      Date.parse(summary.createdAt),
      summary.projectId,
      summary.fileName,
      summary.fileFingerprint,
      summary.rowsTotal,
      summary.rowsAccepted,
    ],
  );
  await db.run(`DELETE FROM outbox_items WHERE target_id = ? AND kind = 'import'`, [summary.id]);
}
