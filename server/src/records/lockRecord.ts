import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../db/pool.js';
import { queryOptionalRow } from '../db/queries.js';
import { reserveChangeVersions } from './changeVersions.js';
import { tablesByKind, type RecordKind } from './kinds.js';

export interface RecordKey {
  kind: RecordKind;
  id: string;
}

export interface LockedRecord extends RecordKey {
  /** null once the owner's account is deleted. */
  ownerId: string | null;
  /** The version that delivers a change of this transaction to the owner's devices. */
  changeVersion: number;
}

/**
 * Starts a write by someone who may not be the owner. Takes the locks in the order of the owner's
 * own writes. Returns undefined unless the row, aliased `o`, satisfies `accessCondition`.
 */
export async function lockRecord(
  transaction: Queryable,
  { kind, id }: RecordKey,
  accessCondition: Sql,
): Promise<LockedRecord | undefined> {
  type Row = Omit<LockedRecord, keyof RecordKey>;
  const selectRecord = sql`
    SELECT user_id AS "ownerId", change_version AS "changeVersion"
    FROM ${tablesByKind[kind]} AS o WHERE id = ${id} AND ${accessCondition}`;

  const record = await queryOptionalRow<Row>(transaction, selectRecord);
  if (!record) return undefined;
  await transaction.query(sql`SELECT pg_advisory_xact_lock_shared(get_species_change_lock_key())`);
  const changeVersion = record.ownerId
    ? await reserveChangeVersions(transaction, record.ownerId)
    : record.changeVersion;

  // The owner may have changed or deleted the record while this transaction waited.
  const locked = await queryOptionalRow<Row>(transaction, sql`${selectRecord} FOR UPDATE`);
  return locked && { kind, id, ownerId: locked.ownerId, changeVersion };
}
