import { setImmediate as flushPromises } from 'node:timers/promises';

import type { Clock } from '~/adapters/clock/types';

/** In the past, so that a server on the real clock accepts records after the clock advances. */
export const DEFAULT_START_TIME = new Date('2025-07-15T10:00:00+05:30');

export interface FakeClock extends Clock {
  /** Moves time forward and runs the timers that fall due, in order. */
  advance(durationMs: number): Promise<void>;
  /** Changes the wall clock, as a user does in the settings. Timers keep their remaining delay. */
  setTime(time: Date): void;
  /** The remaining delay of each timer, shortest first. */
  getPendingDelaysMs(): number[];
  cancelTimers(): void;
}

export function createFakeClock(startTime = DEFAULT_START_TIME): FakeClock {
  const timers = new Set<{ dueAtMs: number; callback: () => void }>();
  let originMs = startTime.getTime();
  let elapsedMs = 0;

  const getSortedTimers = () => [...timers].sort((first, second) => first.dueAtMs - second.dueAtMs);

  return {
    now: () => new Date(originMs + elapsedMs),
    startTimer(callback, delayMs) {
      const timer = { dueAtMs: elapsedMs + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advance(durationMs) {
      const endMs = elapsedMs + durationMs;
      let [timer] = getSortedTimers();
      while (timer && timer.dueAtMs <= endMs) {
        timers.delete(timer);
        elapsedMs = timer.dueAtMs;
        timer.callback();
        await flushPromises();
        [timer] = getSortedTimers();
      }
      elapsedMs = endMs;
    },
    setTime(time) {
      originMs = time.getTime() - elapsedMs;
    },
    getPendingDelaysMs: () => getSortedTimers().map((timer) => timer.dueAtMs - elapsedMs),
    cancelTimers: () => timers.clear(),
  };
}
