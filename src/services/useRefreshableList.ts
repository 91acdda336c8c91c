import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

import { usePullToRefresh } from '~/hooks/usePullToRefresh';

import { createPagingOptions, type FetchPage, loadNextPage, type Page } from './paging';

/**
 * Pages through a server list that other people change, so it is neither saved nor reused without a
 * refetch. `listProps` gives a `List` pull-to-refresh and loading at its end.
 */
export function useRefreshableList<Result extends Page>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Result>,
) {
  const query = useInfiniteQuery({
    ...createPagingOptions(queryKey, fetchPage),
    staleTime: 0,
    meta: { isPersisted: false },
  });

  const refreshProps = usePullToRefresh(() => query.refetch());

  return {
    query,
    listProps: {
      ...refreshProps,
      onEndReached: () => loadNextPage(query),
    },
  };
}
