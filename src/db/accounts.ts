import type { Schemas } from '~/api/schemas';

import type { SqlExecutor } from './connection';

export type User = Schemas['User'];

/** Owns whatever is made while nobody is signed in. */
export const VISITOR_ACCOUNT_ID = 'visitor';

/** A visitor's rows in these tables pass to the account that signs in. */
const TRANSFERRED_TABLES = ['own_records', 'outbox_items', 'photo_files', 'drafts'];

export async function getCurrentUser(db: SqlExecutor): Promise<User | null> {
  const row = await db.getFirst<{ user_json: string }>(
    'SELECT user_json FROM accounts WHERE is_current',
  );
  return row ? JSON.parse(row.user_json) : null;
}

export async function clearCurrentUser(db: SqlExecutor): Promise<void> {
  await db.run('UPDATE accounts SET is_current = 0');
}

export async function setCurrentUser(transaction: SqlExecutor, user: User): Promise<void> {
  await clearCurrentUser(transaction);
  await transaction.run(
    `INSERT INTO accounts (account_id, user_json, is_current) VALUES (?, ?, 1)
     ON CONFLICT (account_id) DO UPDATE SET user_json = excluded.user_json, is_current = 1`,
    [user.id, JSON.stringify(user)],
  );
}

/** Replaces the stored profile without changing which account is current. */
export async function updateStoredUser(db: SqlExecutor, user: User): Promise<void> {
  await db.run('UPDATE accounts SET user_json = ? WHERE account_id = ?', [
    JSON.stringify(user),
    user.id,
  ]);
}

/** A visitor's draft stays with the visitor when the account has its own under the same key. */
export async function transferVisitorData(
  transaction: SqlExecutor,
  accountId: string,
): Promise<void> {
  for (const table of TRANSFERRED_TABLES) {
    await transaction.run(`UPDATE OR IGNORE ${table} SET account_id = ? WHERE account_id = ?`, [
      accountId,
      VISITOR_ACCOUNT_ID,
    ]);
  }
}

/** Covers every table that has an `account_id` column, so a new table needs no change here. */
export async function deleteAccountData(
  transaction: SqlExecutor,
  accountId: string,
): Promise<void> {
  const tables = await transaction.getAll<{ name: string }>(
    `SELECT tables.name FROM sqlite_master tables, pragma_table_info(tables.name) columns
     WHERE tables.type = 'table' AND columns.name = 'account_id'`,
  );
  for (const { name } of tables) {
    await transaction.run(`DELETE FROM ${name} WHERE account_id = ?`, [accountId]);
  }
}

export async function getChangeVersion(db: SqlExecutor, accountId: string): Promise<number> {
  const row = await db.getFirst<{ change_version: number }>(
    'SELECT change_version FROM accounts WHERE account_id = ?',
    [accountId],
  );
  return row?.change_version ?? 0;
}

export async function setChangeVersion(
  db: SqlExecutor,
  accountId: string,
  changeVersion: number,
): Promise<void> {
  await db.run('UPDATE accounts SET change_version = ? WHERE account_id = ?', [
    changeVersion,
    accountId,
  ]);
}

/** Read inside a write's own transaction, this cannot miss a sign-in that is being committed. */
export async function getCurrentAccountId(db: SqlExecutor): Promise<string> {
  const user = await getCurrentUser(db);
  return user?.id ?? VISITOR_ACCOUNT_ID;
}
