import type { Adapters } from '~/adapters/types';

/** Longer than a frame on a busy machine and than the debounce of a search field. */
const MIN_IDLE_DURATION_MS = 350;
const POLL_INTERVAL_MS = 50;
const IDLE_TIMEOUT_MS = 30_000;

function isPageLoading(): boolean {
  const loadingMaps = document.querySelectorAll('.maplibregl-map:not([data-map-idle])');
  const loadingImages = [...document.images].filter(
    (image) => !image.complete && image.loading !== 'lazy',
  );
  return [...loadingMaps, ...loadingImages].some((element) => element.checkVisibility());
}

/** Watches the page and the slow adapters, so that a driver can wait until the app is idle. */
export function monitorActivity() {
  let pendingCallCount = 0;
  let lastActivityTime = performance.now();

  function recordActivity() {
    lastActivityTime = performance.now();
  }

  async function trackCall<Result>(call: Promise<Result>): Promise<Result> {
    pendingCallCount += 1;
    try {
      return await call;
    } finally {
      pendingCallCount -= 1;
      recordActivity();
    }
  }

  function monitorAdapters(adapters: Adapters): Adapters {
    const { http, photos } = adapters;
    return {
      ...adapters,
      http: {
        ...http,
        fetch: (request) => trackCall(http.fetch(request)),
        uploadPhoto: (request) => trackCall(http.uploadPhoto(request)),
        downloadFile: (request) => trackCall(http.downloadFile(request)),
      },
      photos: {
        ...photos,
        compressPhoto: (uri, maxLongEdgePx) => trackCall(photos.compressPhoto(uri, maxLongEdgePx)),
      },
    };
  }

  new PerformanceObserver(recordActivity).observe({ type: 'resource' });
  new MutationObserver(recordActivity).observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });

  async function waitUntilIdle(): Promise<void> {
    const deadline = performance.now() + IDLE_TIMEOUT_MS;
    recordActivity();
    while (performance.now() - lastActivityTime < MIN_IDLE_DURATION_MS) {
      if (performance.now() > deadline) {
        console.error(`The app is still active after ${IDLE_TIMEOUT_MS} ms`);
        return;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      await new Promise(requestAnimationFrame);
      if (pendingCallCount > 0 || isPageLoading()) {
        recordActivity();
      }
    }
  }

  return { monitorAdapters, waitUntilIdle };
}
