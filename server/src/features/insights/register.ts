import sql, { join } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow, queryRows } from '../../db/queries.js';
import { SEASONS } from '../../lib/dates.js';
import { buildFilterCondition } from '../../visibility/filters.js';
import { listCountedScopes } from '../../visibility/statistics.js';
import type { Account } from '../../visibility/viewer.js';
import { speciesColumns } from '../species/queries.js';
import type { Species } from '../species/schemas.js';
import { findProjectArea } from './areas.js';
import { getSeasonMask } from './counts.js';
import type { SpeciesRegister } from './schemas.js';

interface RegisterRow extends Species {
  recordCount: number;
  monthMask: number;
  firstObservedOn: string;
  lastObservedOn: string;
}

/** Covers the records that were added to the project, wherever they are. */
export async function computeSpeciesRegister(
  database: Queryable,
  account: Account,
  projectId: string,
  now: Date,
): Promise<SpeciesRegister> {
  const area = await findProjectArea(database, account, projectId);
  const branches = listCountedScopes(account).map(
    (scope) => sql`SELECT o.species_key, o.observed_on, o.observed_month FROM observations AS o
                   WHERE ${buildFilterCondition(account, scope, { projectId })}`,
  );
  const records = sql`(${join(branches, ' UNION ALL ')}) AS records`;

  const project = await queryRow<
    Pick<SpeciesRegister, 'projectName' | 'communityName' | 'unidentifiedCount'>
  >(
    database,
    sql`SELECT name AS "projectName", community_name AS "communityName",
          (SELECT count(*) FROM ${records} WHERE species_key IS NULL) AS "unidentifiedCount"
        FROM projects WHERE id = ${projectId}`,
  );
  const rows = await queryRows<RegisterRow>(
    database,
    sql`SELECT ${speciesColumns}, "recordCount", "monthMask", "firstObservedOn", "lastObservedOn"
        FROM (SELECT species_key, count(*) AS "recordCount",
                     bit_or(1 << observed_month % 100) AS "monthMask",
                     min(observed_on) AS "firstObservedOn", max(observed_on) AS "lastObservedOn"
              FROM ${records} GROUP BY species_key) AS totals
        JOIN species USING (species_key)
        ORDER BY species.group_id, species.scientific_name`,
  );

  const entries = rows.map(
    ({ recordCount, monthMask, firstObservedOn, lastObservedOn, ...species }) => ({
      species,
      recordCount,
      seasons: SEASONS.filter((season) => (monthMask & getSeasonMask(season)) !== 0),
      firstObservedOn,
      lastObservedOn,
    }),
  );
  return { ...project, area: area?.description ?? null, computedAt: now.toISOString(), entries };
}
