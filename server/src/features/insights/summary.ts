import type { Queryable } from '../../db/pool.js';
import { getSeason, SEASONS } from '../../lib/dates.js';
import { countRecords, describeSpeciesTotals, type RecordCounts } from './counts.js';
import { sum } from './diversity.js';
import { listMonths, listSeasonsOfMask, type Period } from './periods.js';
import type { Insights } from './schemas.js';
import type { Selection } from './selection.js';

/** Below this number of records, trends and diversity indices are not shown. */
export const MIN_RECORD_COUNT = 10;

/** Richness, the seasonal comparison, threatened species and the monthly trend. */
export async function summarizeCounts(database: Queryable, counts: RecordCounts, period: Period) {
  const trend = listMonths(period).map((month) => ({
    month,
    recordCount: counts.months[month] ?? 0,
  }));
  const recordCount = sum(Object.values(counts.months));
  const speciesSeasons = counts.species.map(({ isThreatened, monthMask }) => ({
    isThreatened,
    seasons: listSeasonsOfMask(monthMask),
  }));

  const seasons = SEASONS.map((season) => {
    const months = trend.filter(({ month }) => getSeason(month) === season);
    const species = speciesSeasons.filter((entry) => entry.seasons.includes(season));
    return {
      season,
      recordCount: sum(months.map((month) => month.recordCount)),
      richness: species.length,
      threatenedRichness: species.filter((entry) => entry.isThreatened).length,
    };
  });

  const threatenedTotals = counts.species.filter((entry) => entry.isThreatened);
  return {
    recordCount,
    richness: counts.species.length,
    hasEnoughData: recordCount >= MIN_RECORD_COUNT,
    seasons,
    threatened: await describeSpeciesTotals(database, threatenedTotals),
    trend,
  };
}

export async function computeInsights(
  database: Queryable,
  selection: Selection,
  now: Date,
): Promise<Insights> {
  const { area, from, to, taxon = null } = selection;
  const figures = await summarizeCounts(
    database,
    await countRecords(database, selection),
    selection,
  );
  return { area: area.description, from, to, taxon, computedAt: now.toISOString(), ...figures };
}
