import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

import {
  createPagingOptions,
  type FetchPage,
  listPageItems,
  loadNextPage,
  type Page,
} from './paging';

interface PagedItemsOptions<Item> {
  queryKey: QueryKey;
  fetchPage: FetchPage<Page<Item>>;
  isPersisted: boolean;
}

/** Reads a keyset-paged list as one array. The previous key's items stay while a new key loads. */
export function usePagedItems<Item>({ queryKey, fetchPage, isPersisted }: PagedItemsOptions<Item>) {
  const query = useInfiniteQuery({
    ...createPagingOptions(queryKey, fetchPage),
    select: listPageItems<Item>,
    placeholderData: keepPreviousData,
    meta: { isPersisted },
  });

  return { query, loadNextPage: () => loadNextPage(query) };
}
