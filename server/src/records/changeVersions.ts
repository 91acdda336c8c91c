import sql from 'sql-template-tag';
import type { Queryable } from '../db/pool.js';
import { queryRow } from '../db/queries.js';

/**
 * The first statement of every transaction that writes an account's records, a curator's included.
 * It serialises those transactions, and returns the first of `versionCount` consecutive versions.
 */
export async function reserveChangeVersions(
  transaction: Queryable,
  ownerId: string,
  versionCount = 1,
): Promise<number> {
  const { lastVersion } = await queryRow<{ lastVersion: number }>(
    transaction,
    sql`SELECT reserve_change_versions(${ownerId}, ${versionCount}) AS "lastVersion"`,
  );
  return lastVersion - versionCount + 1;
}

/** The first `limit` changes of one account with a version in (`since`, `until`]. */
export interface ChangeRange {
  ownerId: string;
  since: number;
  until: number;
  limit: number;
}

/** The WHERE, ORDER BY and LIMIT clauses for a table with `user_id` and `change_version`. */
export function selectChangeRange({ ownerId, since, until, limit }: ChangeRange) {
  return sql`
    WHERE user_id = ${ownerId} AND change_version > ${since} AND change_version <= ${until}
    ORDER BY change_version LIMIT ${limit}`;
}

/** Every change up to the returned version has been committed. */
export async function getLatestChangeVersion(database: Queryable, ownerId: string) {
  const { version } = await queryRow<{ version: number }>(
    database,
    sql`SELECT change_version AS version FROM users WHERE id = ${ownerId}`,
  );
  return version;
}
