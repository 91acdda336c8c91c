export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const SEASONS = ['winter', 'summer', 'monsoon', 'post_monsoon'] as const;
export type Season = (typeof SEASONS)[number];

/** Month numbers start at 1. */
export const SEASON_MONTHS: Record<Season, number[]> = {
  winter: [12, 1, 2],
  summer: [3, 4, 5],
  monsoon: [6, 7, 8, 9],
  post_monsoon: [10, 11],
};

// India has no daylight saving time. The observations trigger applies the same fixed offset.
const INDIA_OFFSET_MS = 330 * MINUTE_MS;

/** Returns the day in India as YYYY-MM-DD. */
export function getIndiaDay(instant: Date): string {
  return new Date(instant.getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the ISO 8601 timestamp with India's offset, to the second. */
export function formatIndiaTimestamp(instant: Date): string {
  return `${new Date(instant.getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 19)}+05:30`;
}

/** Returns the ISO 8601 timestamp at which `day` (YYYY-MM-DD) starts in India. */
export function getIndiaDayStart(day: string): string {
  return `${day}T00:00:00+05:30`;
}

/** Returns the last millisecond of the day in India that holds `instant`. */
export function getIndiaDayEnd(instant: Date): Date {
  return new Date(Date.parse(getIndiaDayStart(getIndiaDay(instant))) + DAY_MS - 1);
}

/** `day` is YYYY-MM-DD. */
export function getSeason(day: string): Season {
  const month = Number(day.slice(5, 7));
  const season = SEASONS.find((candidate) => SEASON_MONTHS[candidate].includes(month));
  if (!season) throw new RangeError(`day must be YYYY-MM-DD, received ${day}`);
  return season;
}
