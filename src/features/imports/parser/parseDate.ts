import { getIndiaDay, INDIA_UTC_OFFSET_MINUTES } from '~/lib/dates';

import { normalizeValue } from './cells';
import { parseTime, type TimeOfDay } from './parseTime';
import type { DateOrder } from './types';

export interface ParsedDate {
  /** YYYY-MM-DD in India. */
  day: string;
  /** Epoch milliseconds, or null when the time of day is unknown. */
  instant: number | null;
}

export type DateResult = ParsedDate | 'date_unreadable' | 'date_not_one_day';

export interface DateOptions {
  dateOrder: DateOrder;
  /** YYYY-MM-DD in India. It decides the century of a two-digit year. */
  today: string;
}

interface DateParts {
  year: string;
  month: string;
  day: string;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_SUFFIX = '(?:(?:t|,? (?:at )?)(.+))?$';
const YEAR_FIRST = new RegExp(`^(\\d{4})[-/. ](\\d{1,2}|[a-z]+)[-/. ](\\d{1,2})${TIME_SUFFIX}`);
const COMPACT = new RegExp(`^((?:18|19|20)\\d{2})(\\d{2})(\\d{2})${TIME_SUFFIX}`);
const YEAR_LAST = new RegExp(
  `^(\\d{1,2}) ?[-/. ] ?(\\d{1,2}) ?[-/. ] ?(\\d{4}|\\d{2})${TIME_SUFFIX}`,
);
const NAMED_MONTH_SECOND = new RegExp(
  `^(\\d{1,2})(?:st|nd|rd|th)?(?: of)?[-/. ]*([a-z]+)[-/.,' ]*(\\d{4}|\\d{2})${TIME_SUFFIX}`,
);
const NAMED_MONTH_FIRST = new RegExp(
  `^([a-z]+)[-/. ]*(\\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\\d{4}|\\d{2})${TIME_SUFFIX}`,
);

const ISO_INTERVAL = /^(\d{4}(?:-\d{2}){0,2}(?:t[^/]+)?)\/([\d-]+(?:t.+)?|\d{2}:.+)$/;
const YEAR_OR_MONTH =
  /^(\d{4}([-/.]\d{1,2})?|(\d{1,2}|\d{4})[-/.](18|19|20)\d{2}|[a-z]{3,9}[-/., ]+\d{2,4})$/;

/** Returns 1 to 12 for a number or an English name or abbreviation, and otherwise another value. */
function parseMonth(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  return text.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

function formatDay(year: number, month: number, day: number): string {
  const pad = (value: number, length: number) => String(value).padStart(length, '0');
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
}

/** Returns null for a day that the calendar lacks. */
function resolveDay(parts: DateParts, today: string): string | null {
  const month = parseMonth(parts.month);
  const day = Number(parts.day);
  let year = Number(parts.year);
  if (parts.year.length === 2) {
    year += Number(today.slice(0, 2)) * 100;
    if (formatDay(year, month, day) > today) year -= 100;
  }
  const lastDayOfMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const isValid = month >= 1 && month <= 12 && day >= 1 && day <= lastDayOfMonth;
  return isValid ? formatDay(year, month, day) : null;
}

function splitDate(text: string, dateOrder: DateOrder): (DateParts & { time?: string }) | null {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) {
    const [, year = '', month = '', day = '', time] = yearFirst;
    return { year, month, day, time };
  }
  const numeric = YEAR_LAST.exec(text);
  const namedMonthFirst = NAMED_MONTH_FIRST.exec(text);
  const match = numeric ?? namedMonthFirst ?? NAMED_MONTH_SECOND.exec(text);
  if (!match) return null;
  const [, first = '', second = '', year = '', time] = match;
  const isMonthFirst = numeric ? dateOrder === 'monthFirst' : namedMonthFirst !== null;
  return isMonthFirst
    ? { year, month: first, day: second, time }
    : { year, month: second, day: first, time };
}

function combineDayAndTime(day: string, { secondOfDay, offsetMinutes }: TimeOfDay): ParsedDate {
  // Spreadsheets append local midnight to a plain date.
  if (secondOfDay === 0 && offsetMinutes === null) return { day, instant: null };
  const offsetSeconds = (offsetMinutes ?? INDIA_UTC_OFFSET_MINUTES) * 60;
  const instant = Date.parse(`${day}T00:00:00Z`) + (secondOfDay - offsetSeconds) * 1000;
  return { day: getIndiaDay(instant), instant };
}

function parseSingleDate(text: string, { dateOrder, today }: DateOptions): DateResult {
  const parts = splitDate(text, dateOrder);
  if (!parts) return YEAR_OR_MONTH.test(text) ? 'date_not_one_day' : 'date_unreadable';
  const day = resolveDay(parts, today);
  if (!day) return 'date_unreadable';
  if (!parts.time) return { day, instant: null };
  const time = parseTime(parts.time);
  return time ? combineDayAndTime(day, time) : 'date_unreadable';
}

/** Parses a cell that names one day, with or without a time. An ISO interval must lie in one day. */
export function parseDate(cell: string, options: DateOptions): DateResult {
  const text = normalizeValue(cell).replace(WEEKDAY, '');
  const [, startText, endText] = ISO_INTERVAL.exec(text) ?? [];
  if (!startText || !endText) return parseSingleDate(text, options);

  const start = parseSingleDate(startText, options);
  const isEndTimeOnly = /^\d{2}:/.test(endText);
  const end = isEndTimeOnly ? start : parseSingleDate(endText, options);
  const isOneDay = typeof start !== 'string' && typeof end !== 'string' && start.day === end.day;
  return isOneDay ? start : 'date_not_one_day';
}

/** Parses separate year, month and day cells. */
export function parseDateParts(cells: string[], { today }: DateOptions): DateResult {
  // A numeric column with gaps is often written with a decimal part.
  const [year, month, day] = cells.map((cell) => normalizeValue(cell).replace(/[.,]0+$/, ''));
  if (!year || !month || !day || /\d ?[-/] ?\d/.test(`${year},${month},${day}`)) {
    return 'date_not_one_day';
  }
  const isNumeric = /^(\d{4}|\d{2})$/.test(year) && /^\d{1,2}$/.test(day);
  const resolvedDay = isNumeric && resolveDay({ year, month, day }, today);
  return resolvedDay ? { day: resolvedDay, instant: null } : 'date_unreadable';
}

/** Adds the time from a separate cell: a time of day, or a timestamp on the same day. */
export function applyTimeCell(date: ParsedDate, cell: string, options: DateOptions): ParsedDate {
  if (date.instant !== null || cell === '') return date;
  const time = parseTime(normalizeValue(cell));
  if (time) return combineDayAndTime(date.day, time);
  const timestamp = parseDate(cell, options);
  return typeof timestamp !== 'string' && timestamp.day === date.day ? timestamp : date;
}

/**
 * Returns null when no cell depends on the order. Month-first needs a date that is valid only that
 * way, and none that is valid only day-first.
 */
export function detectDateOrder(cells: string[]): DateOrder | null {
  const pairs = cells.flatMap((cell) => {
    const match = YEAR_LAST.exec(normalizeValue(cell).replace(WEEKDAY, ''));
    return match ? [{ first: Number(match[1]), second: Number(match[2]) }] : [];
  });
  if (pairs.length === 0) return null;
  const provesDayFirst = pairs.some(({ first, second }) => first > 12 && second <= 12);
  const provesMonthFirst = pairs.some(({ first, second }) => second > 12 && first <= 12);
  return provesMonthFirst && !provesDayFirst ? 'monthFirst' : 'dayFirst';
}
