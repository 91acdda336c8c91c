import type { Clock } from './types';

export function createNativeClock(): Clock {
  return {
    now: () => new Date(),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
