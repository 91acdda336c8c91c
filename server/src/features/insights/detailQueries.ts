import sql, { join } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow, queryRows } from '../../db/queries.js';
import { buildFilterCondition } from '../../visibility/filters.js';
import { publicScope } from '../../visibility/scopes.js';
import { listCountedScopes, publicObserverId } from '../../visibility/statistics.js';
import type { LifeStage } from '../observations/schemas.js';
import { OPEN_LICENCE } from '../../visibility/observationFields.js';
import type { InsightDetails } from './schemas.js';
import { publicPoint, selectRecords, type Selection } from './selection.js';
import { isThreatened, type SpeciesTotal } from './species.js';

/** An obscured record lies within this distance of its public position, on each axis. */
const HALF_CELL_DEGREES = 0.05;

export function measureEffort(database: Queryable, selection: Selection) {
  const columns = sql`${publicObserverId} AS observer_id, o.observed_on, o.species_key`;
  return queryRow<InsightDetails['effort']>(
    database,
    sql`SELECT count(observer_id) AS "observerCount", count(observed_on) AS "surveyDayCount",
          coalesce(sum(unidentified_count) FILTER (WHERE observed_on IS NOT NULL), 0)::integer
            AS "unidentifiedCount"
        FROM (SELECT observer_id, observed_on, count(*) - count(species_key) AS unidentified_count
              FROM (${selectRecords(selection, columns)}) AS records
              GROUP BY GROUPING SETS ((observer_id), (observed_on))) AS totals`,
  );
}

/** Threatened species whose cell overlaps the area while their rounded point is outside it. */
export function countNearbyThreatened(database: Queryable, selection: Selection) {
  const { viewer, area, from, to, taxon } = selection;
  const branches = listCountedScopes(viewer).map(
    (scope) => sql`
      SELECT o.species_key, o.public_lng_e6, o.public_lat_e6 FROM observations AS o
      WHERE ${buildFilterCondition(viewer, scope, { from, to, taxon })}
        AND o.species_key = ANY (ARRAY(SELECT species_key FROM species WHERE ${isThreatened}))
        AND ${publicPoint} && ST_Expand(${area.geometry}, ${HALF_CELL_DEGREES})`,
  );
  return queryRows<SpeciesTotal>(
    database,
    sql`WITH positions AS MATERIALIZED (
          SELECT species_key, ${publicPoint} AS point, count(*) AS record_count
          FROM (${join(branches, ' UNION ALL ')}) AS o
          GROUP BY species_key, o.public_lng_e6, o.public_lat_e6)
        SELECT species_key AS "speciesKey", sum(record_count)::integer AS "recordCount"
        FROM positions
        WHERE NOT ST_Intersects(${area.geometry}, point)
          AND ST_Intersects(${area.geometry}, ST_Expand(point, ${HALF_CELL_DEGREES}))
        GROUP BY species_key`,
  );
}

interface AttributeCounts extends Pick<InsightDetails, 'sources' | 'hasSamples'> {
  lifeStages: { lifeStage: LifeStage; month: number; recordCount: number }[];
}

/** The figures whose columns no index holds, so that the table is read only once. */
export function countAttributes(database: Queryable, selection: Selection) {
  const columns = sql`o.life_stage, o.observed_month % 100 AS month, o.is_sample,
    o.source_dataset_name AS name,
    coalesce(o.source_licence, CASE o.sharing WHEN 'open' THEN ${OPEN_LICENCE} END) AS licence`;
  return queryRow<AttributeCounts>(
    database,
    sql`WITH totals AS (
          SELECT life_stage, month, is_sample, name, licence, count(*) AS record_count
          FROM (${selectRecords(selection, columns)}) AS records
          GROUP BY life_stage, month, is_sample, name, licence)
        SELECT EXISTS (SELECT FROM totals WHERE is_sample) AS "hasSamples",
          ARRAY(SELECT json_build_object('lifeStage', life_stage, 'month', month,
                                         'recordCount', sum(record_count))
                FROM totals WHERE life_stage IS NOT NULL GROUP BY life_stage, month) AS "lifeStages",
          ARRAY(SELECT json_build_object('name', name, 'licence', licence,
                                         'recordCount', sum(record_count))
                FROM totals GROUP BY name, licence
                ORDER BY sum(record_count) DESC, name, licence) AS sources`,
  );
}

export async function countThreatAnnotations(database: Queryable, { area }: Selection) {
  const { count } = await queryRow<{ count: number }>(
    database,
    sql`SELECT count(*) FROM annotations AS o
        WHERE ${publicScope.condition} AND o.category = 'threat'
          AND ST_Intersects(${area.geometry}, o.public_geometry)`,
  );
  return count;
}
