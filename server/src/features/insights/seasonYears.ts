import type { Queryable } from '../../db/pool.js';
import { getSeason } from '../../lib/dates.js';
import { forEachRecord, UNIDENTIFIED } from './packedRecords.js';
import {
  getSeasonYear,
  getSeasonYearsPeriod,
  listMonths,
  listSeasonYears,
  toDateNumber,
} from './periods.js';
import type { InsightDetails } from './schemas.js';
import type { Selection } from './selection.js';

/** Starts with the first year that has a record. */
export async function compareSeasonYears(
  database: Queryable,
  selection: Selection,
): Promise<InsightDetails['seasonYears']> {
  const period = getSeasonYearsPeriod(selection);
  const tallies = listSeasonYears(period).map((seasonYear) => ({
    ...seasonYear,
    recordCount: 0,
    speciesKeys: new Set<number>(),
  }));
  const tallyByMonth = new Map(
    listMonths(period).map((month) => [
      toDateNumber(month),
      tallies.find(
        ({ year, season }) => year === getSeasonYear(month) && season === getSeason(month),
      ),
    ]),
  );

  await forEachRecord(database, { ...selection, ...period }, (speciesKey, yearMonth) => {
    const tally = tallyByMonth.get(yearMonth);
    if (!tally) throw new RangeError(`yearMonth ${yearMonth} is outside the selected period`);
    tally.recordCount += 1;
    if (speciesKey !== UNIDENTIFIED) tally.speciesKeys.add(speciesKey);
  });

  const firstYear = tallies.find((tally) => tally.recordCount > 0)?.year ?? Infinity;
  return tallies
    .filter(({ year }) => year >= firstYear)
    .map(({ year, season, isPartial, recordCount, speciesKeys }) => ({
      year,
      season,
      isPartial,
      recordCount,
      richness: speciesKeys.size,
    }));
}
