import type { Links } from '~/adapters/links/types';

import { createEmitter } from './createEmitter';

export interface FakeLinks extends Links {
  /** Delivers `url` to the running app, or keeps it for the next navigator that mounts. */
  openUrl(url: string): void;
  removeListeners(): void;
}

/**
 * `prefixes` starts empty, because React Navigation allows linking in one container per process
 * and a test may mount several phones.
 */
export function createFakeLinks(): FakeLinks {
  const { subscribe, emit, getListenerCount, removeListeners } = createEmitter<string>();
  let pendingUrl: string | null = null;
  return {
    prefixes: [],
    subscribe,
    removeListeners,
    consumePendingUrl() {
      const url = pendingUrl;
      pendingUrl = null;
      return url;
    },
    openUrl(url) {
      if (getListenerCount() > 0) emit(url);
      else pendingUrl = url;
    },
  };
}
