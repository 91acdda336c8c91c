import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '~/components/overlays/ToastProvider';
import {
  usePositionTracking,
  type TrackingStatus,
} from '~/features/observations/location/usePositionTracking';
import { useAdapters } from '~/hooks/useAdapters';
import type { Coordinates } from '~/lib/geoJson';

/** Finds the user on request. `onFirstFix` runs once per request, so later fixes move only the dot. */
export function useUserPosition(onFirstFix: (position: Coordinates) => void) {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const showToast = useToast();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const hasFix = useRef(false);

  const tracking = usePositionTracking((pin) => {
    setPosition(pin);
    if (!hasFix.current) onFirstFix(pin);
    hasFix.current = true;
  });

  const handleStatus = useEffectEvent((status: TrackingStatus) => {
    if (status !== 'searching') hasFix.current = false;
    if (status === 'blocked') {
      const action = { label: t('common.openSettings'), onPress: () => dialogs.openAppSettings() };
      showToast({ message: t('map.location.denied'), action });
    } else if (status === 'denied' || status === 'disabled' || status === 'timedOut') {
      showToast({ message: t(`map.location.${status}`) });
    }
  });
  useEffect(() => handleStatus(tracking.status), [tracking.status]);

  return { position, tracking };
}
