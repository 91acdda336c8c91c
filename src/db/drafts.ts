import type { SqlExecutor } from './connection';
import type { RecordKind } from './recordTypes';

export interface Draft {
  /** `<kind>:new` or `<kind>:<id>`. */
  key: string;
  /** The form's own JSON, which only the form interprets. */
  value: unknown;
  /** The clean-up keeps these files while the draft exists. */
  photoPaths: readonly string[];
  updatedAt: number;
}

export function parseDraftKey(key: string): { kind: RecordKind; id?: string } {
  const [kind, id] = key.split(':');
  return { kind: kind === 'annotation' ? kind : 'observation', id: id === 'new' ? undefined : id };
}

interface DraftRow {
  key: string;
  value_json: string;
  photo_paths_json: string;
  updated_at: number;
}

function parseDraft(row: DraftRow): Draft {
  return {
    key: row.key,
    value: JSON.parse(row.value_json),
    photoPaths: JSON.parse(row.photo_paths_json),
    updatedAt: row.updated_at,
  };
}

export async function saveDraft(db: SqlExecutor, accountId: string, draft: Draft): Promise<void> {
  await db.run(
    `REPLACE INTO drafts (account_id, key, value_json, photo_paths_json, updated_at)
     VALUES (?, ?, ?, ?, ?)`,
    [
      accountId,
      draft.key,
      JSON.stringify(draft.value),
      JSON.stringify(draft.photoPaths),
      draft.updatedAt,
    ],
  );
}

export async function getDraft(
  db: SqlExecutor,
  accountId: string,
  key: string,
): Promise<Draft | null> {
  const row = await db.getFirst<DraftRow>('SELECT * FROM drafts WHERE account_id = ? AND key = ?', [
    accountId,
    key,
  ]);
  return row && parseDraft(row);
}

/** Lists the drafts of records. Other forms' drafts are reached only through their own screens. */
export async function listDrafts(db: SqlExecutor, accountId: string): Promise<Draft[]> {
  const rows = await db.getAll<DraftRow>(
    `SELECT * FROM drafts
     WHERE account_id = ? AND (key LIKE 'observation:%' OR key LIKE 'annotation:%')
     ORDER BY updated_at DESC`,
    [accountId],
  );
  return rows.map(parseDraft);
}

export async function deleteDraft(db: SqlExecutor, accountId: string, key: string): Promise<void> {
  await db.run('DELETE FROM drafts WHERE account_id = ? AND key = ?', [accountId, key]);
}
