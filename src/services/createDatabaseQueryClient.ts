import { type Query, QueryClient } from '@tanstack/react-query';

import type { Database } from '~/db/connection';
import { createCoalescedTask } from '~/lib/createCoalescedTask';

/**
 * The cache behind `useDatabaseQuery`, which reloads a query when a table that it reads changes.
 * Changes during a reload share the next one, so a burst of writes costs few reads.
 */
export function createDatabaseQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Dropping unused results at once means that a screen never opens on an outdated row.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
  let pendingTables = new Set<string>();

  const reloadQueries = createCoalescedTask(async () => {
    const changedTables = pendingTables;
    pendingTables = new Set();
    const predicate = (query: Query) =>
      query.meta?.tables?.some((table) => changedTables.has(table)) ?? false;
    // Invalidation alone would reuse a first load that started before the change.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  });

  database.subscribe((changedTables) => {
    changedTables.forEach((table) => pendingTables.add(table));
    void reloadQueries();
  });
  return queryClient;
}
