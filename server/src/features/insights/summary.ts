import sql, { join, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow } from '../../db/queries.js';
import { getSeason, SEASON_MONTHS, SEASONS, type Season } from '../../lib/dates.js';
import { describeSpeciesTotals, isThreatened, type SpeciesTotal } from './counts.js';
import { sum } from './diversity.js';
import { listMonths, type Period } from './periods.js';
import type { Insights } from './schemas.js';
import { partitionRecords, type Selection } from './selection.js';

/** Below this number of records, trends and diversity indices are not shown. */
export const MIN_RECORD_COUNT = 10;

/** Bit n stands for month n. A mask of a species' months replaces a count(DISTINCT) per season. */
const SEASON_MASKS = SEASONS.map((season) => sum(SEASON_MONTHS[season].map((month) => 1 << month)));

export interface RecordCounts {
  richness: number;
  /** `month` is YYYY-MM. Months and seasons without records are absent. */
  months: { month: string; recordCount: number }[];
  seasons: { season: Season; richness: number; threatenedRichness: number }[];
  threatened: SpeciesTotal[];
}

/** OFFSET 0 has the parts planned apart from the costly geometry test, and so in parallel. */
function selectPartialTotals(parts: Sql[]): Sql {
  const totals = parts.map(
    (records) => sql`
      SELECT species_key, observed_month, count(*) AS record_count,
             bit_or(1 << observed_month % 100) AS month_mask
      FROM (${records}) AS records GROUP BY GROUPING SETS ((species_key), (observed_month))`,
  );
  return sql`(SELECT * FROM (${join(totals, ' UNION ALL ')}) AS parts OFFSET 0)`;
}

/** Reads the records once. Each part is a query for species_key and observed_month. */
export function aggregateRecords(database: Queryable, partGroups: Sql[][]) {
  const partialTotals = partGroups.map(selectPartialTotals);
  return queryRow<RecordCounts>(
    database,
    sql`WITH totals AS (
          SELECT species_key, observed_month, sum(record_count::integer) AS record_count,
                 bit_or(month_mask) AS month_mask
          FROM (${join(partialTotals, ' UNION ALL ')}) AS partial_totals
          GROUP BY species_key, observed_month),
        species_totals AS (
          SELECT species_key, record_count, month_mask,
                 species_key IN (SELECT species_key FROM species WHERE ${isThreatened}) AS is_threatened
          FROM totals WHERE species_key IS NOT NULL)
        SELECT (SELECT count(*) FROM species_totals) AS richness,
          ARRAY(SELECT json_build_object('month', to_char(observed_month, 'FM0000-00'),
                                         'recordCount', record_count)
                FROM totals WHERE observed_month IS NOT NULL) AS months,
          ARRAY(SELECT json_build_object('season', season, 'richness', count(*),
                         'threatenedRichness', count(*) FILTER (WHERE is_threatened))
                FROM unnest(${SEASONS}::text[], ${SEASON_MASKS}::integer[]) AS seasons (season, mask)
                JOIN species_totals ON month_mask & mask <> 0 GROUP BY season) AS seasons,
          ARRAY(SELECT json_build_object('speciesKey', species_key, 'recordCount', record_count)
                FROM species_totals WHERE is_threatened) AS threatened`,
  );
}

/** Fills the months and seasons without records with zeros. */
export function summarizeCounts(counts: RecordCounts, period: Period) {
  const monthCounts = new Map(counts.months.map(({ month, recordCount }) => [month, recordCount]));
  const trend = listMonths(period).map((month) => ({
    month,
    recordCount: monthCounts.get(month) ?? 0,
  }));
  const seasons = SEASONS.map((season) => {
    const months = trend.filter(({ month }) => getSeason(month) === season);
    return {
      season,
      recordCount: sum(months.map((month) => month.recordCount)),
      richness: 0,
      threatenedRichness: 0,
      ...counts.seasons.find((row) => row.season === season),
    };
  });
  const recordCount = sum([...monthCounts.values()]);
  return {
    recordCount,
    richness: counts.richness,
    hasEnoughData: recordCount >= MIN_RECORD_COUNT,
    seasons,
    trend,
  };
}

export async function computeInsights(
  database: Queryable,
  selection: Selection,
  now: Date,
): Promise<Insights> {
  const { area, from, to, taxon = null } = selection;
  const partGroups = partitionRecords(selection, sql`o.species_key, o.observed_month`);
  const counts = await aggregateRecords(database, partGroups);
  return {
    area: area.description,
    from,
    to,
    taxon,
    computedAt: now.toISOString(),
    ...summarizeCounts(counts, selection),
    threatened: await describeSpeciesTotals(database, counts.threatened),
  };
}
