import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '~/services/useIsOnline';
import { useServices } from '~/services/useServices';

import type { MapExtent } from '../useMapViewport';
import { getGridDegrees, snapBounds } from './snapBounds';
import { VIEWPORT_QUERY_OPTIONS } from './viewportQueryOptions';

/** A sample of the marine occurrences in view. A failure hides the layer. */
export function useObisLayer({ bounds, camera }: MapExtent, isEnabled: boolean) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const bbox = snapBounds(bounds, getGridDegrees(camera.zoom)).join();
  const query = useQuery({
    ...VIEWPORT_QUERY_OPTIONS,
    queryKey: ['map', 'obis', bbox],
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/obis/occurrences', { params: { query: { bbox } } }), {
        signal,
      }),
    enabled: isEnabled && isOnline,
    retry: false,
  });
  return {
    sample: isEnabled && isOnline && !query.isError ? query.data : undefined,
    hasFailed: isEnabled && isOnline && query.isError,
  };
}
