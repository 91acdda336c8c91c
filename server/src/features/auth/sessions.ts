import { randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { prepareQuery, queryOptionalRow } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { DAY_MS } from '../../lib/dates.js';
import { computeSha256 } from '../../lib/hashes.js';
import type { Account } from '../../visibility/viewer.js';

// Long, because signing in again needs a connection and a field worker may have none for weeks.
export const SESSION_LIFETIME_MS = 365 * DAY_MS;

/** Returns the new token. Only its hash is stored. */
export async function createSession(database: Queryable, userId: string, now: Date) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
  await database.query(sql`
    INSERT INTO sessions (token_hash, user_id, expires_at)
    VALUES (${computeSha256(token)}, ${userId}, ${expiresAt})`);
  return token;
}

export function findSessionAccount({ database, clock }: Dependencies, token: string) {
  return queryOptionalRow<Account>(
    database,
    prepareQuery(sql`
      SELECT id, roles,
             ARRAY(SELECT project_id FROM project_members WHERE user_id = users.id) AS "projectIds"
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE token_hash = ${computeSha256(token)} AND expires_at > ${clock.now()}`),
  );
}

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await database.query(sql`DELETE FROM sessions WHERE token_hash = ${computeSha256(token)}`);
}
