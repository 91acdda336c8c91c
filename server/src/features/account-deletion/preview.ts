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
  const projectCounts = await countRecordsByProject(database, account.id);
  const getRecordCounts = (projectId: string | null): RecordCounts => {
    const row = projectCounts.find((candidate) => candidate.projectId === projectId);
    return { removedCount: row?.removedCount ?? 0, anonymisedCount: row?.anonymisedCount ?? 0 };
  };

  const projects = [];
  for (const { id, name, isLead } of await listOwnProjects(database, account)) {
    const members = isLead ? await listMembers(database, account, id) : [];
    const successors = members.filter((member) => !member.isLead);
    projects.push({ id, name, isLead, successors, records: getRecordCounts(id) });
  }

  return {
    projects,
    recordsWithoutProject: getRecordCounts(null),
    removedPhotoCount: await countRemovedPhotos(database, account.id),
    localKnowledgeCount: projectCounts.reduce((total, row) => total + row.localKnowledgeCount, 0),
  };
}

function countRecordsByProject(database: Queryable, userId: string) {
  return queryRows<RecordCounts & { projectId: string | null; localKnowledgeCount: number }>(
    database,
    sql`SELECT project_id AS "projectId", count(*) FILTER (WHERE NOT is_public) AS "removedCount",
          count(*) FILTER (WHERE is_public) AS "anonymisedCount",
          count(local_knowledge) AS "localKnowledgeCount"
        FROM (SELECT project_id, is_public, local_knowledge FROM observations WHERE user_id = ${userId}
              UNION ALL
              SELECT project_id, is_public, NULL FROM annotations WHERE user_id = ${userId}) AS records
        GROUP BY project_id`,
  );
}

async function countRemovedPhotos(database: Queryable, userId: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    sql`SELECT count(*) FROM media WHERE user_id = ${userId} AND NOT EXISTS (
          SELECT FROM observation_photos JOIN observations AS o ON o.id = observation_id
          WHERE media_key = key AND o.is_public)`,
  );
  return count;
}
