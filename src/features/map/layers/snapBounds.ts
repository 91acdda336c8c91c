import type { Bounds } from '~/lib/mercator';

/** Widens `bounds` to a grid, so that a small pan repeats the previous request. */
export function snapBounds([west, south, east, north]: Bounds, gridDegrees: number): Bounds {
  const snapDown = (value: number) => Math.floor(value / gridDegrees) * gridDegrees;
  const snapUp = (value: number) => Math.ceil(value / gridDegrees) * gridDegrees;
  return [
    Math.max(-180, snapDown(west)),
    Math.max(-90, snapDown(south)),
    Math.min(180, snapUp(east)),
    Math.min(90, snapUp(north)),
  ];
}

/** Returns a power of two that spans 45 to 90 points on screen; it prints exactly in a URL. */
export function getGridDegrees(zoom: number): number {
  return 2 ** (5 - Math.floor(zoom));
}
