import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/Notice';
import { OpenSettingsButton } from '~/components/OpenSettingsButton';

import type { TrackingStatus } from './usePositionTracking';

/** Explains why GPS gave no position. Renders nothing for any other status. */
export function TrackingNotice({ status }: { status: TrackingStatus }) {
  const { t } = useTranslation();
  if (status === 'idle' || status === 'searching' || status === 'located') return null;

  return (
    <Notice
      tone="warning"
      icon="location-outline"
      message={t(`observations.location.${status === 'blocked' ? 'denied' : status}`)}
    >
      {status === 'blocked' && <OpenSettingsButton />}
    </Notice>
  );
}
