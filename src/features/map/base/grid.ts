import type { FeatureCollection } from 'geojson';
import range from 'lodash/range';

import { toCollection, toFeature } from '~/lib/geoJson';
import type { Bounds } from '~/lib/mercator';

/** From this zoom the bundled map has too few features to show movement or distance. */
export const GRID_MIN_ZOOM = 7;

const KILOMETERS_PER_DEGREE = 111.32;
const MIN_COLUMN_COUNT = 4;

/** Rounds down to 1, 2 or 5 times a power of ten. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

/** Meridians and parallels over `bounds` and one view further on each side, for panning. */
export function buildGrid([west, south, east, north]: Bounds): FeatureCollection {
  const step = roundDownToStep((east - west) / MIN_COLUMN_COUNT);
  const listSteps = (min: number, max: number) =>
    range(Math.floor((2 * min - max) / step), (2 * max - min) / step).map((index) => index * step);
  const longitudes = listSteps(west, east);
  const latitudes = listSteps(south, north);
  const meridians = longitudes.map((lng) => latitudes.map((lat) => [lng, lat]));
  const parallels = latitudes.map((lat) => longitudes.map((lng) => [lng, lat]));
  return toCollection([
    toFeature({ type: 'MultiLineString', coordinates: [...meridians, ...parallels] }),
  ]);
}

/** A round distance of at most a quarter of the width of `bounds`, and its share of that width. */
export function getScale([west, south, east, north]: Bounds) {
  const latitudeRadians = (((south + north) / 2) * Math.PI) / 180;
  const widthKm = (east - west) * KILOMETERS_PER_DEGREE * Math.cos(latitudeRadians);
  const distanceKm = roundDownToStep(widthKm / MIN_COLUMN_COUNT);
  return { distanceKm, widthFraction: distanceKm / widthKm };
}
