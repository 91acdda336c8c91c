import type { QueryClient, QueryKey, QueryState } from '@tanstack/react-query';

import type { Schemas } from '~/api/schemas';
import { createQueryStorage, listCachedQueries } from '~/db/cachedQueries';
import type { Database } from '~/db/connection';
import type { SyncAccount } from '~/sync/types';

import { getStorageKey } from './createQueryClient';
import { findOutdatedCopies, type ObservationCopy } from './findOutdatedCopies';

/** The query key of one observation from the server. A copy saved under it is revalidated. */
export function getObservationQueryKey(id: string) {
  return ['observation', id] as const;
}

/** The query key of a species' page, which embeds observations and is revalidated with them. */
export function getSpeciesQueryKey(id: string) {
  return ['species', id] as const;
}

function listEmbeddedCopies(species: Schemas['SpeciesDetail']): ObservationCopy[] {
  return [
    ...species.recentPhotos.map(({ observationId }) => ({ id: observationId })),
    ...species.localKnowledge.map(({ observationId, text }) => ({
      id: observationId,
      localKnowledge: text,
    })),
  ];
}

/** Lists the saved responses whose query key is `[queryName, id]`, with the copies in each. */
async function listSavedQueries<Data>(
  database: Database,
  accountId: string,
  queryName: string,
  listCopies: (data: Data) => ObservationCopy[],
) {
  const entries = await listCachedQueries(database, accountId, getStorageKey(`["${queryName}",`));
  return entries.flatMap(({ key, value }) => {
    const { queryKey, state }: { queryKey: QueryKey; state: QueryState<Data> } = JSON.parse(value);
    return queryKey.length === 2 && state.data
      ? { key, queryKey, copies: listCopies(state.data) }
      : [];
  });
}

/** Drops each saved response that shows a record otherwise than the server does now. */
export async function revalidateCachedObservations(
  database: Database,
  queryClient: QueryClient,
  { accountId, api }: SyncAccount,
): Promise<void> {
  const savedQueries = [
    ...(await listSavedQueries(database, accountId, 'observation', (copy: ObservationCopy) => [
      copy,
    ])),
    ...(await listSavedQueries(database, accountId, 'species', listEmbeddedCopies)),
  ];
  const { removedIds, changedIds } = await findOutdatedCopies(
    api,
    savedQueries.flatMap(({ copies }) => copies),
  );

  const outdatedIds = new Set([...removedIds, ...changedIds]);
  const storage = createQueryStorage(database, accountId);
  for (const { key, queryKey, copies } of savedQueries) {
    if (!copies.some(({ id }) => outdatedIds.has(id))) continue;
    await storage.removeItem(key);
    void queryClient.resetQueries({ queryKey });
  }
}
