import type { OfflineArea } from '~/db/offlineAreas';
import { containsPosition, type LngLat } from '~/lib/mercator';

export function isPositionDownloaded(areas: OfflineArea[], position: LngLat): boolean {
  return areas.some(
    ({ state, bounds }) => state === 'complete' && containsPosition(bounds, position),
  );
}
