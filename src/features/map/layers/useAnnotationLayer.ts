import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOnline } from '~/services/useIsOnline';
import { useOwnAnnotations } from '~/services/useOwnAnnotations';
import { useServices } from '~/services/useServices';

import type { MapAnnotation } from '../mapItems';
import type { MapExtent } from '../useMapViewport';
import { getGridDegrees, snapBounds } from './snapBounds';
import { VIEWPORT_QUERY_OPTIONS } from './viewportQueryOptions';

const MAX_SHARED_ANNOTATION_COUNT = 200;
/** Below this zoom, other people's annotations are too small to read and overlap the records. */
const SHARED_ANNOTATION_MIN_ZOOM = 6;

/** The user's own annotations, sent or not, and those in view that other people share. */
export function useAnnotationLayer(
  { bounds, camera }: MapExtent,
  isEnabled: boolean,
): MapAnnotation[] {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const { data: ownAnnotations } = useOwnAnnotations();
  const showsShared = isEnabled && isOnline && camera.zoom >= SHARED_ANNOTATION_MIN_ZOOM;
  const query = {
    bbox: snapBounds(bounds, getGridDegrees(camera.zoom)).join(),
    limit: MAX_SHARED_ANNOTATION_COUNT,
  };
  const { data: sharedPage } = useQuery({
    ...VIEWPORT_QUERY_OPTIONS,
    queryKey: ['map', 'annotations', query],
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/annotations', { params: { query } }), { signal }),
    enabled: showsShared,
  });

  return useMemo(() => {
    if (!isEnabled) return [];
    const own = (ownAnnotations ?? []).map(({ id, geometry, category, title, note }) => ({
      id,
      geometry,
      category,
      title,
      note: note ?? null,
      isObscured: false,
    }));
    const shared = showsShared ? (sharedPage?.items.filter(({ isOwner }) => !isOwner) ?? []) : [];
    return [...own, ...shared];
  }, [isEnabled, ownAnnotations, showsShared, sharedPage]);
}
