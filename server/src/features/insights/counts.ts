import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import { getSeason } from '../../lib/dates.js';
import { speciesColumns } from '../species/queries.js';
import type { Species } from '../species/schemas.js';
import { sum } from './diversity.js';
import { listMonths } from './periods.js';
import type { SpeciesCount } from './schemas.js';
import { selectRecords, type Selection } from './selection.js';

export interface SpeciesTotal {
  speciesKey: number;
  recordCount: number;
}

export const isThreatened = sql`species.status IN ('VU', 'EN', 'CR')`;

const MONTH_SEASONS = listMonths({ from: '2000-01-01', to: '2000-12-31' }).map(getSeason);

/** The season of `observed_month`. */
export const observedSeason = sql`(${MONTH_SEASONS}::text[])[observed_month % 100]`;

/** `recordCount` includes the unidentified records, which `species` leaves out. */
export async function countBySpecies(database: Queryable, selection: Selection) {
  const rows = await queryRows<{ speciesKey: number | null; recordCount: number }>(
    database,
    sql`SELECT species_key AS "speciesKey", count(*) AS "recordCount"
        FROM (${selectRecords(selection, sql`o.species_key`)}) AS records GROUP BY species_key`,
  );
  return {
    recordCount: sum(rows.map((row) => row.recordCount)),
    species: rows.filter((row): row is SpeciesTotal => row.speciesKey !== null),
  };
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
