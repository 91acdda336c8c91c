import type { Dependencies } from '../../dependencies.js';
import { toDegrees } from '../../lib/coordinates.js';
import type { Viewer } from '../../visibility/viewer.js';
import { createGrid, getGridBounds, MIN_SHIFT } from './grid.js';
import { listCellTotals, listPoints, type CellTotal } from './queries.js';
import type { MapCluster, MapQuery, ObservationMap } from './schemas.js';

export async function getObservationMap(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  viewer: Viewer,
  { bbox, zoom, ...filter }: MapQuery,
): Promise<ObservationMap> {
  const request = { viewer, grid: createGrid(bbox, zoom), filter, now: clock.now() };
  const cells = await listCellTotals(database, request);
  const singleRecordCells = cells.filter((cell) => cell.count === 1);
  return {
    clusters: cells
      .filter((cell) => cell.count > 1)
      .map((cell) => toCluster(cell, request.grid.shift)),
    points:
      singleRecordCells.length > 0 ? await listPoints(database, request, singleRecordCells) : [],
  };
}

export function toCluster(cell: CellTotal, shift: number): MapCluster {
  const { x, y, count, isSinglePosition } = cell;
  return {
    lat: toDegrees(Math.round(cell.latSum / count)),
    lng: toDegrees(Math.round(cell.lngSum / count)),
    count,
    bbox: getGridBounds({ shift, minX: x, minY: y, maxX: x, maxY: y }),
    canSplit: !isSinglePosition && shift > MIN_SHIFT,
    isObscured: cell.isObscured,
  };
}
