import { apiLimits } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import type { TaxonGroup } from '~/lib/taxonGroups';

export const PERIOD_PRESETS = ['last12Months', 'lastYear', 'last5Years', 'allTime'] as const;

export type AreaChoice = Pick<Schemas['InsightsInput'], 'areaId' | 'areaGeo' | 'projectId'>;

/** Days as YYYY-MM-DD, both included. */
export interface DayRange {
  from: string;
  to: string;
}

export type PeriodChoice = (typeof PERIOD_PRESETS)[number] | DayRange;

/** It keys the saved figures. A preset stays a name, so they are still found on a later day. */
export interface InsightsSelection {
  area: AreaChoice;
  period: PeriodChoice;
  taxon?: TaxonGroup;
}

function getTrailingYears(today: string, yearCount: number): DayRange {
  const start = new Date(today);
  start.setUTCDate(start.getUTCDate() + 1);
  start.setUTCFullYear(start.getUTCFullYear() - yearCount);
  return { from: start.toISOString().slice(0, 10), to: today };
}

/** `today` is the day in India. */
export function resolvePeriod(period: PeriodChoice, today: string): DayRange {
  const lastYear = Number(today.slice(0, 4)) - 1;
  switch (period) {
    case 'last12Months':
      return getTrailingYears(today, 1);
    case 'last5Years':
      return getTrailingYears(today, 5);
    case 'lastYear':
      return { from: `${lastYear}-01-01`, to: `${lastYear}-12-31` };
    case 'allTime':
      return { from: apiLimits.earliestObservationDay, to: today };
    default:
      return period;
  }
}

export function toInsightsInput(
  { area, period, taxon }: InsightsSelection,
  today: string,
): Schemas['InsightsInput'] {
  return { ...area, ...resolvePeriod(period, today), taxon };
}
