import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '~/hooks/useAdapters';
import { useAppReturn } from '~/hooks/useAppReturn';

import type { Pin } from './coordinates';
import { trackPosition, type TrackingResult } from './trackPosition';

export type TrackingStatus = 'idle' | 'searching' | TrackingResult;

/** The results whose cause the user can remove in the phone's settings. */
const RESUMABLE_STATUSES: TrackingStatus[] = ['denied', 'blocked', 'disabled'];

export interface PositionTracking {
  status: TrackingStatus;
  start: () => void;
  stop: () => void;
}

export function usePositionTracking(
  onPin: (pin: Pin) => void,
  startsOnMount = false,
): PositionTracking {
  const { location, clock } = useAdapters();
  const [status, setStatus] = useState<TrackingStatus>(startsOnMount ? 'searching' : 'idle');
  const handlePin = useEffectEvent(onPin);
  const isSearching = status === 'searching';

  useEffect(() => {
    if (!isSearching) return;
    return trackPosition({ location, clock }, { onPin: (pin) => handlePin(pin), onEnd: setStatus });
  }, [isSearching, location, clock]);

  useAppReturn(async () => {
    if (!RESUMABLE_STATUSES.includes(status)) return;
    const isAvailable =
      (await location.getPermission()) === 'granted' && (await location.isServiceEnabled());
    // The user may have stopped tracking during the two reads above.
    if (isAvailable) setStatus((current) => (current === status ? 'searching' : current));
  });

  return { status, start: () => setStatus('searching'), stop: () => setStatus('idle') };
}
