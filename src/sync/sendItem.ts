import { getErrorCode, hasStatus, NetworkError } from '~/api/errors';
import { deleteItem, type OutboxItem, recordFailure, resetItems } from '~/db/outbox';

import { getRetryDelayMs } from './retrySchedule';
import type { OutboxHandler, SendResult, SyncContext } from './types';

/**
 * 'progressed': one of several requests succeeded. 'conflicted': failed, and the server holds a
 * newer version. 'unauthorized' and 'unreachable' leave the item unchanged.
 */
export type SendOutcome =
  | 'completed'
  | 'needsPull'
  | 'progressed'
  | 'failed'
  | 'conflicted'
  | 'unauthorized'
  | 'unreachable';

const HEALTH_TIMEOUT_MS = 10_000;

async function isServerReachable({ api }: SyncContext): Promise<boolean> {
  try {
    await api.request((client) => client.GET('/health'), { timeoutMs: HEALTH_TIMEOUT_MS });
    return true;
  } catch {
    return false;
  }
}

async function handleFailure(
  context: SyncContext,
  item: OutboxItem,
  error: unknown,
): Promise<SendOutcome> {
  if (hasStatus(error, 401)) return 'unauthorized';
  // A missing response counts as an attempt only if the server answers other requests.
  if (error instanceof NetworkError && !(await isServerReachable(context))) return 'unreachable';

  const delayMs = getRetryDelayMs(error, item.failureCount);
  await recordFailure(context.database, item.id, {
    errorCode: getErrorCode(error),
    dueAt: delayMs === null ? null : context.clock.now().getTime() + delayMs,
  });
  return hasStatus(error, 409) ? 'conflicted' : 'failed';
}

/** Makes one attempt and stores its outcome. Rejects only when the database cannot be written. */
export async function sendItem(
  context: SyncContext,
  handler: OutboxHandler,
  item: OutboxItem,
): Promise<SendOutcome> {
  let result: SendResult;
  try {
    result = await handler.send(context, item);
  } catch (error) {
    return handleFailure(context, item, error);
  }

  await context.database.transaction(async (transaction) => {
    if (result.isComplete) await deleteItem(transaction, item.id);
    else await resetItems(transaction, [item.id]);
    await result.commit?.(transaction);
  });
  if (result.needsPull) return 'needsPull';
  return result.isComplete ? 'completed' : 'progressed';
}
