import clamp from 'lodash/clamp';

/** Longitude first, as in GeoJSON. */
export type LngLat = [lng: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

export interface MapCamera {
  center: LngLat;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

/** Mapbox draws the world 512 points wide at zoom 0. */
const TILE_SIZE = 512;
const MAX_LATITUDE = 85;

/** Projects to Web Mercator, with both axes from 0 to 1 and y growing southwards. */
export function projectToUnitSquare([lng, lat]: LngLat): ScreenPoint {
  const radians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: (lng + 180) / 360, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function unprojectFromUnitSquare({ x, y }: ScreenPoint): LngLat {
  return [x * 360 - 180, (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI];
}

export function projectToScreen(position: LngLat, camera: MapCamera, size: Size): ScreenPoint {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const point = projectToUnitSquare(position);
  const center = projectToUnitSquare(camera.center);
  return {
    x: (point.x - center.x) * worldSize + size.width / 2,
    y: (point.y - center.y) * worldSize + size.height / 2,
  };
}

export function unprojectFromScreen(point: ScreenPoint, camera: MapCamera, size: Size): LngLat {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const center = projectToUnitSquare(camera.center);
  return unprojectFromUnitSquare({
    x: center.x + (point.x - size.width / 2) / worldSize,
    y: center.y + (point.y - size.height / 2) / worldSize,
  });
}

export function getVisibleBounds(camera: MapCamera, size: Size): Bounds {
  const [west, north] = unprojectFromScreen({ x: 0, y: 0 }, camera, size);
  const [east, south] = unprojectFromScreen({ x: size.width, y: size.height }, camera, size);
  return [Math.max(west, -180), south, Math.min(east, 180), north];
}

/** Returns the closest camera, up to `maxZoom`, that shows `bounds` with `padding` points around. */
export function fitCamera(
  [west, south, east, north]: Bounds,
  size: Size,
  { padding, maxZoom }: { padding: number; maxZoom: number },
): MapCamera {
  const topLeft = projectToUnitSquare([west, north]);
  const bottomRight = projectToUnitSquare([east, south]);
  const worldSize = Math.min(
    Math.max(size.width - 2 * padding, 1) / (bottomRight.x - topLeft.x),
    Math.max(size.height - 2 * padding, 1) / (bottomRight.y - topLeft.y),
  );
  return {
    center: unprojectFromUnitSquare({
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
    }),
    zoom: Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE)),
  };
}

export function containsPosition([west, south, east, north]: Bounds, [lng, lat]: LngLat): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] && first[2] >= second[0] && first[1] <= second[3] && first[3] >= second[1]
  );
}

/** Narrows a GeoJSON position, which may carry an altitude. */
export function toLngLat(position: readonly number[]): LngLat {
  const [lng, lat] = position;
  if (lng === undefined || lat === undefined) {
    throw new Error(`position must have at least 2 elements, received ${position.length}`);
  }
  return [lng, lat];
}
