import type { Clock } from '~/adapters/clock/types';
import type { Location, LocationFix } from '~/adapters/location/types';

import { createEmitter } from './createEmitter';
import { createFakePermission, type FakePermission } from './createFakePermission';

/** Bengaluru. */
export const DEFAULT_FIX = { lat: 12.9716, lng: 77.5946, accuracyM: 8 };

export interface FakeLocation extends Location, FakePermission {
  /**
   * Reports `fix` to current watchers and to each later one. Omitted fields come from
   * `DEFAULT_FIX` and the clock. Null means that there is no signal.
   */
  setFix(fix: Partial<LocationFix> | null): void;
  setServiceEnabled(isServiceEnabled: boolean): void;
  getWatcherCount(): number;
  removeListeners(): void;
}

export function createFakeLocation(clock: Clock): FakeLocation {
  const permission = createFakePermission();
  const watchers = createEmitter<LocationFix>();
  let currentFix: Partial<LocationFix> | null = DEFAULT_FIX;
  let isServiceEnabled = true;

  const buildFix = (fix: Partial<LocationFix>) => ({
    ...DEFAULT_FIX,
    measuredAt: clock.now(),
    ...fix,
  });

  return {
    ...permission,
    isServiceEnabled: async () => isServiceEnabled,
    watchPosition(onFix, onError) {
      const unsubscribe = watchers.subscribe(onFix);
      let isStopped = false;
      void permission.getPermission().then((status) => {
        if (isStopped) return;
        if (status !== 'granted' || !isServiceEnabled) {
          unsubscribe();
          onError(new Error(`Location is unavailable: ${status}, service ${isServiceEnabled}`));
        } else if (currentFix) {
          onFix(buildFix(currentFix));
        }
      });
      return () => {
        isStopped = true;
        unsubscribe();
      };
    },
    setFix(fix) {
      currentFix = fix;
      if (fix) watchers.emit(buildFix(fix));
    },
    setServiceEnabled(value) {
      isServiceEnabled = value;
    },
    getWatcherCount: watchers.getListenerCount,
    removeListeners: watchers.removeListeners,
  };
}
