import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

/** `cursor` is undefined for the first page. */
export type FetchPage<Result> = (
  cursor: string | undefined,
  signal: AbortSignal,
) => Promise<Result>;

/** The `useInfiniteQuery` options for one of the server's keyset-paged lists. */
export function createPagingOptions<Result extends Page>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Result>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam || undefined, signal),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}

export function listPageItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Does nothing during a fetch, which `fetchNextPage` would cancel. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}
