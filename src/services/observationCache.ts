import { hashKey, type QueryClient } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';

import { createQueryStorage, listCachedQueryKeys } from '~/db/cachedQueries';
import type { Database } from '~/db/connection';
import type { SyncAccount } from '~/sync/types';

import { getStorageKey } from './createQueryClient';

const REVALIDATION_BATCH_SIZE = 1_000;

const OBSERVATION_STORAGE_KEY_PATTERN = /\["observation","([0-9a-f-]{36})"\]$/;

/** The query key of one observation from the server. A copy saved under it is revalidated. */
export function getObservationQueryKey(id: string) {
  return ['observation', id] as const;
}

/** Drops saved copies of records that have been deleted, hidden or made private since. */
export async function revalidateCachedObservations(
  database: Database,
  queryClient: QueryClient,
  { accountId, api }: SyncAccount,
): Promise<void> {
  const storage = createQueryStorage(database, accountId);
  const storageKeys = await listCachedQueryKeys(database, accountId);
  const cachedIds = storageKeys.flatMap(
    (key) => OBSERVATION_STORAGE_KEY_PATTERN.exec(key)?.[1] ?? [],
  );

  for (const ids of chunk(cachedIds, REVALIDATION_BATCH_SIZE)) {
    const { visibleIds } = await api.request((client) =>
      client.POST('/observations/revalidate', { body: { ids } }),
    );
    for (const id of difference(ids, visibleIds)) {
      const queryKey = getObservationQueryKey(id);
      await storage.removeItem(getStorageKey(hashKey(queryKey)));
      void queryClient.resetQueries({ queryKey });
    }
  }
}
