import { z } from 'zod';

import type { Coordinates } from '~/lib/geoJson';
import { normalizeDigits } from '~/lib/numbers';

export const coordinatesSchema = z.object({ lat: z.number(), lng: z.number() });

export const pinSchema = coordinatesSchema.extend({ accuracyM: z.number() });

export type Pin = z.infer<typeof pinSchema>;

/** The `accuracyM` of a position that GPS did not measure. */
export const UNKNOWN_ACCURACY_M = -1;

const PLAUSIBLE_INDIA_BOUNDS = { west: 68, south: 6, east: 98, north: 38 };

export function createManualPin({ lat, lng }: Coordinates): Pin {
  return { lat, lng, accuracyM: UNKNOWN_ACCURACY_M };
}

export function isMeasuredPin({ accuracyM }: Pin): boolean {
  return accuracyM !== UNKNOWN_ACCURACY_M;
}

/** 0, 0 is what a device or a file reports when it has no position. */
export function isZeroPosition({ lat, lng }: Coordinates): boolean {
  return lat === 0 && lng === 0;
}

export function isInsideIndia({ lat, lng }: Coordinates): boolean {
  const { west, south, east, north } = PLAUSIBLE_INDIA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Returns the position with its axes exchanged if that lies inside India, and otherwise null. */
export function getSwapSuggestion({ lat, lng }: Coordinates): Coordinates | null {
  const swapped = { lat: lng, lng: lat };
  return isInsideIndia(swapped) ? swapped : null;
}

const DECIMAL_DEGREES = /^[+-]?\d+(\.\d*)?$/;

/**
 * Parses typed decimal degrees in any Indian digits, with a decimal point or comma. Returns null
 * for other text and for a magnitude above `maxDegrees`.
 */
export function parseDegrees(text: string, maxDegrees: number): number | null {
  const normalizedText = normalizeDigits(text).replace(',', '.').replace('°', '').trim();
  if (!DECIMAL_DEGREES.test(normalizedText)) return null;
  const degrees = Number(normalizedText);
  return Math.abs(degrees) <= maxDegrees ? degrees : null;
}

/** Five decimals are about one metre. Coordinates keep Latin digits, as GPS units show them. */
export function formatDegrees(degrees: number): string {
  return String(Number(degrees.toFixed(5)));
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`;
}
