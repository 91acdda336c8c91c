import { QueryCache, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import { hasStatus } from '~/api/errors';
import { createQueryStorage } from '~/db/cachedQueries';
import type { Database } from '~/db/connection';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps a bulky or short-lived response out of the saved cache. */
      isPersisted?: boolean;
      /** The SQLite tables that a `useDatabaseQuery` reads. */
      tables?: readonly string[];
    };
  }
}

const STALE_TIME_MS = 60_000;
const STORAGE_KEY_PREFIX = 'query';

export function getStorageKey(queryHash: string): string {
  return `${STORAGE_KEY_PREFIX}-${queryHash}`;
}

interface QueryClientOptions {
  database: Database;
  getAccountId(): string;
  /** Responses that another version of the app saved are ignored, since their shape may differ. */
  appVersion: string;
}

/**
 * The cache of server responses, saved per account. TanStack's online and focus managers are
 * global and would pause a query offline, so `createServices` triggers the refetches instead.
 */
export function createQueryClient({ database, getAccountId, appVersion }: QueryClientOptions) {
  function createPersister() {
    return experimental_createQueryPersister({
      storage: createQueryStorage(database, getAccountId()),
      prefix: STORAGE_KEY_PREFIX,
      buster: appVersion,
      maxAge: Infinity,
      refetchOnRestore: 'always',
      filters: { predicate: (query) => query.meta?.isPersisted !== false },
    });
  }

  return new QueryClient({
    queryCache: new QueryCache({
      async onError(error, query) {
        if (!hasStatus(error, 403, 404, 410)) return;
        query.setState({ data: undefined });
        const storage = createQueryStorage(database, getAccountId());
        await storage.removeItem(getStorageKey(query.queryHash));
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // A 401 has ended the session, so the second attempt is made as a visitor.
        retry: (failureCount, error) => failureCount === 0 && hasStatus(error, 401),
        retryDelay: 0,
        // Created per fetch, so a response is saved for the account that requested it.
        persister: (...parameters) => createPersister().persisterFn(...parameters),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
