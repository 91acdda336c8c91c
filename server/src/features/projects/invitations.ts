import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow, queryRows } from '../../db/queries.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problems.js';
import { enforceRateLimit } from '../../http/rateLimit.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { limits } from '../../limits.js';
import type { Account } from '../../visibility/viewer.js';
import { lockProject, lockProjectAsLead } from './membership.js';
import { termColumns } from './queries.js';
import type { Invitation, SentInvitation } from './schemas.js';

function buildRecipientCondition(account: Account) {
  return sql`project_invitations.email = (SELECT email FROM users WHERE id = ${account.id})`;
}

export function listSentInvitations(database: Queryable, projectId: string) {
  return queryRows<SentInvitation>(
    database,
    sql`SELECT id, email FROM project_invitations
        WHERE project_id = ${projectId} ORDER BY created_at, email`,
  );
}

export function listReceivedInvitations(database: Queryable, account: Account) {
  return queryRows<Invitation>(
    database,
    sql`SELECT project_invitations.id, project_id AS "projectId", ${termColumns},
          (SELECT display_name FROM users WHERE id = owner_id) AS "leadName"
        FROM project_invitations JOIN projects ON projects.id = project_id
        WHERE ${buildRecipientCondition(account)} AND project_id <> ALL (${account.projectIds})
        ORDER BY project_invitations.created_at DESC, name`,
  );
}

/**
 * A job sends the email, so neither the answer nor its timing shows whether `email` has an account.
 * A pending invitation is not sent again.
 */
export async function inviteMember(
  { database, clock }: Dependencies,
  lead: Account,
  projectId: string,
  email: string,
): Promise<void> {
  await enforceRateLimit(database, {
    name: 'invitations-per-lead',
    subject: lead.id,
    requestsPerHour: limits.invitationsPerLeadPerHour,
  });
  await enforceRateLimit(database, {
    name: 'invitations-per-recipient',
    subject: `${lead.id}:${email}`,
    requestsPerHour: limits.invitationsPerRecipientPerHour,
  });

  await withTransaction(database, async (transaction) => {
    await lockProjectAsLead(transaction, lead.id, projectId);
    // Only members whose address the lead knows already are skipped; any other would be revealed.
    const invitation = await queryOptionalRow<{ id: string }>(
      transaction,
      sql`INSERT INTO project_invitations (project_id, email, created_at)
          SELECT ${projectId}, ${email}, ${clock.now()}
          WHERE NOT EXISTS (
            SELECT FROM project_members JOIN users ON users.id = user_id
            WHERE project_id = ${projectId} AND email = ${email}
              AND ${lead.id} IN (user_id, invited_by))
          ON CONFLICT DO NOTHING RETURNING id`,
    );
    if (invitation) await enqueueJob(transaction, 'sendInvitation', { id: invitation.id });
  });
}

export function cancelInvitation(
  { database }: Dependencies,
  lead: Account,
  projectId: string,
  id: string,
): Promise<void> {
  return withTransaction(database, async (transaction) => {
    await lockProjectAsLead(transaction, lead.id, projectId);
    await transaction.query(
      sql`DELETE FROM project_invitations WHERE id = ${id} AND project_id = ${projectId}`,
    );
  });
}

export function acceptInvitation({ database, clock }: Dependencies, account: Account, id: string) {
  const isOwnInvitation = sql`id = ${id} AND ${buildRecipientCondition(account)}`;
  const createNotFoundError = () =>
    new ApiError('not_found', `The caller has no invitation with the id ${id}`);

  return withTransaction(database, async (transaction) => {
    const invitation = await queryOptionalRow<{ projectId: string }>(
      transaction,
      sql`SELECT project_id AS "projectId" FROM project_invitations WHERE ${isOwnInvitation}`,
    );
    if (!invitation) throw createNotFoundError();

    const leadId = await lockProject(transaction, invitation.projectId);
    const { rowCount } = await transaction.query(
      sql`DELETE FROM project_invitations WHERE ${isOwnInvitation}`,
    );
    // The lead may have cancelled it while this waited for the lock.
    if (rowCount === 0) throw createNotFoundError();
    await transaction.query(sql`
      INSERT INTO project_members (project_id, user_id, invited_by, joined_at)
      VALUES (${invitation.projectId}, ${account.id}, ${leadId}, ${clock.now()})
      ON CONFLICT DO NOTHING`);
  });
}

export async function declineInvitation(database: Queryable, account: Account, id: string) {
  await database.query(
    sql`DELETE FROM project_invitations WHERE id = ${id} AND ${buildRecipientCondition(account)}`,
  );
}
