import { useQuery } from '@tanstack/react-query';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import { toCollection, toFeature } from '~/lib/geoJson';
import { useServices } from '~/services/useServices';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

/** Empty until the server's state data has been fetched once; the saved copy then works offline. */
export function useStateOutlines(): FeatureCollection {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['state-borders'],
    queryFn: ({ signal }) => api.request((client) => client.GET('/state-borders'), { signal }),
    staleTime: ONE_DAY_MS,
  });
  return useMemo(
    () => toCollection(data?.items.map(({ geometry }) => toFeature(geometry)) ?? []),
    [data],
  );
}
