import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow, queryRows } from '../../db/queries.js';
import { speciesColumns } from '../species/queries.js';
import type { Species } from '../species/schemas.js';
import type { SpeciesCount } from './schemas.js';
import { selectRecords, type Selection } from './selection.js';

export interface SpeciesTotal {
  speciesKey: number;
  recordCount: number;
}

export interface RecordCounts {
  /** By month, as YYYY-MM. Months without records are absent. */
  months: Record<string, number>;
  species: (SpeciesTotal & { monthMask: number; isThreatened: boolean })[];
}

export const isThreatened = sql`species.status IN ('VU', 'EN', 'CR')`;

/** Sets bit n for every month n with a record. */
export const monthMask = sql`bit_or(1 << observed_month % 100)`;

/** Counts by month and by species in one pass. `records` has species_key and observed_month. */
export function aggregateRecords(database: Queryable, records: Sql) {
  return queryRow<RecordCounts>(
    database,
    sql`WITH totals AS (
          SELECT species_key, observed_month, count(*) AS record_count, ${monthMask} AS month_mask
          FROM (${records}) AS records
          GROUP BY GROUPING SETS ((species_key), (observed_month)))
        SELECT
          (SELECT coalesce(json_object_agg(to_char(observed_month, 'FM0000-00'), record_count), '{}')
           FROM totals WHERE observed_month IS NOT NULL) AS months,
          (SELECT coalesce(json_agg(entry), '[]')
           FROM (SELECT species_key AS "speciesKey", record_count AS "recordCount",
                        month_mask AS "monthMask", ${isThreatened} AS "isThreatened"
                 FROM totals JOIN species USING (species_key)) AS entry) AS species`,
  );
}

export function countRecords(database: Queryable, selection: Selection) {
  return aggregateRecords(database, selectRecords(selection, sql`o.species_key, o.observed_month`));
}

/** Adds each species' names and category. The most recorded come first. */
export async function describeSpeciesTotals(
  database: Queryable,
  totals: SpeciesTotal[],
  limit: number | null = null,
): Promise<SpeciesCount[]> {
  const rows = await queryRows<Species & { recordCount: number }>(
    database,
    sql`SELECT ${speciesColumns}, record_count AS "recordCount"
        FROM unnest(${totals.map((total) => total.speciesKey)}::integer[],
                    ${totals.map((total) => total.recordCount)}::integer[])
          AS totals (species_key, record_count)
        JOIN species USING (species_key)
        ORDER BY record_count DESC, species.id LIMIT ${limit}`,
  );
  return rows.map(({ recordCount, ...species }) => ({ species, recordCount }));
}
