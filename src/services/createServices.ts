import { openDatabase } from '~/db/connection';
import { migrateDatabase } from '~/db/migrate';
import { migrations } from '~/db/migrations';
import type { SettingsStore } from '~/stores/settingsStore';
import { createCatalogueUpdater } from '~/sync/createCatalogueUpdater';
import { createQueueActions } from '~/sync/createQueueActions';
import { createRecordStore, createWriteRunner } from '~/sync/createRecordStore';
import { createSyncEngine } from '~/sync/createSyncEngine';

import { createDatabaseQueryClient } from './createDatabaseQueryClient';
import { createDrafts } from './createDrafts';
import { createQueryClient } from './createQueryClient';
import { createSession } from './createSession';
import { revalidateCachedObservations } from './observationCache';
import { createOfflineAreaDownloader } from './offline-areas/createOfflineAreaDownloader';
import type { ServiceAdapters } from './types';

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

  function refreshServerData() {
    if (!connectivity.getState().isOnline) return;
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    // After a failure the saved copies stay until the next refresh, as they do offline.
    revalidateCachedObservations(database, queryClient, session.store.getState()).catch(
      () => undefined,
    );
    offlineAreas.refresh().catch(() => undefined);
  }

  function resumeNetworkTasks() {
    void session.revokeTokens();
    refreshServerData();
  }

  const unsubscribers = [
    connectivity.subscribe(resumeNetworkTasks),
    appState.subscribe((isForeground) => isForeground && resumeNetworkTasks()),
    session.store.subscribe((state, previous) => {
      if (state.accountId !== previous.accountId) void queryClient.resetQueries();
      if (state.token !== previous.token && state.status !== 'expired') refreshServerData();
    }),
  ];
  resumeNetworkTasks();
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
