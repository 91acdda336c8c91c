import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow, queryRows } from '../../db/queries.js';
import { createPage } from '../../http/paging.js';
import { selectIsoTimestamp } from '../../lib/selectIsoTimestamp.js';
import type { ImportInput, ImportJob, ImportListQuery, ImportSummary } from './schemas.js';

const summaryColumns = sql`
  id, CASE WHEN is_undone THEN 'undone' ELSE 'done' END AS state,
  ${selectIsoTimestamp(sql`created_at`)} AS "createdAt",
  project_id AS "projectId", file_name AS "fileName", file_fingerprint AS "fileFingerprint",
  rows_total AS "rowsTotal", rows_accepted AS "rowsAccepted"`;

export function findImportSummary(database: Queryable, ownerId: string, id: string) {
  return queryOptionalRow<ImportSummary>(
    database,
    sql`SELECT ${summaryColumns} FROM imports WHERE user_id = ${ownerId} AND id = ${id}`,
  );
}

export function findImportJob(database: Queryable, ownerId: string, id: string) {
  return queryOptionalRow<ImportJob>(
    database,
    sql`SELECT ${summaryColumns}, column_map AS "columnMap", errors
        FROM imports WHERE user_id = ${ownerId} AND id = ${id}`,
  );
}

export async function listImports(database: Queryable, ownerId: string, query: ImportListQuery) {
  const { cursor, limit } = query;
  const items = await queryRows<ImportSummary>(
    database,
    sql`SELECT ${summaryColumns} FROM imports WHERE user_id = ${ownerId}
        ${cursor ? sql`AND (created_at, id) < (${cursor.createdAt}, ${cursor.id})` : empty}
        ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`,
  );
  return createPage(items, limit, ({ createdAt, id }) => ({ createdAt, id }));
}

export async function insertImport(
  transaction: Queryable,
  ownerId: string,
  job: ImportSummary & Pick<ImportInput, 'columnMap' | 'errors'>,
  observationIds: string[],
): Promise<void> {
  await transaction.query(sql`
    INSERT INTO imports (user_id, id, created_at, project_id, file_name, file_fingerprint,
                         column_map, rows_total, rows_accepted, errors, observation_ids)
    VALUES (${ownerId}, ${job.id}, ${job.createdAt}, ${job.projectId}, ${job.fileName},
            ${job.fileFingerprint}, ${JSON.stringify(job.columnMap)}, ${job.rowsTotal},
            ${job.rowsAccepted}, ${JSON.stringify(job.errors)}, ${observationIds})`);
}

/** Replaces the import, stored or not, with an empty undone one. Returns its observations' ids. */
export async function markImportUndone(
  transaction: Queryable,
  ownerId: string,
  id: string,
  now: Date,
): Promise<string[]> {
  const stored = await queryOptionalRow<{ observationIds: string[]; createdAt: Date }>(
    transaction,
    sql`DELETE FROM imports WHERE user_id = ${ownerId} AND id = ${id}
        RETURNING observation_ids AS "observationIds", created_at AS "createdAt"`,
  );
  await transaction.query(sql`
    INSERT INTO imports (user_id, id, created_at, is_undone)
    VALUES (${ownerId}, ${id}, ${stored?.createdAt ?? now}, true)`);
  return stored?.observationIds ?? [];
}

/** Leaves a tombstone for each deleted record. Returns the keys of the photos that they had. */
export async function deleteObservations(
  transaction: Queryable,
  ownerId: string,
  ids: string[],
  firstChangeVersion: number,
): Promise<string[]> {
  const photos = await queryRows<{ key: string }>(
    transaction,
    sql`DELETE FROM observation_photos WHERE observation_id = ANY (${ids}) RETURNING media_key AS key`,
  );
  await transaction.query(sql`
    WITH deleted AS (
      DELETE FROM observations WHERE id = ANY (${ids}) AND user_id = ${ownerId} RETURNING id
    )
    INSERT INTO tombstones (id, kind, user_id, change_version)
    SELECT id, 'observation', ${ownerId}, ${firstChangeVersion - 1} + row_number() OVER ()
    FROM deleted`);
  return photos.map((photo) => photo.key);
}
