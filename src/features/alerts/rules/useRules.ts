import { useQuery } from '@tanstack/react-query';

import { useServices } from '~/services/useServices';

import { RULES_QUERY_KEY } from '../queryKeys';

export function useRules() {
  const { api } = useServices();
  return useQuery({
    queryKey: RULES_QUERY_KEY,
    queryFn: ({ signal }) => api.request((client) => client.GET('/alerts'), { signal }),
    select: ({ items }) => items,
  });
}
