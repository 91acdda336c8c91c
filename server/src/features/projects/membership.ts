// Every change of membership locks the project first, then the accounts whose records it rewrites.
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow, queryRow, queryRows } from '../../db/queries.js';
import { ApiError } from '../../http/problems.js';
import { reserveChangeVersions } from '../../records/changeVersions.js';
import { RECORD_TABLES } from '../../records/kinds.js';

export function createProjectNotFoundError(projectId: string): ApiError {
  return new ApiError('not_found', `The caller belongs to no project with the id ${projectId}`);
}

/** Returns the lead's id, or undefined if the project does not exist. Record writes are not blocked. */
export async function lockProject(transaction: Queryable, projectId: string) {
  const project = await queryOptionalRow<{ leadId: string }>(
    transaction,
    sql`SELECT owner_id AS "leadId" FROM projects WHERE id = ${projectId} FOR NO KEY UPDATE`,
  );
  return project?.leadId;
}

/** Throws `forbidden` for another member, and `not_found` for a non-member. */
export async function lockProjectAsLead(transaction: Queryable, userId: string, projectId: string) {
  if ((await lockProject(transaction, projectId)) === userId) return;
  throw (await isMember(transaction, userId, projectId))
    ? new ApiError('forbidden', `Only the lead may change the project ${projectId}`)
    : createProjectNotFoundError(projectId);
}

export async function isMember(database: Queryable, userId: string, projectId: string) {
  const { rowCount } = await database.query(
    sql`SELECT FROM project_members WHERE project_id = ${projectId} AND user_id = ${userId}`,
  );
  return rowCount === 1;
}

/** The member keeps every record. Those shared with the project only become private. */
export async function removeMembership(transaction: Queryable, userId: string, projectId: string) {
  // This waits for the member's writes in progress. Later ones find the membership gone.
  await reserveChangeVersions(transaction, userId, 0);
  await transaction.query(
    sql`DELETE FROM project_members WHERE project_id = ${projectId} AND user_id = ${userId}`,
  );
  await transaction.query(sql`
    DELETE FROM project_invitations
    WHERE project_id = ${projectId} AND email = (SELECT email FROM users WHERE id = ${userId})`);

  const isAffected = sql`project_id = ${projectId} AND user_id = ${userId}`;
  for (const table of RECORD_TABLES) {
    const { rowCount } = await queryRow<{ rowCount: number }>(
      transaction,
      sql`SELECT count(*) AS "rowCount" FROM ${table} WHERE ${isAffected}`,
    );
    const firstVersion = await reserveChangeVersions(transaction, userId, rowCount);
    // updated_at stays, so that an edit that is still queued on a phone does not lose against this.
    await transaction.query(sql`
      UPDATE ${table} AS o
      SET project_id = NULL, change_version = ${firstVersion} + version_offset,
          sharing = CASE sharing WHEN 'project' THEN 'private' ELSE sharing END
      FROM (SELECT id, row_number() OVER () - 1 AS version_offset FROM ${table}
            WHERE ${isAffected}) AS affected
      WHERE o.id = affected.id`);
  }
}

/** Pending invitations are cancelled, because their addresses are for the previous lead only. */
export async function transferLead(transaction: Queryable, projectId: string, userId: string) {
  if (!(await isMember(transaction, userId, projectId))) {
    throw new ApiError('not_a_member', `userId ${userId} is not a member of ${projectId}`);
  }
  await transaction.query(sql`UPDATE projects SET owner_id = ${userId} WHERE id = ${projectId}`);
  await transaction.query(sql`DELETE FROM project_invitations WHERE project_id = ${projectId}`);
}

/** Deletes the project and none of its records. */
export async function removeProject(transaction: Queryable, projectId: string): Promise<void> {
  const members = await queryRows<{ id: string }>(
    transaction,
    sql`SELECT user_id AS id FROM project_members WHERE project_id = ${projectId} ORDER BY 1`,
  );
  // All accounts are locked before any record, in the order that a single record write uses.
  for (const member of members) await reserveChangeVersions(transaction, member.id, 0);
  for (const member of members) await removeMembership(transaction, member.id, projectId);
  // What remains are the open records of former contributors.
  for (const table of RECORD_TABLES) {
    await transaction.query(
      sql`UPDATE ${table} SET project_id = NULL WHERE project_id = ${projectId}`,
    );
  }
  await transaction.query(sql`DELETE FROM projects WHERE id = ${projectId}`);
}
