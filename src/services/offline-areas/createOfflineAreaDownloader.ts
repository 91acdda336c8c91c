import type { Adapters } from '~/adapters/types';
import { getErrorCode } from '~/api/errors';
import type { Database } from '~/db/connection';
import { saveOfflineAreaData } from '~/db/offlineAreaData';
import {
  completeOfflineArea,
  deleteOfflineArea,
  insertOfflineArea,
  listOfflineAreas,
  setOfflineAreaProgress,
  setOfflineAreaState,
  type OfflineArea,
} from '~/db/offlineAreas';
import type { Bounds } from '~/lib/mercator';
import type { SyncAccount } from '~/sync/types';

import { getTotalBytes, MAX_TOTAL_BYTES, OFFLINE_MAX_ZOOM } from './downloadLimits';
import { fetchAreaData } from './fetchAreaData';
import { revalidateOfflineObservations } from './revalidateOfflineObservations';

export const STORAGE_LIMIT_CODE = 'offline_storage_limit';

const DATA_MAX_AGE_MS = 24 * 60 * 60 * 1000;

type AreaRequest = Pick<OfflineArea, 'id' | 'bounds' | 'maxZoom'>;

/** Downloads run while the app is open, whichever screen is showing. SQLite holds their state. */
export function createOfflineAreaDownloader(
  {
    clock,
    connectivity,
    ids,
    offlinePacks,
  }: Pick<Adapters, 'clock' | 'connectivity' | 'ids' | 'offlinePacks'>,
  database: Database,
  getAccount: () => SyncAccount,
) {
  const runningTasks = new Map<string, { controller: AbortController; finished: Promise<void> }>();

  /** Runs at most one task per area. A task that throws leaves the area as it is, for `refresh`. */
  function runTask(areaId: string, task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const runningTask = runningTasks.get(areaId);
    if (runningTask) return runningTask.finished;
    const controller = new AbortController();
    const finished = task(controller.signal)
      .catch(() => undefined)
      .finally(() => runningTasks.delete(areaId));
    runningTasks.set(areaId, { controller, finished });
    return finished;
  }

  async function downloadData({ id, bounds }: AreaRequest, signal: AbortSignal) {
    const { accountId, api } = getAccount();
    const data = await fetchAreaData(api, bounds, signal);
    await database.transaction((transaction) =>
      saveOfflineAreaData(transaction, id, accountId, data),
    );
  }

  async function downloadArea({ id, bounds, maxZoom }: AreaRequest, signal: AbortSignal) {
    const tileController = new AbortController();
    signal.addEventListener('abort', () => tileController.abort());

    // The estimate can be wrong, so the limit is also enforced on the bytes that arrive.
    async function recordProgress(fraction: number, tileBytes: number) {
      await setOfflineAreaProgress(database, id, fraction, tileBytes);
      if (getTotalBytes(await listOfflineAreas(database)) > MAX_TOTAL_BYTES) tileController.abort();
    }

    try {
      await setOfflineAreaState(database, id, 'downloading');
      await downloadData({ id, bounds, maxZoom }, signal);
      const tileBytes = await offlinePacks.downloadPack(
        { id, bounds, maxZoom },
        {
          signal: tileController.signal,
          onProgress: ({ fraction, sizeBytes }) =>
            void recordProgress(fraction, sizeBytes).catch(() => undefined),
        },
      );
      await completeOfflineArea(database, id, clock.now().getTime(), tileBytes);
    } catch (error) {
      // An aborted area is being deleted, or continues at the next launch.
      if (signal.aborted) return;
      const errorCode = tileController.signal.aborted ? STORAGE_LIMIT_CODE : getErrorCode(error);
      await setOfflineAreaState(database, id, 'incomplete', errorCode);
    }
  }

  function resumeDownload(area: AreaRequest): void {
    void runTask(area.id, (signal) => downloadArea(area, signal));
  }

  return {
    resumeDownload,

    /** Resolves once the area is listed; the download continues. */
    async startDownload(name: string, bounds: Bounds): Promise<void> {
      const area = { id: ids.createUuid(), name, bounds, maxZoom: OFFLINE_MAX_ZOOM };
      await insertOfflineArea(database, { ...area, downloadedAt: clock.now().getTime() });
      resumeDownload(area);
    },

    /** Also cancels a running download. */
    async deleteArea(id: string): Promise<void> {
      const runningTask = runningTasks.get(id);
      runningTask?.controller.abort();
      await runningTask?.finished;
      await offlinePacks.deletePack(id);
      await deleteOfflineArea(database, id);
    },

    /** Call when online. Continues downloads that a restart interrupted, and updates stored data. */
    async refresh(): Promise<void> {
      const areas = await listOfflineAreas(database);
      areas.filter(({ state }) => state === 'downloading').forEach(resumeDownload);
      await revalidateOfflineObservations(database, getAccount());
      if (!connectivity.getState().isWifi) return;

      const nowMs = clock.now().getTime();
      for (const area of areas) {
        if (area.state !== 'complete' || nowMs - area.downloadedAt < DATA_MAX_AGE_MS) continue;
        await runTask(area.id, async (signal) => {
          await downloadData(area, signal);
          await completeOfflineArea(database, area.id, nowMs);
        });
      }
    },

    stop(): void {
      runningTasks.forEach(({ controller }) => controller.abort());
    },
  };
}
