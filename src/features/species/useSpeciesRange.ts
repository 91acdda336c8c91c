import { useQuery } from '@tanstack/react-query';

import { useServices } from '~/services/useServices';

export function useSpeciesRange(id: string | undefined) {
  const { api } = useServices();
  const params = { path: { id: id ?? '' } };
  return useQuery({
    queryKey: ['species-range', id],
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/species/{id}/range', { params }), { signal }),
    enabled: id !== undefined,
  });
}
