import type { Bounds } from '~/lib/mercator';

export interface PackRequest {
  id: string;
  bounds: Bounds;
  maxZoom: number;
}

export interface PackProgress {
  /** From 0 to 1. */
  fraction: number;
  sizeBytes: number;
}

export interface OfflinePacksAdapter {
  /**
   * Downloads the map tiles of `request`, continuing a pack of the same id, and resolves with
   * their size in bytes. Rejects when the download fails or `signal` aborts; the tiles that have
   * arrived stay. Without a hosted style there are no tiles, and it resolves with 0.
   */
  downloadPack(
    request: PackRequest,
    options: { signal: AbortSignal; onProgress: (progress: PackProgress) => void },
  ): Promise<number>;
  /** Does nothing when there is no such pack. */
  deletePack(id: string): Promise<void>;
}
