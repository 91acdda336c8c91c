import type { OfflinePacksAdapter, PackRequest } from '~/adapters/offline-packs/types';

const DEFAULT_PACK_SIZE_BYTES = 12_000_000;

/** How the next download ends. `stall` and `fail` stop at 60%; `stall` then waits for an abort. */
type DownloadOutcome = 'complete' | 'fail' | 'stall';

export interface FakeOfflinePacks extends OfflinePacksAdapter {
  packs: Map<string, PackRequest & { isComplete: boolean }>;
  setNextDownload(outcome: DownloadOutcome, sizeBytes?: number): void;
}

export function createFakeOfflinePacks(): FakeOfflinePacks {
  const packs: FakeOfflinePacks['packs'] = new Map();
  const defaultDownload = { outcome: 'complete', sizeBytes: DEFAULT_PACK_SIZE_BYTES };
  let nextDownload = defaultDownload;

  return {
    packs,
    setNextDownload(outcome, sizeBytes = DEFAULT_PACK_SIZE_BYTES) {
      nextDownload = { outcome, sizeBytes };
    },
    downloadPack(request, { signal, onProgress }) {
      const { outcome, sizeBytes } = nextDownload;
      nextDownload = defaultDownload;
      return new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('download was aborted')));
        onProgress({ fraction: 0.6, sizeBytes: sizeBytes * 0.6 });
        packs.set(request.id, { ...request, isComplete: outcome === 'complete' });
        if (outcome === 'complete') resolve(sizeBytes);
        if (outcome === 'fail') reject(new Error('download failed'));
      });
    },
    async deletePack(id) {
      packs.delete(id);
    },
  };
}
