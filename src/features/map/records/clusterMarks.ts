import { getBoundsAround, type Coordinates } from '~/lib/geoJson';
import { fitCamera, projectToScreen, type Bounds, type MapCamera, type Size } from '~/lib/mercator';
import type { TaxonGroup } from '~/lib/taxonGroups';

/** One record, or several that are drawn as one circle. */
export interface RecordMark extends Coordinates {
  count: number;
  /** Holds every record of the mark. */
  bounds: Bounds;
  /** False when zooming in cannot separate the records. */
  canSplit: boolean;
  /** All of its records are rounded to this position. */
  isObscured: boolean;
  /** Set when `count` is 1. */
  record?: { id: string; group: TaxonGroup | null };
}

/** A touch target's width, so that every mark can be pressed. */
const MIN_SPACING = 44;
/** The server stores positions in millionths of a degree. */
const POSITION_TOLERANCE_DEGREES = 1e-6;
const MAX_SPLIT_ZOOM = 16;
const POINT_RADIUS = 7;
/** By the number of digits of the count, which the circle has to hold. */
const CLUSTER_RADII = [12, 14, 17, 21, 24, 29];
const MAX_CLUSTER_RADIUS = 33;

export function getMarkRadius(count: number): number {
  return count === 1
    ? POINT_RADIUS
    : (CLUSTER_RADII[String(count).length - 1] ?? MAX_CLUSTER_RADIUS);
}

export function toRecordMark(
  point: Coordinates & { id: string; group: TaxonGroup | null; isObscured: boolean },
): RecordMark {
  const { id, group, lat, lng, isObscured } = point;
  const bounds = getBoundsAround(point, POSITION_TOLERANCE_DEGREES);
  return { lat, lng, count: 1, bounds, canSplit: false, isObscured, record: { id, group } };
}

/** The result stays at the position of `first`, so it cannot drift onto another mark. */
function mergeMarks(first: RecordMark, second: RecordMark): RecordMark {
  const isSamePosition = first.lat === second.lat && first.lng === second.lng;
  return {
    lat: first.lat,
    lng: first.lng,
    count: first.count + second.count,
    bounds: [
      Math.min(first.bounds[0], second.bounds[0]),
      Math.min(first.bounds[1], second.bounds[1]),
      Math.max(first.bounds[2], second.bounds[2]),
      Math.max(first.bounds[3], second.bounds[3]),
    ],
    canSplit: first.canSplit || second.canSplit || !isSamePosition,
    isObscured: first.isObscured && second.isObscured && isSamePosition,
  };
}

/** Merges each mark into a larger one that it would touch at `zoom`. */
export function clusterMarks(marks: RecordMark[], zoom: number): RecordMark[] {
  const camera: MapCamera = { center: [0, 0], zoom };
  const clusters: { x: number; y: number; mark: RecordMark }[] = [];

  for (const mark of [...marks].sort((first, second) => second.count - first.count)) {
    const { x, y } = projectToScreen([mark.lng, mark.lat], camera, { width: 0, height: 0 });
    const radius = getMarkRadius(mark.count);
    const neighbour = clusters.find(
      (cluster) =>
        Math.hypot(cluster.x - x, cluster.y - y) <
        Math.max(MIN_SPACING, radius + getMarkRadius(cluster.mark.count) + 8),
    );
    if (neighbour) neighbour.mark = mergeMarks(neighbour.mark, mark);
    else clusters.push({ x, y, mark });
  }
  return clusters.map(({ mark }) => mark);
}

/** Returns a closer camera that separates the records of `mark`, or null when none would. */
export function getSplittingCamera(mark: RecordMark, zoom: number, size: Size): MapCamera | null {
  if (!mark.canSplit || zoom >= MAX_SPLIT_ZOOM) return null;
  const fitted = fitCamera(mark.bounds, size, {
    padding: 2 * MIN_SPACING,
    maxZoom: MAX_SPLIT_ZOOM,
  });
  return { center: fitted.center, zoom: Math.max(fitted.zoom, zoom + 1) };
}
