import { useMutation, useQuery } from '@tanstack/react-query';

import type { Api } from '~/api/createApi';
import type { Schemas } from '~/api/schemas';
import { useRefreshableList } from '~/services/useRefreshableList';
import { useServices } from '~/services/useServices';
import { useSession } from '~/services/useSession';

export type Project = Schemas['Project'];

const PAGE_SIZE = 30;

export function fetchProject(api: Api, id: string, signal?: AbortSignal): Promise<Project> {
  return api.request((client) => client.GET('/projects/{id}', { params: { path: { id } } }), {
    signal,
  });
}

export function useProject(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['project', id],
    queryFn: ({ signal }) => fetchProject(api, id, signal),
    staleTime: 0,
  });
}

export function useInvitations() {
  const { api } = useServices();
  const { status } = useSession();
  return useQuery({
    queryKey: ['invitations'],
    queryFn: ({ signal }) => api.request((client) => client.GET('/invitations'), { signal }),
    enabled: status === 'signedIn',
    staleTime: 0,
  });
}

export function useProjectRecords(projectId: string) {
  const { api } = useServices();
  return useRefreshableList(['project', projectId, 'records'], (cursor, signal) => {
    const query = { projectId, limit: PAGE_SIZE, cursor };
    return api.request((client) => client.GET('/observations', { params: { query } }), { signal });
  });
}

export function useProjectSpecies(id: string) {
  const { api } = useServices();
  return useRefreshableList(['project', id, 'species'], (cursor, signal) => {
    const params = { path: { id }, query: { limit: PAGE_SIZE, cursor } };
    return api.request((client) => client.GET('/projects/{id}/species', { params }), { signal });
  });
}

/** A change of membership or terms alters what any response holds, and the user's own records. */
export function useProjectMutation<Input, Result>(
  send: (api: Api, input: Input) => Promise<Result>,
) {
  const { api, refreshServerData, syncEngine } = useServices();
  return useMutation({
    mutationFn: (input: Input) => send(api, input),
    // A lost response may belong to a change that the server has applied.
    onSettled() {
      refreshServerData();
      void syncEngine.syncNow();
    },
  });
}
