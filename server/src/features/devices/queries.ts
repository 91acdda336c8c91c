import type pg from 'pg';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { withTransaction } from '../../db/transaction.js';
import { computeSha256 } from '../../lib/hashes.js';
import { limits } from '../../limits.js';

interface Registration {
  pushToken: string;
  userId: string;
  sessionToken: string;
  now: Date;
}

/** Takes the token from whichever account had it, and drops the account's oldest surplus devices. */
export function registerDevice(database: pg.Pool, registration: Registration): Promise<void> {
  const { pushToken, userId, sessionToken, now } = registration;
  return withTransaction(database, async (transaction) => {
    await transaction.query(sql`
      INSERT INTO devices (push_token, user_id, session_token_hash, registered_at)
      VALUES (${pushToken}, ${userId}, ${computeSha256(sessionToken)}, ${now})
      ON CONFLICT (push_token) DO UPDATE
      SET user_id = excluded.user_id, session_token_hash = excluded.session_token_hash,
          registered_at = excluded.registered_at`);
    await transaction.query(sql`
      DELETE FROM devices WHERE push_token IN (
        SELECT push_token FROM devices WHERE user_id = ${userId} AND push_token <> ${pushToken}
        ORDER BY registered_at DESC OFFSET ${limits.devicesPerUser - 1})`);
  });
}

export async function deleteDevices(database: Queryable, pushTokens: string[]): Promise<void> {
  await database.query(sql`DELETE FROM devices WHERE push_token = ANY (${pushTokens})`);
}
