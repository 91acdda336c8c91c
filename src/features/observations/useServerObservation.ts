import { useQuery } from '@tanstack/react-query';

import { getObservationQueryKey } from '~/services/observationCache';
import { useServices } from '~/services/useServices';

/** An observation as the server shows it to the current account. */
export function useServerObservation(id: string, isEnabled = true) {
  const { api } = useServices();
  return useQuery({
    queryKey: getObservationQueryKey(id),
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/observations/{id}', { params: { path: { id } } }), {
        signal,
      }),
    enabled: isEnabled,
  });
}
