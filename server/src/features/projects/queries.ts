import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import type { Account } from '../../visibility/viewer.js';
import type { ProjectSummary } from './schemas.js';

export function listOwnProjects(database: Queryable, account: Account) {
  return queryRows<ProjectSummary>(
    database,
    sql`SELECT id, name, default_sharing AS "defaultSharing",
               allows_local_knowledge AS "allowsLocalKnowledge", community_name AS "communityName"
        FROM projects WHERE id = ANY (${account.projectIds}) ORDER BY name, id`,
  );
}
