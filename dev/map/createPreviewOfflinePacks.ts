import type { OfflinePacksAdapter } from '~/adapters/offline-packs/types';

const STEP_COUNT = 20;
const STEP_DURATION_MS = 200;
const BYTES_PER_SQUARE_DEGREE = 40_000_000;

/** The preview has no tiles, so this only simulates the progress of a download. */
export function createPreviewOfflinePacks(): OfflinePacksAdapter {
  return {
    async downloadPack({ bounds: [west, south, east, north] }, { signal, onProgress }) {
      const sizeBytes = Math.round((east - west) * (north - south) * BYTES_PER_SQUARE_DEGREE);
      for (let step = 1; step <= STEP_COUNT; step += 1) {
        await new Promise((resolve) => setTimeout(resolve, STEP_DURATION_MS));
        signal.throwIfAborted();
        onProgress({ fraction: step / STEP_COUNT, sizeBytes: (sizeBytes * step) / STEP_COUNT });
      }
      return sizeBytes;
    },
    deletePack: () => Promise.resolve(),
  };
}
