import isEqual from 'lodash/isEqual';

import { isInsideIndia } from '~/features/observations/location/coordinates';
import type { Coordinates } from '~/lib/geoJson';

import { normalizeValue } from './cells';

export type Axis = 'lat' | 'lng';

interface Angle {
  degrees: number;
  /** Known when the text has a hemisphere letter. */
  axis: Axis | null;
}

const MAX_PAIR_LENGTH = 100;

const NUMBER = '(\\d+(?:[.,]\\d+)?)';
const HEMISPHERE = /^([nsew]) ?(.*[^a-z])$|^([^a-z].*?) ?([nsew])$/;
const DECIMAL_DEGREES = /^(\d+(?:[.,]\d+)?(?:e[+-]?\d{1,2})?) ?°?$/;
const DEGREES_MINUTES = new RegExp(`^(\\d+)(?: ?° ?| )${NUMBER} ?'?$`);
const DEGREES_MINUTES_SECONDS = new RegExp(
  `^(\\d+)(?: ?[°:] ?| )(\\d{1,2})(?: ?[':] ?| )${NUMBER} ?"?$`,
);

const DECIMAL_COMMA_PAIR = /^-?\d+,\d+ -?\d+,\d+$/;

/** ODK and KoboToolbox append altitude and accuracy. */
const GEOPOINT = /^(-?\d+\.\d+) (-?\d+\.\d+) -?[\d.]+ [\d.]+$/;
const WKT_POINT = /^point ?\( ?(-?[\d.]+) (-?[\d.]+) ?\)$/;

function normalizeSymbols(cell: string): string {
  return normalizeValue(cell)
    .replace(/[º˚]|deg/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"');
}

function parseMagnitude(text: string): number | null {
  const match =
    DECIMAL_DEGREES.exec(text) ?? DEGREES_MINUTES_SECONDS.exec(text) ?? DEGREES_MINUTES.exec(text);
  if (!match) return null;
  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(1)
    .map((part) => Number(part.replace(',', '.')));
  if (minutes >= 60 || seconds > 60) return null;
  // Six decimals, about 0.1 m, are finer than any angle that is written with minutes.
  return match.length > 2 ? Number((degrees + minutes / 60 + seconds / 3600).toFixed(6)) : degrees;
}

function parseAngle(text: string): Angle | null {
  const [, prefix, textAfter, textBefore, suffix] = HEMISPHERE.exec(text) ?? [];
  const hemisphere = prefix ?? suffix;
  const signedText = textAfter ?? textBefore ?? text;
  const magnitude = parseMagnitude(signedText.replace(/^[+-]/, ''));
  if (magnitude === null) return null;

  const hasMinus = signedText.startsWith('-');
  if (!hemisphere) return { degrees: hasMinus ? -magnitude : magnitude, axis: null };
  const isNegative = hemisphere === 's' || hemisphere === 'w';
  if (hasMinus && !isNegative) return null;
  return {
    degrees: isNegative ? -magnitude : magnitude,
    axis: hemisphere === 'n' || hemisphere === 's' ? 'lat' : 'lng',
  };
}

/** Parses decimal, decimal-comma or degrees-minutes-seconds text. The range is not checked. */
export function parseCoordinate(cell: string, axis: Axis): number | null {
  const angle = parseAngle(normalizeSymbols(cell));
  return angle && (angle.axis ?? axis) === axis ? angle.degrees : null;
}

function combineAngles(firstText: string, secondText: string): Coordinates | null {
  const first = parseAngle(firstText.trim());
  const second = first && parseAngle(secondText.trim());
  if (!first || !second || (first.axis === null) !== (second.axis === null)) return null;
  if (first.axis !== null && first.axis === second.axis) return null;
  const [lat, lng] = first.axis === 'lng' ? [second, first] : [first, second];
  return { lat: lat.degrees, lng: lng.degrees };
}

/** Every way to parse `text` as two angles, split at a separator or beside a hemisphere letter. */
function listCandidatePairs(text: string): Coordinates[] {
  return [...text.matchAll(/[,;/ ]|[nsew]/g)].flatMap(({ 0: separator, index }) => {
    const before = text.slice(0, index);
    const after = text.slice(index + 1);
    const pairs = /[nsew]/.test(separator)
      ? [combineAngles(before + separator, after), combineAngles(before, separator + after)]
      : [combineAngles(before, after)];
    return pairs.filter((pair) => pair !== null);
  });
}

/** Parses one cell that holds both coordinates. Ambiguous text gives null. */
export function parseCoordinatePair(cell: string): Coordinates | null {
  const symbols = normalizeSymbols(cell);
  const [, wktLng, wktLat] = WKT_POINT.exec(symbols) ?? [];
  if (wktLng && wktLat) return combineAngles(wktLat, wktLng);

  const text = symbols.replace(/^[([](.*)[)\]]$/, '$1').replace(GEOPOINT, '$1 $2');
  // "12,97" is one number with a decimal comma.
  if (text.length > MAX_PAIR_LENGTH || /^-?\d+,\d+$/.test(text)) return null;
  // A comma or semicolon before a space separates the two, whatever other spaces there are.
  const halves = text.split(DECIMAL_COMMA_PAIR.test(text) ? ' ' : /[,;] /);
  if (halves.length > 2) return null;
  const [first = '', second] = halves;
  const [position, ...others] = second ? [combineAngles(first, second)] : listCandidatePairs(text);
  if (!position || others.some((other) => !isEqual(other, position))) return null;

  // GPS units show "N 28°35.035'", and people copy the minutes alone. Without a degree sign this
  // form is therefore accepted only inside India.
  const isGpsDisplayForm = /^[nsew]/.test(text) && !text.includes('°');
  return isGpsDisplayForm && !isInsideIndia(position) ? null : position;
}
