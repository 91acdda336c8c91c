import memoize from 'lodash/memoize';

import { getLocale } from './languages';

/** A moment in time: a Date, epoch milliseconds or an ISO 8601 timestamp with an offset. */
export type Instant = Date | number | string;

export const SEASONS = ['winter', 'summer', 'monsoon', 'post_monsoon'] as const;

export type Season = (typeof SEASONS)[number];

/** Month numbers from December, which keeps winter in one band of a chart. */
export const MONTHS_IN_SEASON_ORDER = [12, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

/** India Standard Time is UTC+05:30 all year. */
export const INDIA_UTC_OFFSET_MINUTES = 330;

/** Returns a Date whose UTC fields read as the wall clock in India at `instant`. */
function shiftToIndia(instant: Instant): Date {
  return new Date(new Date(instant).getTime() + INDIA_UTC_OFFSET_MINUTES * 60_000);
}

/** Returns the day in India as YYYY-MM-DD, whatever the phone's time zone. */
export function getIndiaDay(instant: Instant): string {
  return shiftToIndia(instant).toISOString().slice(0, 10);
}

/** Returns the time in India as HH:mm. */
export function getIndiaTime(instant: Instant): string {
  return shiftToIndia(instant).toISOString().slice(11, 16);
}

/**
 * Returns the instant of `day` (YYYY-MM-DD) at `time` (HH:mm) in India. The default is noon, which
 * is the same day under the offsets that India used before 1945 too.
 */
export function toIndiaInstant(day: string, time = '12:00'): Date {
  return new Date(`${day}T${time}:00+05:30`);
}

/** `month` is 1 for January. */
export function getSeasonOfMonth(month: number): Season {
  if (month >= 3 && month <= 5) return 'summer';
  if (month >= 6 && month <= 9) return 'monsoon';
  if (month >= 10 && month <= 11) return 'post_monsoon';
  return 'winter';
}

/** Accepts an instant or a day (YYYY-MM-DD). */
export function getSeason(instant: Instant): Season {
  return getSeasonOfMonth(shiftToIndia(instant).getUTCMonth() + 1);
}

const DATE_STYLES = {
  day: { day: 'numeric', month: 'short', year: 'numeric' },
  longDay: { day: 'numeric', month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  dayAndTime: {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
  month: { month: 'short' },
  longMonth: { month: 'long' },
  narrowMonth: { month: 'narrow' },
  monthAndYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const getDateFormat = memoize(
  (language: string, style: DateStyle) =>
    new Intl.DateTimeFormat(getLocale(language), { ...DATE_STYLES[style], timeZone: 'UTC' }),
  (language, style) => `${language} ${style}`,
);

/** Formats an instant, a day (YYYY-MM-DD) or a month (YYYY-MM) as it reads in India. */
export function formatDate(instant: Instant, language: string, style: DateStyle = 'day'): string {
  return getDateFormat(language, style).format(shiftToIndia(instant));
}

/** `month` is 1 for January. */
export function formatMonthName(
  month: number,
  language: string,
  style: 'month' | 'longMonth' | 'narrowMonth' = 'month',
): string {
  return formatDate(Date.UTC(2000, month - 1), language, style);
}
