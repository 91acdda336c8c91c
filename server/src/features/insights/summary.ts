import type { Queryable } from '../../db/pool.js';
import { getSeason, SEASONS } from '../../lib/dates.js';
import { countRecords, getSeasonMask, type SpeciesMonths } from './counts.js';
import { sum } from './diversity.js';
import { listMonths, toDateNumber, type Period } from './periods.js';
import type { Insights } from './schemas.js';
import type { Selection } from './selection.js';
import { describeSpeciesTotals, isThreatened, listSpeciesKeys } from './species.js';

/** Below this number of records, trends and diversity indices are not shown. */
export const MIN_RECORD_COUNT = 10;

/** Fills the months without records with zeros. The keys of `monthCounts` are yyyymm. */
export function buildTrend(monthCounts: Map<number, number>, period: Period): Insights['trend'] {
  return listMonths(period).map((month) => ({
    month,
    recordCount: monthCounts.get(toDateNumber(month)) ?? 0,
  }));
}

function compareSeasons(
  trend: Insights['trend'],
  species: SpeciesMonths[],
  threatened: SpeciesMonths[],
): Insights['seasons'] {
  return SEASONS.map((season) => {
    const months = trend.filter(({ month }) => getSeason(month) === season);
    const seasonMask = getSeasonMask(season);
    const isInSeason = ({ monthMask }: SpeciesMonths) => (monthMask & seasonMask) !== 0;
    return {
      season,
      recordCount: sum(months.map((month) => month.recordCount)),
      richness: species.filter(isInSeason).length,
      threatenedRichness: threatened.filter(isInSeason).length,
    };
  });
}

export async function computeInsights(
  database: Queryable,
  selection: Selection,
  now: Date,
): Promise<Insights> {
  const { area, from, to, taxon = null } = selection;
  const { recordCount, monthCounts, species } = await countRecords(database, selection);
  const threatenedKeys = await listSpeciesKeys(database, isThreatened);
  const threatened = species.filter(({ speciesKey }) => threatenedKeys.has(speciesKey));
  const trend = buildTrend(monthCounts, selection);
  return {
    area: area.description,
    from,
    to,
    taxon,
    computedAt: now.toISOString(),
    recordCount,
    richness: species.length,
    hasEnoughData: recordCount >= MIN_RECORD_COUNT,
    seasons: compareSeasons(trend, species, threatened),
    trend,
    threatened: await describeSpeciesTotals(database, threatened),
  };
}
