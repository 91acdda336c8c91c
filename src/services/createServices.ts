import { openDatabase } from '~/db/connection';
import { migrateDatabase } from '~/db/migrate';
import { migrations } from '~/db/migrations';
import type { SettingsStore } from '~/stores/settingsStore';
import { createCatalogueUpdater } from '~/sync/createCatalogueUpdater';
import { createQueueActions } from '~/sync/createQueueActions';
import { createRecordStore } from '~/sync/createRecordStore';
import { createSyncEngine } from '~/sync/createSyncEngine';
import { createWriteRunner } from '~/sync/createWriteRunner';

import { createDatabaseQueryClient } from './createDatabaseQueryClient';
import { createDrafts } from './createDrafts';
import { createQueryClient } from './createQueryClient';
import { createSession } from './createSession';
import { revalidateCachedObservations } from './observationCache';
import { createOfflineAreaDownloader } from './offline-areas/createOfflineAreaDownloader';
import type { ServiceAdapters } from './types';

/**
 * Android reports a return to the app after every photo picker and permission prompt, and
 * revalidating one full offline area uploads about 200 KB.
 */
const OFFLINE_AREA_REFRESH_INTERVAL_MS = 10 * 60_000;

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Opens the phone's data layer and starts syncing. It never waits for the network. */
export async function createServices(adapters: ServiceAdapters, settingsStore: SettingsStore) {
  const { appState, clock, connectivity, device, files } = adapters;
  const database = await openDatabase(adapters.database);
  await migrateDatabase(database, migrations);

  const session = await createSession(adapters, database);
  const databaseQueryClient = createDatabaseQueryClient(database);
  const queryClient = createQueryClient({
    database,
    getAccountId: () => session.store.getState().accountId,
    appVersion: device.appVersion,
  });
  const syncEngine = createSyncEngine({
    adapters,
    database,
    sessionStore: session.store,
    settingsStore,
    onServerChange: () => void queryClient.invalidateQueries(),
  });
  const catalogueUpdater = createCatalogueUpdater(adapters, database, session.api);
  const offlineAreas = createOfflineAreaDownloader(adapters, database, session.store.getState);
  const runWrite = createWriteRunner(adapters, database, syncEngine.startSending);

  let offlineAreasRefreshedAt = 0;

  function refreshSavedResponses() {
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    // After a failure the saved copies stay until the next refresh, as they do offline.
    revalidateCachedObservations(database, queryClient, session.store.getState()).catch(
      () => undefined,
    );
  }

  function refreshServerData() {
    if (!connectivity.getState().isOnline) return;
    refreshSavedResponses();
    offlineAreasRefreshedAt = clock.now().getTime();
    offlineAreas.refresh().catch(() => undefined);
  }

  function handleForeground() {
    if (!connectivity.getState().isOnline) return;
    void session.revokeTokens();
    const elapsedMs = clock.now().getTime() - offlineAreasRefreshedAt;
    if (elapsedMs < OFFLINE_AREA_REFRESH_INTERVAL_MS) refreshSavedResponses();
    else refreshServerData();
  }

  const unsubscribers = [
    connectivity.subscribe(refreshServerData),
    connectivity.subscribe(() => void session.revokeTokens()),
    appState.subscribe((isForeground) => isForeground && handleForeground()),
    session.store.subscribe((state, previous) => {
      if (state.accountId !== previous.accountId) void queryClient.resetQueries();
      if (state.token !== previous.token && state.status !== 'expired') refreshServerData();
    }),
  ];
  refreshServerData();
  void session.revokeTokens();
  void syncEngine.syncNow();

  return {
    database,
    api: session.api,
    session,
    records: createRecordStore(database, runWrite),
    drafts: createDrafts(database, clock),
    queue: createQueueActions(files, runWrite),
    /** For a feature that adds its own kind of outbox item: commits, then starts sending. */
    runWrite,
    /** Refetches and revalidates what the phone holds, after a change to what the user may see. */
    refreshServerData,
    syncEngine,
    catalogueUpdater,
    offlineAreas,
    queryClient,
    databaseQueryClient,
    dispose() {
      syncEngine.stop();
      catalogueUpdater.stop();
      offlineAreas.stop();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      queryClient.clear();
      databaseQueryClient.clear();
    },
  };
}
