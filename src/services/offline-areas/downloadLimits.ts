import sumBy from 'lodash/sumBy';

import type { OfflineArea } from '~/db/offlineAreas';
import { projectToUnitSquare, type Bounds } from '~/lib/mercator';

export const OFFLINE_MAX_ZOOM = 14;
export const MAX_TOTAL_BYTES = 500_000_000;
/** Mapbox's limit for all areas of an app together. */
const MAX_PACK_COUNT = 750;

/** Mapbox stores zooms 0-5, 6-10 and 11-14 as one pack per tile of the batch's first zoom. */
const PACK_ZOOMS = [0, 6, 11];
const DETAIL_PACK_ZOOM = 11;
/** An assumption that holds only until the first download completes on this phone. */
const DEFAULT_BYTES_PER_DETAIL_PACK = 1_500_000;

export interface DownloadEstimate {
  sizeBytes: number;
  /** `tooLarge` would not fit on an empty phone; `noRoom` would after deleting other areas. */
  status: 'fits' | 'tooLarge' | 'noRoom';
}

function countTiles([west, south, east, north]: Bounds, zoom: number): number {
  const topLeft = projectToUnitSquare([west, north]);
  const bottomRight = projectToUnitSquare([east, south]);
  const countSpan = (from: number, to: number) =>
    Math.floor(to * 2 ** zoom) - Math.floor(from * 2 ** zoom) + 1;
  return countSpan(topLeft.x, bottomRight.x) * countSpan(topLeft.y, bottomRight.y);
}

/** Areas that overlap share packs, so a sum of these counts is an upper bound. */
function countPacks(bounds: Bounds): number {
  return sumBy(PACK_ZOOMS, (zoom) => countTiles(bounds, zoom));
}

function getBytesPerDetailPack(areas: OfflineArea[]): number {
  const completeAreas = areas.filter(({ state }) => state === 'complete');
  if (completeAreas.length === 0) return DEFAULT_BYTES_PER_DETAIL_PACK;
  return (
    getTotalBytes(completeAreas) /
    sumBy(completeAreas, ({ bounds }) => countTiles(bounds, DETAIL_PACK_ZOOM))
  );
}

export function getTotalBytes(areas: OfflineArea[]): number {
  return sumBy(areas, ({ sizeBytes }) => sizeBytes);
}

/** Mapbox offers no estimate, so this one scales the areas that this phone has downloaded. */
export function estimateDownload(bounds: Bounds, areas: OfflineArea[]): DownloadEstimate {
  const bytesPerPack = getBytesPerDetailPack(areas);
  const estimateBytes = (box: Bounds) =>
    Math.round(countTiles(box, DETAIL_PACK_ZOOM) * bytesPerPack);
  const sizeBytes = estimateBytes(bounds);
  const packCount = countPacks(bounds);
  if (sizeBytes > MAX_TOTAL_BYTES || packCount > MAX_PACK_COUNT)
    return { sizeBytes, status: 'tooLarge' };

  // An unfinished area keeps its whole estimate reserved.
  const reservedBytes = sumBy(areas, (area) =>
    area.state === 'complete'
      ? area.sizeBytes
      : Math.max(area.sizeBytes, estimateBytes(area.bounds)),
  );
  const reservedPackCount = sumBy(areas, (area) => countPacks(area.bounds));
  const hasCapacity =
    reservedBytes + sizeBytes <= MAX_TOTAL_BYTES && reservedPackCount + packCount <= MAX_PACK_COUNT;
  return { sizeBytes, status: hasCapacity ? 'fits' : 'noRoom' };
}
