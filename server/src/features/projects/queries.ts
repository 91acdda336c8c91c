import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow, queryRows } from '../../db/queries.js';
import type { Account } from '../../visibility/viewer.js';
import type { Project, ProjectInput, ProjectMember, ProjectSummary } from './schemas.js';

export const termColumns = sql`
  name, description, default_sharing AS "defaultSharing", consent_note AS "consentNote",
  allows_local_knowledge AS "allowsLocalKnowledge", community_name AS "communityName",
  consented_on AS "consentedOn"`;

const summaryColumns = sql`
  id, ${termColumns}, owner_id = user_id AS "isLead", area IS NOT NULL AS "hasArea",
  (SELECT count(*) FROM project_members WHERE project_id = projects.id) AS "memberCount"`;

const memberships = sql`projects JOIN project_members ON project_id = projects.id`;

export function listOwnProjects(database: Queryable, account: Account) {
  return queryRows<ProjectSummary>(
    database,
    sql`SELECT ${summaryColumns} FROM ${memberships}
        WHERE user_id = ${account.id} ORDER BY name, id`,
  );
}

export function findOwnProject(database: Queryable, account: Account, id: string) {
  return queryOptionalRow<ProjectSummary & Pick<Project, 'areaGeo'>>(
    database,
    sql`SELECT ${summaryColumns},
          ST_AsGeoJSON(CASE ST_NumGeometries(area) WHEN 1 THEN ST_GeometryN(area, 1) ELSE area END,
                       15)::json AS "areaGeo"
        FROM ${memberships} WHERE user_id = ${account.id} AND id = ${id}`,
  );
}

/** The lead comes first. */
export function listMembers(database: Queryable, account: Account, projectId: string) {
  return queryRows<ProjectMember>(
    database,
    sql`SELECT users.id, display_name AS "displayName", owner_id = user_id AS "isLead",
          CASE WHEN invited_by = ${account.id} THEN email END AS email,
          to_json(joined_at) AS "joinedAt"
        FROM ${memberships} JOIN users ON users.id = user_id
        WHERE project_id = ${projectId} ORDER BY "isLead" DESC, joined_at, users.id`,
  );
}

/** Does nothing when `id` is taken. */
export async function insertProject(transaction: Queryable, leadId: string, id: string, now: Date) {
  await transaction.query(sql`
    WITH inserted AS (
      INSERT INTO projects (id, owner_id, name, created_at) VALUES (${id}, ${leadId}, '', ${now})
      ON CONFLICT (id) DO NOTHING RETURNING id)
    INSERT INTO project_members (project_id, user_id, joined_at)
    SELECT id, ${leadId}, ${now} FROM inserted`);
}

export async function updateProjectRow(transaction: Queryable, id: string, input: ProjectInput) {
  const areaJson = input.areaGeo && JSON.stringify(input.areaGeo);
  await transaction.query(sql`
    UPDATE projects
    SET name = ${input.name}, description = ${input.description},
        area = ST_Multi(ST_GeomFromGeoJSON(${areaJson}::text)),
        default_sharing = ${input.defaultSharing}, consent_note = ${input.consentNote},
        allows_local_knowledge = ${input.allowsLocalKnowledge},
        community_name = ${input.communityName}, consented_on = ${input.consentedOn}
    WHERE id = ${id}`);
}
