import Mapbox from '@rnmapbox/maps';

import { getStyleUrls, setAccessToken, type MapboxConfig } from '~/adapters/map/mapboxConfig';

import type { OfflinePacksAdapter, PackRequest } from './types';

type DownloadOptions = Parameters<OfflinePacksAdapter['downloadPack']>[1];
type ProgressListener = Parameters<typeof Mapbox.offlineManager.subscribe>[1];
type ErrorListener = NonNullable<Parameters<typeof Mapbox.offlineManager.subscribe>[2]>;

const getDarkPackName = (id: string) => `${id}-dark`;

async function startPack(
  { id: name, bounds: [west, south, east, north], maxZoom }: PackRequest,
  styleURL: string,
  onStatus: ProgressListener,
  onError: ErrorListener,
): Promise<void> {
  const { offlineManager } = Mapbox;
  const pack = await offlineManager.getPack(name);
  if (pack) {
    await offlineManager.subscribe(name, onStatus, onError);
    await pack.resume();
    return;
  }
  const bounds: [number[], number[]] = [
    [east, north],
    [west, south],
  ];
  // iOS crashes when either zoom is omitted.
  await offlineManager.createPack(
    { name, styleURL, bounds, minZoom: 0, maxZoom },
    onStatus,
    onError,
  );
}

/** Progress comes from listeners only, because `pack.status()` breaks a later `pause()`. */
async function loadPack(
  request: PackRequest,
  styleUrl: string,
  { signal, onProgress }: DownloadOptions,
): Promise<number> {
  const { offlineManager } = Mapbox;
  let started: Promise<void> = Promise.resolve();
  try {
    return await new Promise<number>((resolve, reject) => {
      const rejectAsAborted = () => reject(new Error(`download of pack ${request.id} was aborted`));
      if (signal.aborted) return rejectAsAborted();
      signal.addEventListener('abort', rejectAsAborted, { once: true });

      let reportedPercentage = -1;
      const onStatus: ProgressListener = (_pack, status) => {
        // Zero of zero resources also reports `complete`. The state is a string, despite its type.
        if (String(status.state) === 'complete') {
          if (status.requiredResourceCount > 0) resolve(status.completedResourceSize);
          // The manager removes its listeners after this event, so they are attached again.
          else queueMicrotask(() => void offlineManager.subscribe(request.id, onStatus, onError));
          return;
        }
        // Android reports every resource.
        if (Math.floor(status.percentage) === reportedPercentage) return;
        reportedPercentage = Math.floor(status.percentage);
        onProgress({ fraction: status.percentage / 100, sizeBytes: status.completedResourceSize });
      };
      const onError: ErrorListener = (_pack, error) =>
        reject(new Error(`download of pack ${request.id} failed: ${error.message}`));

      started = startPack(request, styleUrl, onStatus, onError);
      started.catch(reject);
    });
  } catch (error) {
    // A pack can be paused only once it has started; a failed one has nothing left to pause.
    await started
      .then(() => offlineManager.getPack(request.id))
      .then((pack) => pack?.pause())
      .catch(() => undefined);
    throw error;
  } finally {
    offlineManager.unsubscribe(request.id);
  }
}

export function createNativeOfflinePacks(config: MapboxConfig): OfflinePacksAdapter {
  const styleUrls = getStyleUrls(config);

  return {
    async downloadPack(request, options) {
      if (!styleUrls) return 0;
      await setAccessToken(config);
      const sizeBytes = await loadPack(request, styleUrls.light, options);
      if (styleUrls.dark !== styleUrls.light) {
        // Both styles read the same tiles, so zoom 0 is enough to store the dark style itself.
        await loadPack(
          { ...request, id: getDarkPackName(request.id), maxZoom: 0 },
          styleUrls.dark,
          {
            signal: options.signal,
            onProgress: () => undefined,
          },
        );
      }
      return sizeBytes;
    },

    async deletePack(id) {
      if (!(await setAccessToken(config))) return;
      // `deletePack` ignores a pack that the manager has not listed since the app started.
      await Mapbox.offlineManager.getPacks();
      await Mapbox.offlineManager.deletePack(id);
      await Mapbox.offlineManager.deletePack(getDarkPackName(id));
    },
  };
}
