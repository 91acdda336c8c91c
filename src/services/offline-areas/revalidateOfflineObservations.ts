import chunk from 'lodash/chunk';

import type { Database } from '~/db/connection';
import {
  deleteOfflineObservations,
  listOfflineCopies,
  listOfflineObservationIds,
  replaceOfflineObservation,
} from '~/db/offlineAreaData';
import type { SyncAccount } from '~/sync/types';

import { findOutdatedCopies, REVALIDATION_BATCH_SIZE } from '../findOutdatedCopies';

/** The old copy may show what is withheld now, so it is deleted if the request fails. */
async function replaceCopy(database: Database, { accountId, api }: SyncAccount, id: string) {
  const observation = await api
    .request((client) => client.GET('/observations/{id}', { params: { path: { id } } }))
    .catch(() => null);
  // The owner's view is exact, and every account on the phone reads these rows.
  if (!observation || observation.isOwner)
    await deleteOfflineObservations(database, accountId, [id]);
  else await replaceOfflineObservation(database, accountId, observation);
}

/** Brings the offline areas' records in line with what the server shows `account` now. */
export async function revalidateOfflineObservations(database: Database, account: SyncAccount) {
  const { accountId, api } = account;
  const storedIds = await listOfflineObservationIds(database, accountId);
  for (const ids of chunk(storedIds, REVALIDATION_BATCH_SIZE)) {
    const copies = await listOfflineCopies(database, accountId, ids);
    const { removedIds, changedIds } = await findOutdatedCopies(api, copies);
    await deleteOfflineObservations(database, accountId, removedIds);
    for (const id of changedIds) await replaceCopy(database, account, id);
  }
}
