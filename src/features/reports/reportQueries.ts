import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '~/api/schemas';
import { createPagingOptions } from '~/services/paging';
import { useServices } from '~/services/useServices';

export type ReportScope = 'own' | 'published';

const LISTS_QUERY_KEY = ['reports'];

const getReportQueryKey = (id: string) => ['report', id];

export function useReports(scope: ReportScope) {
  const { api } = useServices();
  return useInfiniteQuery(
    createPagingOptions([...LISTS_QUERY_KEY, scope], (cursor, signal) => {
      const query = { scope, cursor };
      return api.request((client) => client.GET('/reports', { params: { query } }), { signal });
    }),
  );
}

export function useReport(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: getReportQueryKey(id),
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/reports/{id}', { params: { path: { id } } }), {
        signal,
      }),
  });
}

/** Shows a saved report in its screen and in the lists. */
function useStoreReport() {
  const queryClient = useQueryClient();
  return (report: Schemas['Report']) => {
    queryClient.setQueryData(getReportQueryKey(report.id), report);
    void queryClient.invalidateQueries({ queryKey: LISTS_QUERY_KEY });
  };
}

export function useCreateReport() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body: Schemas['ReportInput']) =>
      api.request((client) => client.POST('/reports', { body })),
    onSuccess: useStoreReport(),
  });
}

export function useChangeReport(id: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body: Schemas['ReportChangeInput']) =>
      api.request((client) => client.PATCH('/reports/{id}', { params: { path: { id } }, body })),
    onSuccess: useStoreReport(),
  });
}

/** Removes a report that the account can no longer read from its screen and from the lists. */
function useEvictReport(id: string) {
  const queryClient = useQueryClient();
  return () => {
    queryClient.removeQueries({ queryKey: getReportQueryKey(id) });
    void queryClient.invalidateQueries({ queryKey: LISTS_QUERY_KEY });
  };
}

export function useDeleteReport(id: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      api.request((client) => client.DELETE('/reports/{id}', { params: { path: { id } } })),
    onSuccess: useEvictReport(id),
  });
}

export function useWithdrawReport(id: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      api.request((client) =>
        client.DELETE('/reports/{id}/publication', { params: { path: { id } } }),
      ),
    onSuccess: useEvictReport(id),
  });
}
