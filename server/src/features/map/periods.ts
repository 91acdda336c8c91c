import { DAY_MS, SEASON_MONTHS } from '../../lib/dates.js';
import { limits } from '../../limits.js';
import type { ObservationFilter } from '../observations/schemas.js';

interface SplitPeriod {
  /** Months as yyyymm that lie wholly inside the period and its season. */
  wholeMonths: number[];
  /** The days left over at either end. */
  partialMonths: { from: string; to: string }[];
}

/** Splits a filter's period into what the monthly roll-up can answer and what it cannot. */
export function splitPeriod(filter: ObservationFilter, now: Date): SplitPeriod {
  const { from = limits.earliestObservationDay, to = '9999-12-31', season } = filter;
  const period: SplitPeriod = { wholeMonths: [], partialMonths: [] };
  const firstYear = Math.max(parseInt(from), parseInt(limits.earliestObservationDay));
  const lastYear = Math.min(parseInt(to), now.getUTCFullYear() + 1);

  for (let year = firstYear; year <= lastYear; year++) {
    for (let month = 1; month <= 12; month++) {
      if (season && !SEASON_MONTHS[season].includes(month)) continue;
      const firstDay = formatDay(Date.UTC(year, month - 1));
      const lastDay = formatDay(Date.UTC(year, month) - DAY_MS);
      if (from <= firstDay && lastDay <= to) {
        period.wholeMonths.push(year * 100 + month);
      } else if (from <= lastDay && firstDay <= to) {
        period.partialMonths.push({
          from: from > firstDay ? from : firstDay,
          to: to < lastDay ? to : lastDay,
        });
      }
    }
  }
  return period;
}

function formatDay(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}
