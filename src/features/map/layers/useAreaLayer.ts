import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '~/api/schemas';
import { listOfflineOutlines } from '~/db/offlineAreaData';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';
import { useIsOnline } from '~/services/useIsOnline';
import { useServices } from '~/services/useServices';

import type { MapExtent } from '../useMapViewport';
import { getGridDegrees, snapBounds } from './snapBounds';
import { VIEWPORT_QUERY_OPTIONS } from './viewportQueryOptions';

/** The server's outlines change only at these zooms. */
const DETAIL_ZOOMS = [10, 8, 6];
const COUNTRY_GRID_DEGREES = 64;
const NO_AREAS: Schemas['Area'][] = [];

/** The outlines of one kind in view: from the server, or from the offline areas without it. */
export function useAreaLayer(kind: Schemas['AreaKind'], extent: MapExtent, isEnabled: boolean) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const zoom = DETAIL_ZOOMS.find((detailZoom) => extent.camera.zoom >= detailZoom) ?? 0;
  const bounds = snapBounds(
    extent.bounds,
    zoom === 0 ? COUNTRY_GRID_DEGREES : 4 * getGridDegrees(zoom),
  );

  const serverQuery = useQuery({
    ...VIEWPORT_QUERY_OPTIONS,
    queryKey: ['map', 'areas', kind, zoom, bounds],
    queryFn: ({ signal }) =>
      api.request(
        (client) =>
          client.GET('/areas', { params: { query: { kind, zoom, bbox: bounds.join() } } }),
        { signal },
      ),
    enabled: isEnabled && isOnline,
    staleTime: Infinity,
  });
  const usesStoredData = !isOnline || (serverQuery.isError && !serverQuery.data);
  const storedQuery = useDatabaseQuery({
    queryKey: ['offline-outlines', kind, bounds],
    tables: ['offline_areas'],
    queryFn: (db) => listOfflineOutlines(db, kind, bounds),
    enabled: isEnabled && usesStoredData,
    keepsPreviousData: true,
  });

  const areas = usesStoredData ? storedQuery.data : serverQuery.data?.items;
  return {
    areas: (isEnabled && areas) || NO_AREAS,
    hasFailed: isEnabled && isOnline && serverQuery.isError,
  };
}
