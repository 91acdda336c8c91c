import type { Clock } from '~/adapters/clock/types';
import type { Location, LocationFix } from '~/adapters/location/types';

import { isZeroPosition, UNKNOWN_ACCURACY_M, type Pin } from './coordinates';

/** A cold GPS start without mobile data can take most of a minute. */
export const TRACKING_TIMEOUT_MS = 60_000;
const MAX_FIX_AGE_MS = 60_000;
/** Tracking ends at this accuracy, to save the battery and to keep the pin from drifting. */
const TARGET_ACCURACY_M = 10;

export type TrackingResult = 'located' | 'denied' | 'blocked' | 'disabled' | 'timedOut';

interface TrackingListeners {
  /** Called with the first usable fix and with each more accurate one. */
  onPin(pin: Pin): void;
  onEnd(result: TrackingResult): void;
}

/**
 * Asks for the location permission and watches the position until a fix is accurate enough or the
 * timeout passes. Returns a function that cancels; no listener is called after it.
 */
export function trackPosition(
  { location, clock }: { location: Location; clock: Clock },
  { onPin, onEnd }: TrackingListeners,
): () => void {
  let isActive = true;
  let bestAccuracyM: number | null = null;
  let stopWatching: (() => void) | undefined;
  let cancelTimer: (() => void) | undefined;

  function cancelTracking() {
    isActive = false;
    stopWatching?.();
    cancelTimer?.();
  }

  function endTracking(result: TrackingResult) {
    if (!isActive) return;
    cancelTracking();
    onEnd(result);
  }

  function endWithBestFix() {
    endTracking(bestAccuracyM === null ? 'timedOut' : 'located');
  }

  function handleFix(fix: LocationFix) {
    const isStale = clock.now().getTime() - fix.measuredAt.getTime() > MAX_FIX_AGE_MS;
    if (!isActive || isStale || isZeroPosition(fix)) return;
    const accuracyM = fix.accuracyM ?? Infinity;
    if (bestAccuracyM !== null && accuracyM >= bestAccuracyM) return;

    bestAccuracyM = accuracyM;
    onPin({ lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM ?? UNKNOWN_ACCURACY_M });
    if (accuracyM <= TARGET_ACCURACY_M) endTracking('located');
  }

  async function startTracking() {
    const permission = await location.requestPermission();
    if (permission !== 'granted')
      return endTracking(permission === 'blocked' ? 'blocked' : 'denied');
    if (!(await location.isServiceEnabled())) return endTracking('disabled');
    if (!isActive) return;

    cancelTimer = clock.startTimer(endWithBestFix, TRACKING_TIMEOUT_MS);
    stopWatching = location.watchPosition(handleFix, endWithBestFix);
    // A fix that arrives during the call above ends tracking before `stopWatching` is assigned.
    if (!isActive) stopWatching();
  }

  startTracking().catch(endWithBestFix);
  return cancelTracking;
}
