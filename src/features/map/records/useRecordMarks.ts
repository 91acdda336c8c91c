import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Schemas } from '~/api/schemas';
import { toBounds } from '~/lib/geoJson';
import type { Bounds } from '~/lib/mercator';
import { useIsOnline } from '~/services/useIsOnline';
import { useServices } from '~/services/useServices';

import { toFilterQuery, type MapFilters } from '../filters/mapFilters';
import { getGridDegrees, snapBounds } from '../layers/snapBounds';
import { VIEWPORT_QUERY_OPTIONS } from '../layers/viewportQueryOptions';
import type { MapExtent } from '../useMapViewport';
import { clusterMarks, toRecordMark, type RecordMark } from './clusterMarks';
import { useLocalRecords } from './useLocalRecords';

function listServerMarks({ clusters, points }: Schemas['ObservationMap']): RecordMark[] {
  return [
    ...clusters.map(({ bbox, ...cluster }) => ({ ...cluster, bounds: toBounds(bbox) })),
    ...points.map(toRecordMark),
  ];
}

/** The observations in view as circles that do not touch. Unsent records have marks of their own. */
export function useRecordMarks(extent: MapExtent, filters: MapFilters, isEnabled: boolean) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const zoom = Math.floor(extent.camera.zoom * 2) / 2;
  const [west, south, east, north] = snapBounds(extent.bounds, getGridDegrees(zoom));
  const bounds = useMemo((): Bounds => [west, south, east, north], [west, south, east, north]);
  const query = { bbox: bounds.join(), zoom, ...toFilterQuery(filters) };

  const serverQuery = useQuery({
    ...VIEWPORT_QUERY_OPTIONS,
    queryKey: ['map', 'observations', query],
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/map/observations', { params: { query } }), { signal }),
    enabled: isEnabled && isOnline,
  });
  const isServerAvailable = isOnline && !serverQuery.isError;
  const serverData = isServerAvailable ? serverQuery.data : undefined;
  const local = useLocalRecords(bounds, filters, isServerAvailable);

  const marks = useMemo(() => {
    if (!isEnabled) return { sent: [], unsent: [] };
    const unsentIds = new Set(local.unsent.map(({ id }) => id));
    const sentMarks = serverData
      ? listServerMarks(serverData).filter(({ record }) => !record || !unsentIds.has(record.id))
      : [...local.sent, ...local.downloaded].map(toRecordMark);
    return {
      sent: clusterMarks(sentMarks, zoom),
      unsent: clusterMarks(local.unsent.map(toRecordMark), zoom),
    };
  }, [isEnabled, serverData, local, zoom]);

  return {
    marks,
    isEmpty:
      isEnabled &&
      serverData !== undefined &&
      !serverQuery.isPlaceholderData &&
      marks.sent.length + marks.unsent.length === 0,
    hasFailed: isEnabled && isOnline && serverQuery.isError,
  };
}
