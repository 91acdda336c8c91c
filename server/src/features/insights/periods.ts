import { DAY_MS, getSeason, type Season } from '../../lib/dates.js';

/** Days as YYYY-MM-DD, both included. */
export interface Period {
  from: string;
  to: string;
}

const MIN_COMPARED_YEAR_COUNT = 5;

const formatDay = (timeMs: number) => new Date(timeMs).toISOString().slice(0, 10);
const addDays = (day: string, dayCount: number) => formatDay(Date.parse(day) + dayCount * DAY_MS);
const getMonthIndex = (day: string) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
const getMonthStart = (monthIndex: number) =>
  formatDay(Date.UTC(Math.floor(monthIndex / 12), monthIndex % 12));

/** Converts YYYY-MM to yyyymm, and YYYY-MM-DD to yyyymmdd. */
export function toDateNumber(date: string): number {
  return Number(date.replaceAll('-', ''));
}

/** Every month that the period touches, as YYYY-MM. */
export function listMonths({ from, to }: Period): string[] {
  const firstIndex = getMonthIndex(from);
  return Array.from({ length: getMonthIndex(to) - firstIndex + 1 }, (_, offset) =>
    getMonthStart(firstIndex + offset).slice(0, 7),
  );
}

/** The period of equal length that ends the day before: in months if whole, otherwise in days. */
export function getPreviousPeriod(period: Period): Period {
  const { from, to } = period;
  const isWholeMonths = from.endsWith('-01') && addDays(to, 1).endsWith('-01');
  const dayCount = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  return {
    from: isWholeMonths
      ? getMonthStart(getMonthIndex(from) - listMonths(period).length)
      : addDays(from, -dayCount),
    to: addDays(from, -1),
  };
}

/** December belongs to the next year's winter. */
export function getSeasonYear(day: string): number {
  return Math.floor((getMonthIndex(day) + 1) / 12);
}

/** Extends the period back to a 1 December, so that it has several years of whole seasons. */
export function getSeasonYearsPeriod({ from, to }: Period): Period {
  const firstYear = Math.min(getSeasonYear(from), getSeasonYear(to) - MIN_COMPARED_YEAR_COUNT + 1);
  return { from: `${firstYear - 1}-12-01`, to };
}

/** The seasons that the period touches, in order. The last is partial if it outlasts the period. */
export function listSeasonYears(period: Period) {
  const seasonYears = new Map<string, { year: number; season: Season; isPartial: boolean }>();
  const dayAfter = addDays(period.to, 1);
  for (const month of listMonths(period)) {
    const year = getSeasonYear(month);
    const season = getSeason(month);
    const isPartial = year === getSeasonYear(dayAfter) && season === getSeason(dayAfter);
    seasonYears.set(`${year} ${season}`, { year, season, isPartial });
  }
  return [...seasonYears.values()];
}
