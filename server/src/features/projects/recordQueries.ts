import sql, { empty, join } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow, queryRows } from '../../db/queries.js';
import { createPage } from '../../http/paging.js';
import { buildFilterCondition } from '../../visibility/filters.js';
import { listScopes, publicScope } from '../../visibility/scopes.js';
import type { Account } from '../../visibility/viewer.js';
import type { Project, ProjectSpecies, ProjectSpeciesQuery } from './schemas.js';

const MAX_POSITION_COUNT = 500;

/** The project's records that `member` may see, with their public values. */
function selectProjectRecords(member: Account, projectId: string) {
  const scopeQueries = listScopes(member, 'public').map(
    (scope) => sql`
      SELECT species_key, observed_on, public_lat_e6, public_lng_e6, is_obscured
      FROM observations AS o WHERE ${buildFilterCondition(member, scope, { projectId })}`,
  );
  return sql`(${join(scopeQueries, ' UNION ALL ')})`;
}

const hasPublishableNote = sql`${publicScope.condition} AND o.local_knowledge IS NOT NULL`;

export function summarizeProjectRecords(database: Queryable, member: Account, projectId: string) {
  return queryRow<
    Pick<Project, 'recordCount' | 'speciesCount' | 'localKnowledgeCount' | 'positions'>
  >(
    database,
    sql`WITH records AS ${selectProjectRecords(member, projectId)}
        SELECT count(*) AS "recordCount", count(DISTINCT species_key) AS "speciesCount",
          (SELECT count(*) FROM observations AS o
           WHERE o.project_id = ${projectId} AND ${hasPublishableNote}) AS "localKnowledgeCount",
          ARRAY(SELECT json_build_object('lat', public_lat_e6 / 1e6, 'lng', public_lng_e6 / 1e6,
                                         'isObscured', is_obscured)
                FROM records GROUP BY public_lat_e6, public_lng_e6, is_obscured
                ORDER BY max(observed_on) DESC, public_lat_e6, public_lng_e6
                LIMIT ${MAX_POSITION_COUNT}) AS positions
        FROM records`,
  );
}

/** The most often recorded species first. */
export async function listProjectSpecies(
  database: Queryable,
  member: Account,
  projectId: string,
  { limit, cursor }: ProjectSpeciesQuery,
) {
  const afterCursor = cursor
    ? sql`WHERE (-record_count, species.id) > (${-cursor.recordCount}, ${cursor.id})`
    : empty;
  const rows = await queryRows<ProjectSpecies>(
    database,
    sql`SELECT species.id, scientific_name AS "scientificName", taxon_groups.name AS "group", status,
          record_count AS "recordCount",
          (SELECT coalesce(json_object_agg(language, name), '{}') FROM species_names
           WHERE species_id = species.id AND is_preferred) AS "localNames"
        FROM (SELECT species_key, count(*) AS record_count
              FROM ${selectProjectRecords(member, projectId)} AS records GROUP BY 1) AS counts
        JOIN species USING (species_key) JOIN taxon_groups ON taxon_groups.id = group_id
        ${afterCursor} ORDER BY record_count DESC, species.id LIMIT ${limit + 1}`,
  );
  return createPage(rows, limit, ({ recordCount, id }) => ({ recordCount, id }));
}
