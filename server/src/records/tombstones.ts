import sql from 'sql-template-tag';
import type { Queryable } from '../db/pool.js';
import { queryOptionalRow, queryRows } from '../db/queries.js';
import { ApiError } from '../http/problems.js';
import { selectChangeRange, type ChangeRange } from './changeVersions.js';
import type { RecordKind } from './kinds.js';

interface Tombstone {
  kind: RecordKind;
  id: string;
  changeVersion: number;
}

export async function insertTombstone(
  transaction: Queryable,
  ownerId: string,
  { kind, id, changeVersion }: Tombstone,
): Promise<void> {
  await transaction.query(sql`
    INSERT INTO tombstones (id, kind, user_id, change_version)
    VALUES (${id}, ${kind}, ${ownerId}, ${changeVersion}) ON CONFLICT DO NOTHING`);
}

export async function assertNotDeleted(database: Queryable, kind: RecordKind, id: string) {
  const tombstone = await queryOptionalRow(
    database,
    sql`SELECT id FROM tombstones WHERE id = ${id} AND kind = ${kind}`,
  );
  if (tombstone) throw new ApiError('record_deleted', `The ${kind} ${id} has been deleted`);
}

export function listTombstones(database: Queryable, range: ChangeRange) {
  return queryRows<Tombstone>(
    database,
    sql`SELECT kind, id, change_version AS "changeVersion" FROM tombstones
        ${selectChangeRange(range)}`,
  );
}
