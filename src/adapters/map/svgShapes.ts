import type { Feature, Geometry, Position } from 'geojson';

import { toLngLat, type LngLat, type ScreenPoint } from '~/lib/mercator';

import type { MapLayer, PaintValue } from './types';

export function getPaintValue<T extends string | number>(
  value: PaintValue<T>,
  feature: Feature,
): T {
  return typeof value === 'object' ? feature.properties?.[value[1]] : value;
}

function listPaths(geometry: Geometry, layerType: MapLayer['type']): Position[][] {
  switch (geometry.type) {
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    case 'LineString':
      return layerType === 'line' ? [geometry.coordinates] : [];
    case 'MultiLineString':
      return layerType === 'line' ? geometry.coordinates : [];
    default:
      return [];
  }
}

/** Returns SVG path data for the parts of `geometry` that a layer of `layerType` draws. */
export function buildPathData(
  geometry: Geometry,
  layerType: MapLayer['type'],
  project: (position: LngLat) => ScreenPoint,
): string {
  return listPaths(geometry, layerType)
    .map((path) => {
      const points = path.map((position) => project(toLngLat(position)));
      return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
    })
    .join('');
}
