import type { BoundingBox } from '../../lib/coordinates.js';

const MINIMUM_CELL_DEGREES = 0.125;

/**
 * Expands the bounds to a power-of-two grid whose cells are a quarter to a half of their longer
 * side, so that nearby viewports share one cache entry.
 */
export function snapBounds([west, south, east, north]: BoundingBox): BoundingBox {
  const span = Math.max(east - west, north - south);
  const cell = Math.max(MINIMUM_CELL_DEGREES, 2 ** Math.floor(Math.log2(span / 2)));
  const snapRange = (start: number, end: number, limit: number): [number, number] => {
    const first = Math.min(Math.floor(start / cell) * cell, limit - cell);
    // OBIS answers an empty polygon with no results instead of an error.
    const last = Math.max(Math.ceil(end / cell) * cell, first + cell);
    return [Math.max(first, -limit), Math.min(last, limit)];
  };
  const [snappedWest, snappedEast] = snapRange(west, east, 180);
  const [snappedSouth, snappedNorth] = snapRange(south, north, 90);
  return [snappedWest, snappedSouth, snappedEast, snappedNorth];
}
