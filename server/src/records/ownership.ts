import sql from 'sql-template-tag';
import type { Queryable } from '../db/pool.js';
import { queryOptionalRow } from '../db/queries.js';
import { ApiError } from '../http/problems.js';
import { buildVisibleCondition } from '../visibility/scopes.js';
import type { Account } from '../visibility/viewer.js';
import type { EditState } from './edits.js';
import { tablesByKind, type RecordKind } from './kinds.js';

/** Returns undefined for an unused id, and throws when the record is another account's. */
export async function findOwnEditState(
  transaction: Queryable,
  account: Account,
  kind: RecordKind,
  id: string,
): Promise<EditState | undefined> {
  const stored = await queryOptionalRow<EditState & { userId: string | null; isVisible: boolean }>(
    transaction,
    sql`SELECT user_id AS "userId", updated_at AS "updatedAt", applied_edit_ids AS "appliedEditIds",
          ${buildVisibleCondition(account)} AS "isVisible"
        FROM ${tablesByKind[kind]} AS o WHERE id = ${id}`,
  );
  if (!stored || stored.userId === account.id) return stored;

  throw stored.isVisible
    ? new ApiError('forbidden', `Only the owner may change the ${kind} ${id}`)
    : new ApiError('not_found', `No visible ${kind} has the id ${id}`);
}
