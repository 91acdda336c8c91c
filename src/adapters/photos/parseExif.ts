import { getIndiaDay, toIndiaInstant } from '~/lib/dates';

import type { LibraryPhoto } from './types';

type ExifTags = Record<string, unknown>;

const EXIF_DATE_TIME = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})$/;
const UTC_OFFSET = /^[+-]\d{2}:\d{2}$/;
const INDIA_UTC_OFFSET = '+05:30';

/** iOS gives a magnitude and a hemisphere; Android gives a signed value and the hemisphere too. */
function parseCoordinate(value: unknown, hemisphere: unknown, limit: number): number | null {
  if (typeof value !== 'number' || !Number.isFinite(value) || Math.abs(value) > limit) return null;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(value) : value;
}

export function parseExifPosition(tags: ExifTags): LibraryPhoto['position'] {
  const lat = parseCoordinate(tags.GPSLatitude, tags.GPSLatitudeRef, 90);
  const lng = parseCoordinate(tags.GPSLongitude, tags.GPSLongitudeRef, 180);
  if (lat === null || lng === null) return null;
  // Android's photo picker replaces a redacted position with zeros.
  return lat === 0 && lng === 0 ? null : { lat, lng };
}

export function parseExifDate({ DateTimeOriginal, OffsetTimeOriginal }: ExifTags): Date | null {
  const match = EXIF_DATE_TIME.exec(String(DateTimeOriginal));
  if (!match) return null;

  const [, year, month, dayOfMonth, time] = match;
  const day = `${year}-${month}-${dayOfMonth}`;
  const offset = UTC_OFFSET.exec(String(OffsetTimeOriginal))?.[0] ?? INDIA_UTC_OFFSET;
  const date = new Date(`${day}T${time}${offset}`);
  if (Number.isNaN(date.getTime())) return null;
  // Date turns 30 February into a day in March.
  return getIndiaDay(toIndiaInstant(day)) === day ? date : null;
}
