import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow, queryRows } from '../../db/queries.js';
import type { Account } from '../../visibility/viewer.js';
import { listMembers, listOwnProjects } from '../projects/queries.js';
import type { DeletionPreview, RecordCounts } from './schemas.js';

export async function getDeletionPreview(
  database: Queryable,
  account: Account,
): Promise<DeletionPreview> {
  const getRecordCounts = await createRecordCountLookup(database, account.id);
  const projects = [];
  for (const { id, name, isLead } of await listOwnProjects(database, account)) {
    const members = isLead ? await listMembers(database, account, id) : [];
    const successors = members.filter((member) => !member.isLead);
    projects.push({ id, name, isLead, successors, records: getRecordCounts(id) });
  }

  const totals = await queryRow<Pick<DeletionPreview, 'removedPhotoCount' | 'localKnowledgeCount'>>(
    database,
    sql`SELECT
          (SELECT count(*) FROM media WHERE user_id = ${account.id} AND NOT EXISTS (
             SELECT FROM observation_photos JOIN observations AS o ON o.id = observation_id
             WHERE media_key = key AND o.is_public)) AS "removedPhotoCount",
          (SELECT count(local_knowledge) FROM observations WHERE user_id = ${account.id})
            AS "localKnowledgeCount"`,
  );
  return { projects, recordsWithoutProject: getRecordCounts(null), ...totals };
}

async function createRecordCountLookup(database: Queryable, userId: string) {
  const rows = await queryRows<RecordCounts & { projectId: string | null }>(
    database,
    sql`SELECT project_id AS "projectId", count(*) FILTER (WHERE NOT is_public) AS "removedCount",
          count(*) FILTER (WHERE is_public) AS "anonymisedCount"
        FROM (SELECT project_id, is_public FROM observations WHERE user_id = ${userId}
              UNION ALL
              SELECT project_id, is_public FROM annotations WHERE user_id = ${userId}) AS records
        GROUP BY project_id`,
  );
  return (projectId: string | null): RecordCounts => {
    const row = rows.find((candidate) => candidate.projectId === projectId);
    return { removedCount: row?.removedCount ?? 0, anonymisedCount: row?.anonymisedCount ?? 0 };
  };
}
