import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow, queryRows } from '../../db/queries.js';
import { speciesColumns } from '../species/queries.js';
import type { Species } from '../species/schemas.js';
import type { SpeciesCount } from './schemas.js';

export interface SpeciesTotal {
  speciesKey: number;
  recordCount: number;
}

/** Equals the predicate of the species_threatened index. */
export const isThreatened = sql`species.status IN ('VU', 'EN', 'CR')`;

export async function listSpeciesKeys(database: Queryable, condition: Sql): Promise<Set<number>> {
  const { keys } = await queryRow<{ keys: number[] }>(
    database,
    sql`SELECT coalesce(json_agg(species_key), '[]') AS keys FROM species WHERE ${condition}`,
  );
  return new Set(keys);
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
