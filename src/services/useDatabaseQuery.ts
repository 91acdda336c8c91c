import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { SqlExecutor } from '~/db/connection';

import { useServices } from './useServices';

interface DatabaseQueryOptions<Data> {
  queryKey: QueryKey;
  /** The query runs again after a commit that changes one of these tables. */
  tables: readonly string[];
  queryFn(db: SqlExecutor, accountId: string): Promise<Data>;
  enabled?: boolean;
  /** Shows the previous key's result while a new key loads, but never another account's. */
  keepsPreviousData?: boolean;
}

/** Reads from SQLite and keeps the result up to date. */
export function useDatabaseQuery<Data>(options: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const { database, databaseQueryClient, session } = useServices();
  const accountId = useStore(session.store, (state) => state.accountId);

  return useQuery<Data>(
    {
      queryKey: [accountId, ...options.queryKey],
      queryFn: () => options.queryFn(database, accountId),
      enabled: options.enabled,
      meta: { tables: options.tables },
      placeholderData: (previousData, previousQuery) =>
        options.keepsPreviousData && previousQuery?.queryKey[0] === accountId
          ? previousData
          : undefined,
    },
    databaseQueryClient,
  );
}
