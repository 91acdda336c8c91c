import type { MapLayer } from './types';

type GeometryFilter = ['match', ['geometry-type'], string[], boolean, boolean];

/** Without these filters a circle layer draws every vertex and a fill layer closes every line. */
export const GEOMETRY_FILTERS: Record<MapLayer['type'], GeometryFilter> = {
  fill: ['match', ['geometry-type'], ['Polygon', 'MultiPolygon'], true, false],
  line: ['match', ['geometry-type'], ['Point', 'MultiPoint'], false, true],
  circle: ['match', ['geometry-type'], ['Point', 'MultiPoint'], true, false],
};
