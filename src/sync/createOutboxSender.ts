import { createStore } from 'zustand/vanilla';

import type { Clock } from '~/adapters/clock/types';
import { getErrorCode } from '~/api/errors';
import { VISITOR_ACCOUNT_ID } from '~/db/accounts';
import { getNextDueTime, listDueItems, type OutboxItem } from '~/db/outbox';
import { createCoalescedTask } from '~/lib/createCoalescedTask';

import { outboxHandlers } from './handlers';
import { FIRST_RETRY_DELAY_MS } from './retrySchedule';
import { sendItem, type SendOutcome } from './sendItem';
import type { SyncContext } from './types';

/** Small requests overlap to hide latency. Uploads go one at a time, to finish on a slow link. */
const MAX_CONCURRENT_REQUESTS = 6;
const MAX_CONCURRENT_UPLOADS = 1;

export interface SenderState {
  sendingItems: readonly OutboxItem[];
  /** Why nothing is being sent until the next attempt: 'unreachable', or a database error's code. */
  pauseCode: string | null;
}

interface SenderOptions {
  clock: Clock;
  /** Returns null while nothing may be sent: offline, stopped, or waiting for sign-in. */
  getContext(): SyncContext | null;
  canUpload(): boolean;
  /** Called when sending stops, with the distinct outcomes since the previous call. */
  onIdle(outcomes: ReadonlySet<SendOutcome>): void;
}

function listSendableKinds(accountId: string): string[] {
  return Object.entries(outboxHandlers)
    .filter(([, handler]) => accountId !== VISITOR_ACCOUNT_ID || handler.isAllowedForVisitors)
    .map(([kind]) => kind);
}

/** Starts due outbox items as request slots become free, and sets a timer for the next one. */
export function createOutboxSender({ clock, getContext, canUpload, onIdle }: SenderOptions) {
  const store = createStore<SenderState>(() => ({ sendingItems: [], pauseCode: null }));
  const attempts = new Map<OutboxItem, Promise<void>>();
  let outcomes = new Set<SendOutcome>();
  let cancelTimer = () => {};

  function scheduleResume(delayMs: number) {
    cancelTimer();
    cancelTimer = clock.startTimer(() => void resumeSending(), delayMs);
  }

  function pauseSending(pauseCode: string) {
    store.setState({ pauseCode });
    if (getContext()) scheduleResume(FIRST_RETRY_DELAY_MS);
  }

  async function attemptItem(context: SyncContext, item: OutboxItem) {
    try {
      const outcome = await sendItem(context, outboxHandlers[item.kind], item);
      outcomes.add(outcome);
      if (outcome === 'unreachable' || outcome === 'unauthorized')
        pauseIfSameSession(context, outcome);
    } catch (error) {
      pauseSending(getErrorCode(error));
    }
    attempts.delete(item);
    void dispatchItems();
  }

  /** A request that outlives its session says nothing about the session that followed it. */
  function pauseIfSameSession(context: SyncContext, pauseCode: string) {
    if (getContext()?.api === context.api) pauseSending(pauseCode);
  }

  async function fillSlots(context: SyncContext, hasUploads: boolean, now: number) {
    const sendingItems = [...attempts.keys()];
    const slotCount = hasUploads ? MAX_CONCURRENT_UPLOADS : MAX_CONCURRENT_REQUESTS;
    const limit = slotCount - sendingItems.filter((item) => item.hasUploads === hasUploads).length;
    if (limit === 0) return;
    const items = await listDueItems(context.database, {
      accountId: context.accountId,
      kinds: listSendableKinds(context.accountId),
      hasUploads,
      // Two requests for one record could reach the server in the wrong order.
      excludedTargetIds: sendingItems.map((item) => item.targetId),
      now,
      limit,
    });
    for (const item of items) attempts.set(item, attemptItem(context, item));
  }

  async function startDueItems(context: SyncContext) {
    const now = clock.now().getTime();
    await fillSlots(context, false, now);
    if (canUpload()) await fillSlots(context, true, now);
    const nextDueAt = await getNextDueTime(context.database, context.accountId, now);
    if (nextDueAt !== null && !store.getState().pauseCode && getContext()) {
      scheduleResume(Math.max(nextDueAt - clock.now().getTime(), 0));
    }
  }

  const dispatchItems = createCoalescedTask(async () => {
    const context = getContext();
    if (context && !store.getState().pauseCode) {
      await startDueItems(context).catch((error: unknown) => pauseSending(getErrorCode(error)));
    }
    store.setState({ sendingItems: [...attempts.keys()] });
    if (attempts.size === 0 && outcomes.size > 0) {
      onIdle(outcomes);
      outcomes = new Set();
    }
  });

  /** Ends a pause and starts the items that are due. */
  function resumeSending(): Promise<void> {
    cancelTimer();
    store.setState({ pauseCode: null });
    return dispatchItems();
  }

  return {
    store,
    resumeSending,
    cancelTimer: () => cancelTimer(),
    async waitUntilIdle(): Promise<void> {
      do {
        await Promise.all(attempts.values());
        await dispatchItems();
      } while (attempts.size > 0);
    },
  };
}
