import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * Pages through a server list that other people change, so it is neither saved nor reused without a
 * refetch. `listProps` gives a `List` pull-to-refresh and loading at its end.
 */
export function usePagedList<Page extends { nextCursor: string | null }>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page>,
) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam || undefined, signal),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: 0,
    meta: { isPersisted: false },
  });

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return {
    query,
    listProps: { refreshing: isRefreshing, onRefresh: refreshList, onEndReached: loadNextPage },
  };
}
