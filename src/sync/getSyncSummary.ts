import type { QueueCounts } from '~/db/syncQueue';

export interface SyncConditions extends QueueCounts {
  sessionStatus: 'signedOut' | 'signedIn' | 'expired';
  isOnline: boolean;
  canUpload: boolean;
  isSending: boolean;
  pauseCode: string | null;
}

export type SyncSummary =
  | { kind: 'offline' | 'signIn' | 'failed' | 'sending' | 'retrying' | 'wifi'; count: number }
  | { kind: 'expired' }
  | { kind: 'paused'; code: string };

/** Returns the sync state with the highest priority, or null when there is none to report. */
export function getSyncSummary(conditions: SyncConditions): SyncSummary | null {
  const { totalCount, failedCount, retryCount, uploadCount, sessionStatus, pauseCode } = conditions;
  const pendingCount = totalCount - failedCount;
  const signInCount = totalCount - conditions.flagCount;

  if (!conditions.isOnline) return { kind: 'offline', count: totalCount };
  if (sessionStatus !== 'signedIn' && signInCount > 0) {
    return { kind: 'signIn', count: signInCount };
  }
  if (sessionStatus === 'expired') return { kind: 'expired' };
  if (pendingCount > 0 && pauseCode) return { kind: 'paused', code: pauseCode };
  if (pendingCount > 0 && conditions.isSending) return { kind: 'sending', count: pendingCount };
  if (failedCount > 0) return { kind: 'failed', count: failedCount };
  if (uploadCount > 0 && !conditions.canUpload) return { kind: 'wifi', count: uploadCount };
  if (retryCount > 0) return { kind: 'retrying', count: retryCount };
  return null;
}
