import { createApi } from '~/api/createApi';
import { openDatabase } from '~/db/connection';
import { migrateDatabase } from '~/db/migrate';
import { migrations } from '~/db/migrations';
import { createCatalogueUpdater } from '~/sync/createCatalogueUpdater';

import { startTemporaryServer } from '../../dev/stack/startTemporaryServer';
import {
  createHeadlessFakeAdapters,
  type HeadlessFakeAdapters,
} from '../fakes/createHeadlessFakeAdapters';
import { getReferenceDataDirectory } from './realDataDirectories';

/** Opens a phone's database and starts only the catalogue updater on it, as a visitor. */
export async function startCatalogueUpdater(adapters: HeadlessFakeAdapters) {
  const database = await openDatabase(adapters.database);
  await migrateDatabase(database, migrations);
  const api = createApi(adapters, { getToken: () => null, onTokenRejected: () => undefined });
  return { database, updater: createCatalogueUpdater(adapters, database, api) };
}

/** A phone's database after it has downloaded the catalogue from a server with the real data. */
export async function createRealCatalogueDatabase() {
  // The server inherits the variable, and would load samples without it.
  process.env.REFERENCE_DATA_DIRECTORY = getReferenceDataDirectory();
  const server = await startTemporaryServer({ hasSampleData: true });
  try {
    const adapters = await createHeadlessFakeAdapters({ apiBaseUrl: server.url });
    const { database, updater } = await startCatalogueUpdater(adapters);
    await updater.updateNow();
    updater.stop();
    const { error } = updater.store.getState();
    if (error) throw error;
    return database;
  } finally {
    await server.stop();
  }
}
