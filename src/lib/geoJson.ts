import { bbox } from '@turf/bbox';
import type {
  Feature,
  FeatureCollection,
  GeoJsonProperties,
  Geometry,
  Point,
  Polygon,
} from 'geojson';

import type { Bounds, LngLat } from './mercator';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** The public position of an obscured record is the centre of a cell of this size. */
const OBSCURED_CELL_DEGREES = 0.1;

export const NO_FEATURES: FeatureCollection = { type: 'FeatureCollection', features: [] };

export function toFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function toCollection(features: Feature[]): FeatureCollection {
  return features.length > 0 ? { type: 'FeatureCollection', features } : NO_FEATURES;
}

export function toPoint({ lat, lng }: Coordinates): Point {
  return { type: 'Point', coordinates: [lng, lat] };
}

export function toRectangle([west, south, east, north]: Bounds): Polygon {
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [corners] };
}

export function getBoundsAround({ lat, lng }: Coordinates, radiusDegrees: number): Bounds {
  return [lng - radiusDegrees, lat - radiusDegrees, lng + radiusDegrees, lat + radiusDegrees];
}

export function getBoundsCenter([west, south, east, north]: Bounds): LngLat {
  return [(west + east) / 2, (south + north) / 2];
}

export function getObscuredCell(publicPosition: Coordinates): Polygon {
  return toRectangle(getBoundsAround(publicPosition, OBSCURED_CELL_DEGREES / 2));
}

/** Narrows a `bbox` array of the API. */
export function toBounds(values: readonly number[]): Bounds {
  const [west, south, east, north] = values;
  if (west === undefined || south === undefined || east === undefined || north === undefined) {
    throw new Error(`bbox must have 4 elements, received ${values.length}`);
  }
  return [west, south, east, north];
}

export function getGeometryBounds(geometry: Geometry): Bounds {
  const values = bbox(geometry);
  // With altitudes the order is west, south, lowest, east, north, highest.
  return values.length === 6 ? [values[0], values[1], values[3], values[4]] : values;
}
