import type { Clock } from '~/adapters/clock/types';

/** Keystrokes within this time share one write. */
export const DRAFT_WRITE_DELAY_MS = 500;

export interface DraftWriter {
  schedule(): void;
  /** Performs a scheduled write now. */
  flush(): Promise<void>;
  /** Drops a scheduled write and ignores later ones. */
  close(): void;
  isClosed(): boolean;
}

/** `writeDraft` stores the form's current values and must not reject. */
export function createDraftWriter(clock: Clock, writeDraft: () => Promise<void>): DraftWriter {
  let cancelTimer: (() => void) | null = null;
  let isClosed = false;

  function clearTimer() {
    cancelTimer?.();
    cancelTimer = null;
  }

  async function flush() {
    if (!cancelTimer) return;
    clearTimer();
    await writeDraft();
  }

  return {
    flush,
    schedule() {
      if (!isClosed) cancelTimer ??= clock.startTimer(flush, DRAFT_WRITE_DELAY_MS);
    },
    close() {
      isClosed = true;
      clearTimer();
    },
    isClosed: () => isClosed,
  };
}
