import { useQuery } from '@tanstack/react-query';

import { useServices } from '~/services/useServices';
import { useSession } from '~/services/useSession';

import type { Project } from './sharingSettings';

const OWN_PROJECTS_QUERY_KEY = ['projects'] as const;

/** The projects that the user belongs to. Offline it returns the saved list. */
export function useOwnProjectsQuery() {
  const { api } = useServices();
  const { user } = useSession();
  return useQuery({
    queryKey: OWN_PROJECTS_QUERY_KEY,
    queryFn: ({ signal }) => api.request((client) => client.GET('/projects'), { signal }),
    enabled: user !== null,
  });
}

export function useOwnProjects(): Project[] {
  return useOwnProjectsQuery().data?.items ?? [];
}
