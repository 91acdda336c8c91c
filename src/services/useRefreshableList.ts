import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { createPagingOptions, type FetchPage, loadNextPage, type Page } from './paging';

/**
 * Pages through a server list that other people change, so it is neither saved nor reused without a
 * refetch. `listProps` gives a `List` pull-to-refresh and loading at its end.
 */
export function useRefreshableList<Result extends Page>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Result>,
) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useInfiniteQuery({
    ...createPagingOptions(queryKey, fetchPage),
    staleTime: 0,
    meta: { isPersisted: false },
  });

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    query,
    listProps: {
      refreshing: isRefreshing,
      onRefresh: refreshList,
      onEndReached: () => loadNextPage(query),
    },
  };
}
