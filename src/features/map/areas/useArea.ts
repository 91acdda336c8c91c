import { useQuery } from '@tanstack/react-query';

import { useServices } from '~/services/useServices';

/** Loads an area with its full outline. The query is disabled without `areaId`. */
export function useArea(areaId: string | null | undefined) {
  const { api } = useServices();
  const id = areaId ?? '';
  return useQuery({
    queryKey: ['area', id],
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/areas/{id}', { params: { path: { id } } }), { signal }),
    enabled: id !== '',
  });
}
