import { isPositionDownloaded } from '~/features/offline-areas/isPositionDownloaded';
import { useOfflineAreas } from '~/features/offline-areas/useOfflineAreas';
import { useAdapters } from '~/hooks/useAdapters';
import type { LngLat } from '~/lib/mercator';
import { useIsOnline } from '~/services/useIsOnline';
import { useTheme } from '~/theme/ThemeProvider';

/** Returns the hosted style wherever its tiles are available, and null for the bundled map. */
export function useStyleUrl(center: LngLat | null): string | null {
  const { styleUrls } = useAdapters().map;
  const { scheme } = useTheme();
  const isOnline = useIsOnline();
  const { data: areas = [] } = useOfflineAreas();
  const isDownloaded = center !== null && isPositionDownloaded(areas, center);
  return styleUrls && (isOnline || isDownloaded) ? styleUrls[scheme] : null;
}
