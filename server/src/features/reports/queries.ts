import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow, queryRows } from '../../db/queries.js';
import { createPage } from '../../http/paging.js';
import type { Viewer } from '../../visibility/viewer.js';
import type { Report, ReportChange, ReportListQuery, ReportSummary } from './schemas.js';

type NewReport = Pick<Report, 'id' | 'title' | 'notes' | 'insights' | 'details' | 'isOpenData'>;

const buildOwnCondition = (viewer: Viewer) => sql`user_id = ${viewer?.id ?? null}`;

function selectCommonColumns(viewer: Viewer) {
  return sql`id, title, is_open_data AS "isOpenData", is_published AS "isPublished",
    withdrawn_at IS NOT NULL AS "isWithdrawn",
    insights ->> 'computedAt' AS "createdAt", (${buildOwnCondition(viewer)}) IS TRUE AS "isOwner",
    (SELECT display_name FROM users WHERE id = user_id) AS "authorName"`;
}

export function findVisibleReport(database: Queryable, viewer: Viewer, id: string) {
  return queryOptionalRow<Report>(
    database,
    sql`SELECT ${selectCommonColumns(viewer)}, notes, insights, details FROM reports
        WHERE id = ${id} AND (is_published OR ${buildOwnCondition(viewer)})`,
  );
}

export async function listReports(
  database: Queryable,
  viewer: Viewer,
  { scope, cursor, limit }: ReportListQuery,
) {
  const reports = await queryRows<ReportSummary>(
    database,
    sql`SELECT ${selectCommonColumns(viewer)}, insights -> 'area' AS area,
          insights -> 'from' AS "from", insights -> 'to' AS "to",
          insights -> 'recordCount' AS "recordCount", insights -> 'richness' AS richness
        FROM reports
        WHERE ${scope === 'own' ? buildOwnCondition(viewer) : sql`is_published`}
          ${cursor ? sql`AND (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
        ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`,
  );
  return createPage(reports, limit, (report) => [report.createdAt, report.id]);
}

/** A repeated id keeps the first figures and takes the new text, if the owner is the same. */
export async function insertReport(database: Queryable, ownerId: string, report: NewReport) {
  await database.query(sql`
    INSERT INTO reports (id, user_id, title, notes, insights, details, is_open_data, created_at)
    VALUES (${report.id}, ${ownerId}, ${report.title}, ${report.notes}, ${report.insights},
            ${report.details}, ${report.isOpenData}, ${report.insights.computedAt})
    ON CONFLICT (id) DO UPDATE SET title = excluded.title, notes = excluded.notes
    WHERE reports.user_id = excluded.user_id`);
}

export async function updateReport(database: Queryable, id: string, change: ReportChange) {
  await database.query(sql`
    UPDATE reports
    SET title = coalesce(${change.title}, title), notes = coalesce(${change.notes}, notes),
        is_published = coalesce(${change.isPublished}, is_published) AND withdrawn_at IS NULL
    WHERE id = ${id}`);
}

export async function withdrawReport(
  database: Queryable,
  curatorId: string,
  id: string,
  now: Date,
) {
  await database.query(sql`
    UPDATE reports SET is_published = false, withdrawn_at = ${now}, withdrawn_by = ${curatorId}
    WHERE id = ${id} AND is_published`);
}

export async function deleteOwnReport(database: Queryable, ownerId: string, id: string) {
  await database.query(sql`DELETE FROM reports WHERE id = ${id} AND user_id = ${ownerId}`);
}
