import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';

import type { Adapters } from '~/adapters/types';
import { getErrorCode } from '~/api/errors';
import { VISITOR_ACCOUNT_ID } from '~/db/accounts';
import type { Database } from '~/db/connection';
import { resetDueTimesAfter } from '~/db/outbox';
import { createCoalescedTask } from '~/lib/createCoalescedTask';

import { cleanUpPhotos } from './cleanUpPhotos';
import { createOutboxSender } from './createOutboxSender';
import { pullChanges } from './pullChanges';
import { FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from './retrySchedule';
import type { SyncAccount, SyncContext } from './types';

export const PULL_INTERVAL_MS = 5 * 60_000;

export interface FeedState {
  isPulling: boolean;
  /** Why the last pull failed, or null. */
  errorCode: string | null;
}

interface SyncEngineOptions {
  adapters: Pick<Adapters, 'appState' | 'clock' | 'connectivity' | 'files'>;
  database: Database;
  sessionStore: Pick<StoreApi<SyncAccount & { status: string }>, 'getState' | 'subscribe'>;
  settingsStore: Pick<StoreApi<{ uploadPhotosOnWifiOnly: boolean }>, 'getState' | 'subscribe'>;
  /** Called when this account's records have changed on the server, through any device. */
  onServerChange(): void;
}

/** Decides when the outbox is sent and the change feed is read. It runs until `stop`. */
export function createSyncEngine(options: SyncEngineOptions) {
  const { database, sessionStore, settingsStore, onServerChange } = options;
  const { appState, clock, connectivity, files } = options.adapters;
  const feedStore = createStore<FeedState>(() => ({ isPulling: false, errorCode: null }));
  let isStopped = false;
  let cancelPullTimer = () => {};

  function getContext(): SyncContext | null {
    const { accountId, api, status } = sessionStore.getState();
    if (isStopped || status === 'expired' || !connectivity.getState().isOnline) return null;
    return { accountId, api, database, files, clock };
  }

  // A failed clean-up loses nothing, and the next one repeats its work.
  const runCleanUp = createCoalescedTask(async () => {
    if (!isStopped) await cleanUpPhotos({ database, files, clock }).catch(() => undefined);
  });

  const pullFeed = createCoalescedTask(async () => {
    cancelPullTimer();
    const context = getContext();
    if (!context || context.accountId === VISITOR_ACCOUNT_ID) {
      feedStore.setState({ errorCode: null });
      return;
    }
    feedStore.setState({ isPulling: true });
    let errorCode = null;
    try {
      if ((await pullChanges(context)) > 0) onServerChange();
    } catch (error) {
      errorCode = getErrorCode(error);
    }
    feedStore.setState({ isPulling: false, errorCode });
    if (isStopped || !appState.isForeground()) return;
    const delayMs = errorCode ? FIRST_RETRY_DELAY_MS : PULL_INTERVAL_MS;
    cancelPullTimer = clock.startTimer(() => void pullFeed(), delayMs);
  });

  const sender = createOutboxSender({
    clock,
    getContext,
    canUpload: () =>
      connectivity.getState().isWifi || !settingsStore.getState().uploadPhotosOnWifiOnly,
    onIdle(outcomes) {
      // "Apply again" and "discard" both need the version that won.
      if (outcomes.has('conflicted') || outcomes.has('needsPull')) void pullFeed();
      if (!outcomes.has('completed')) return;
      onServerChange();
      void runCleanUp();
    },
  });

  async function sendDueItems() {
    const latestDueAt = clock.now().getTime() + MAX_RETRY_DELAY_MS;
    // On a full phone this write fails, and the sender then reports the same error.
    await resetDueTimesAfter(database, latestDueAt).catch(() => undefined);
    await sender.resumeSending();
    await sender.waitUntilIdle();
  }

  /** Sends what is due and reads the change feed. Resolves when both have finished or failed. */
  async function syncNow(): Promise<void> {
    await Promise.all([sendDueItems(), pullFeed()]);
    await runCleanUp();
  }

  const unsubscribers = [
    connectivity.subscribe(() => void syncNow()),
    appState.subscribe((isForeground) => isForeground && void syncNow()),
    sessionStore.subscribe((state, previous) => state.api !== previous.api && void syncNow()),
    settingsStore.subscribe(
      (state, previous) =>
        state.uploadPhotosOnWifiOnly !== previous.uploadPhotosOnWifiOnly &&
        void sender.resumeSending(),
    ),
  ];

  return {
    senderStore: sender.store,
    feedStore,
    syncNow,
    pullChanges: pullFeed,
    /** Starts due items without reading the feed. Call it after adding an item to the outbox. */
    startSending: () => void sender.resumeSending(),
    /** Resolves when no item is being sent. */
    waitUntilIdle: sender.waitUntilIdle,
    stop() {
      isStopped = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      cancelPullTimer();
      sender.cancelTimer();
    },
  };
}
