import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problems.js';
import { reserveChangeVersions } from '../../records/changeVersions.js';
import { RECORD_TABLES } from '../../records/kinds.js';
import type { Account } from '../../visibility/viewer.js';
import { deleteUnattachedMedia } from '../media/removal.js';
import { removeProject, transferLead } from '../projects/membership.js';
import type { DeletionInput } from './schemas.js';

/** Tables that are not named here are emptied by their foreign key to `users`. */
export function deleteAccount({ database }: Dependencies, account: Account, input: DeletionInput) {
  return withTransaction(database, async (transaction) => {
    await releaseProjects(transaction, account.id, input);
    await reserveChangeVersions(transaction, account.id, 0);
    await removeOrAnonymiseRecords(transaction, account.id);

    const photos = await queryRows<{ key: string }>(
      transaction,
      sql`SELECT key FROM media WHERE user_id = ${account.id}`,
    );
    await deleteUnattachedMedia(
      transaction,
      photos.map(({ key }) => key),
    );

    await transaction.query(sql`
      WITH deleted AS (DELETE FROM users WHERE id = ${account.id} RETURNING email),
        deleted_codes AS (DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted))
      DELETE FROM project_invitations WHERE email IN (SELECT email FROM deleted)`);
  });
}

async function releaseProjects(transaction: Queryable, userId: string, input: DeletionInput) {
  const ledProjects = await queryRows<{ id: string }>(
    transaction,
    sql`SELECT id FROM projects WHERE owner_id = ${userId} ORDER BY id FOR NO KEY UPDATE`,
  );
  for (const { id } of ledProjects) {
    const decision = input.projects.find((project) => project.id === id);
    if (!decision || decision.successorId === userId) {
      throw new ApiError(
        'project_needs_lead',
        `projects must name a successor, or null, for ${id}`,
      );
    }
    if (decision.successorId) await transferLead(transaction, id, decision.successorId);
    else await removeProject(transaction, id);
  }
}

async function removeOrAnonymiseRecords(transaction: Queryable, userId: string): Promise<void> {
  for (const table of RECORD_TABLES) {
    await transaction.query(sql`DELETE FROM ${table} WHERE user_id = ${userId} AND NOT is_public`);
  }
  // An imported row keeps its source's credit, unless that names this account.
  await transaction.query(sql`
    UPDATE observations
    SET user_id = NULL, change_version = 0, local_knowledge = NULL,
        source_credit = CASE WHEN lower(source_credit) IN (email, lower(display_name)) THEN NULL
                             ELSE source_credit END
    FROM users WHERE users.id = ${userId} AND user_id = users.id`);
  await transaction.query(
    sql`UPDATE annotations SET user_id = NULL, change_version = 0 WHERE user_id = ${userId}`,
  );
}
