import type { Queryable } from '../../db/pool.js';
import { SEASON_MONTHS, type Season } from '../../lib/dates.js';
import { sum } from './diversity.js';
import { forEachRecord, UNIDENTIFIED } from './packedRecords.js';
import type { Selection } from './selection.js';
import type { SpeciesTotal } from './species.js';

export interface SpeciesMonths extends SpeciesTotal {
  /** Bit n is set if the species has a record in month n of any year. */
  monthMask: number;
}

/** The bits of a `monthMask` that belong to `season`. */
export function getSeasonMask(season: Season): number {
  return sum(SEASON_MONTHS[season].map((month) => 1 << month));
}

/** `recordCount` and `monthCounts` include the unidentified records, which `species` leaves out. */
export async function countRecords(database: Queryable, selection: Selection) {
  // By month as yyyymm. Months without records are absent.
  const monthCounts = new Map<number, number>();
  const speciesByKey = new Map<number, SpeciesMonths>();
  await forEachRecord(database, selection, (speciesKey, yearMonth) => {
    monthCounts.set(yearMonth, (monthCounts.get(yearMonth) ?? 0) + 1);

    let species = speciesByKey.get(speciesKey);
    if (!species) {
      species = { speciesKey, recordCount: 0, monthMask: 0 };
      speciesByKey.set(speciesKey, species);
    }
    species.recordCount += 1;
    species.monthMask |= 1 << (yearMonth % 100);
  });
  speciesByKey.delete(UNIDENTIFIED);
  return {
    recordCount: sum([...monthCounts.values()]),
    monthCounts,
    species: [...speciesByKey.values()],
  };
}
