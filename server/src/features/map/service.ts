import type { Queryable } from '../../db/pool.js';
import type { Dependencies } from '../../dependencies.js';
import type { Viewer } from '../../visibility/viewer.js';
import { listCoarseCells, listPoints } from './coarseQueries.js';
import { listFineCells } from './fineQueries.js';
import {
  createGrid,
  getGridBounds,
  getMeanPosition,
  isFineGrid,
  MIN_SHIFT,
  type CellTotal,
  type Grid,
} from './grid.js';
import type { MapRequest } from './request.js';
import type { MapQuery, ObservationMap } from './schemas.js';

export function getObservationMap(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  viewer: Viewer,
  { bbox, zoom, ...filter }: MapQuery,
): Promise<ObservationMap> {
  const request = { viewer, grid: createGrid(bbox, zoom), filter, now: clock.now() };
  return isFineGrid(request.grid) ? getFineMap(database, request) : getCoarseMap(database, request);
}

async function getCoarseMap(database: Queryable, request: MapRequest): Promise<ObservationMap> {
  const cells = await listCoarseCells(database, request);
  return {
    clusters: cells.filter(isCluster).map((cell) => ({
      canSplit: true,
      isObscured: false,
      ...describeCluster(cell, request.grid),
    })),
    points: await listPoints(database, request, cells.filter(isPoint)),
  };
}

async function getFineMap(database: Queryable, request: MapRequest): Promise<ObservationMap> {
  const cells = await listFineCells(database, request);
  return {
    clusters: cells.filter(isCluster).map((cell) => ({
      canSplit: !cell.isSinglePosition && request.grid.shift > MIN_SHIFT,
      isObscured: cell.isObscured,
      ...describeCluster(cell, request.grid),
    })),
    points: cells.filter(isPoint).map((cell) => ({
      id: cell.id,
      group: cell.group,
      isObscured: cell.isObscured,
      ...getMeanPosition(cell),
    })),
  };
}

function isPoint(cell: CellTotal): boolean {
  return cell.count === 1;
}

function isCluster(cell: CellTotal): boolean {
  return cell.count > 1;
}

// Spread this last: V8 builds an object that starts with a spread several times more slowly.
function describeCluster(cell: CellTotal, { shift }: Grid) {
  const { x, y, count } = cell;
  const bbox = getGridBounds({ shift, minX: x, minY: y, maxX: x, maxY: y });
  return { count, bbox, ...getMeanPosition(cell) };
}
