import { createStore } from 'zustand/vanilla';

import type { Adapters } from '~/adapters/types';
import type { Api } from '~/api/createApi';
import type { Database } from '~/db/connection';
import {
  deletePagesExcept,
  getPageVersions,
  saveCataloguePage,
  saveRecordRanks,
} from '~/db/species/catalogue';
import { createCoalescedTask } from '~/lib/createCoalescedTask';

/** A weak signal reconnects many times an hour, and each check costs a request. */
export const CATALOGUE_CHECK_INTERVAL_MS = 10 * 60_000;

export interface CatalogueState {
  /** From 0 to 1 while pages are missing or outdated, also after an interruption; else null. */
  progress: number | null;
  /** Why the last attempt stopped, or null. */
  error: unknown;
}

/**
 * Keeps the species catalogue in SQLite equal to the server's. It checks when it is created, on
 * reconnecting and on returning to the foreground, and downloads only the pages that differ.
 */
export function createCatalogueUpdater(
  { appState, clock, connectivity }: Pick<Adapters, 'appState' | 'clock' | 'connectivity'>,
  database: Database,
  api: Api,
) {
  const store = createStore<CatalogueState>(() => ({ progress: null, error: null }));
  const stopController = new AbortController();
  const requestOptions = { signal: stopController.signal };
  let nextCheckAt = 0;

  async function downloadCatalogue() {
    const { pages, commonSpeciesIds } = await api.request(
      (client) => client.GET('/species/catalogue'),
      requestOptions,
    );
    const storedVersions = await getPageVersions(database);
    const outdatedPages = pages.filter((page) => storedVersions.get(page.index) !== page.version);

    for (const [doneCount, { index }] of outdatedPages.entries()) {
      const progress = 1 - (outdatedPages.length - doneCount) / pages.length;
      store.setState({ progress, error: null });
      const page = await api.request(
        (client) => client.GET('/species/catalogue/pages/{index}', { params: { path: { index } } }),
        requestOptions,
      );
      await saveCataloguePage(database, page);
    }
    const pageIndexes = pages.map((page) => page.index);
    await deletePagesExcept(database, pageIndexes);
    await saveRecordRanks(database, commonSpeciesIds);
  }

  const updateIfDue = createCoalescedTask(async () => {
    const isDue = clock.now().getTime() >= nextCheckAt && !stopController.signal.aborted;
    if (!isDue || !connectivity.getState().isOnline) return;
    try {
      await downloadCatalogue();
      nextCheckAt = clock.now().getTime() + CATALOGUE_CHECK_INTERVAL_MS;
      store.setState({ progress: null, error: null });
    } catch (error) {
      store.setState({ error });
    }
  });

  const unsubscribers = [
    connectivity.subscribe(() => void updateIfDue()),
    appState.subscribe((isForeground) => isForeground && void updateIfDue()),
  ];
  void updateIfDue();

  return {
    store,
    /** Checks regardless of `CATALOGUE_CHECK_INTERVAL_MS`. It never rejects: a failure is in `store`. */
    updateNow(): Promise<void> {
      nextCheckAt = 0;
      return updateIfDue();
    },
    stop() {
      stopController.abort();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
