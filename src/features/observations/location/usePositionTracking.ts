import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '~/hooks/useAdapters';

import type { Pin } from './coordinates';
import { trackPosition, type TrackingResult } from './trackPosition';

export type TrackingStatus = 'idle' | 'searching' | TrackingResult;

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

  return { status, start: () => setStatus('searching'), stop: () => setStatus('idle') };
}
