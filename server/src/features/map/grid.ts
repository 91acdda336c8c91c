import { toDegrees, toMicrodegrees, type BoundingBox } from '../../lib/coordinates.js';

/** A rectangle of square cells, each 2^shift microdegrees wide. The ranges are inclusive. */
export interface Grid {
  shift: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The records in one cell of a grid. The sums are of their positions, in microdegrees. */
export interface CellTotal {
  x: number;
  y: number;
  count: number;
  lngSum: number;
  latSum: number;
}

/** The cells of `observations.cell_id`, and of the finest level of `cell_counts`. */
export const BASE_SHIFT = 16;
/** About 2 m. Records this close stay one cluster at any zoom. */
export const MIN_SHIFT = 4;
// Makes a cell 48 to 96 px wide on the screen.
const SHIFT_AT_ZOOM_0 = 25;
// A cell adds one cluster or point, so this bounds a response at 10 KB compressed.
const MAX_CELL_COUNT = 260;

/** Whether the cells are smaller than the roll-up's, so that every record is read individually. */
export function isFineGrid(grid: Grid): boolean {
  return grid.shift < BASE_SHIFT;
}

export function countCells({ minX, minY, maxX, maxY }: Grid): number {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

/** Covers `bbox` with whole cells, so that clusters stay in place while the map is panned. */
export function createGrid(bbox: BoundingBox, zoom: number): Grid {
  let grid = coverBoundingBox(bbox, Math.max(MIN_SHIFT, SHIFT_AT_ZOOM_0 - Math.floor(zoom)));
  while (countCells(grid) > MAX_CELL_COUNT) {
    grid = coverBoundingBox(bbox, grid.shift + 1);
  }
  return grid;
}

/** `>>` rounds down, in JavaScript as in PostgreSQL, so negative coordinates need no special case. */
export function coverBoundingBox([west, south, east, north]: BoundingBox, shift: number): Grid {
  return {
    shift,
    minX: toMicrodegrees(west) >> shift,
    minY: toMicrodegrees(south) >> shift,
    maxX: toMicrodegrees(east) >> shift,
    maxY: toMicrodegrees(north) >> shift,
  };
}

export function getGridBounds({ shift, minX, minY, maxX, maxY }: Grid): BoundingBox {
  return [
    Math.max(-180, toDegrees(minX << shift)),
    Math.max(-90, toDegrees(minY << shift)),
    Math.min(180, toDegrees(((maxX + 1) << shift) - 1)),
    Math.min(90, toDegrees(((maxY + 1) << shift) - 1)),
  ];
}

export function getMeanPosition({ count, lngSum, latSum }: CellTotal) {
  return { lat: toDegrees(Math.round(latSum / count)), lng: toDegrees(Math.round(lngSum / count)) };
}

/** Lists the values of `observations.cell_id` that overlap `bbox`. */
export function listCellIds(bbox: BoundingBox): number[] {
  const { minX, minY, maxX, maxY } = coverBoundingBox(bbox, BASE_SHIFT);
  const cellIds = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) cellIds.push(y * 8192 + x);
  }
  return cellIds;
}
