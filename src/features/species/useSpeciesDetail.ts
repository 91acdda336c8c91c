import { useQuery } from '@tanstack/react-query';

import { getSpeciesQueryKey } from '~/services/observationCache';
import { useServices } from '~/services/useServices';

/** The server's view of a species: its names and what people have recorded of it. */
export function useSpeciesDetail(id: string, isEnabled = true) {
  const { api } = useServices();
  return useQuery({
    queryKey: getSpeciesQueryKey(id),
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/species/{id}', { params: { path: { id } } }), {
        signal,
      }),
    enabled: isEnabled,
  });
}
