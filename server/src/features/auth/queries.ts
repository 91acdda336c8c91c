import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow } from '../../db/queries.js';

interface StoredCode {
  salt: Buffer;
  hash: Buffer;
  expiresAt: Date;
}

export async function replaceCode(database: Queryable, email: string, code: StoredCode) {
  await database.query(sql`
    INSERT INTO sign_in_codes (email, code_salt, code_hash, expires_at)
    VALUES (${email}, ${code.salt}, ${code.hash}, ${code.expiresAt})
    ON CONFLICT (email) DO UPDATE
    SET code_salt = excluded.code_salt, code_hash = excluded.code_hash,
        expires_at = excluded.expires_at, attempt_count = 0`);
}

/** Counts the attempt before the code is compared, so that parallel guesses gain nothing. */
export function recordAttempt(database: Queryable, email: string) {
  return queryOptionalRow<StoredCode & { attemptCount: number }>(
    database,
    sql`UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = ${email}
        RETURNING code_salt AS salt, code_hash AS hash, expires_at AS "expiresAt",
                  attempt_count AS "attemptCount"`,
  );
}

/** Returns whether `hash` matched. A matching code is deleted, so it succeeds at most once. */
export async function consumeCode(database: Queryable, email: string, hash: Buffer) {
  const { rowCount } = await database.query(
    sql`DELETE FROM sign_in_codes WHERE email = ${email} AND code_hash = ${hash}`,
  );
  return rowCount === 1;
}

export async function deleteExpiredCredentials(database: Queryable, now: Date): Promise<void> {
  await database.query(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`);
  await database.query(sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
  await database.query(sql`DELETE FROM rate_limits WHERE expire <= ${now.getTime()}`);
}
