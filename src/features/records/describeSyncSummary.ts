import type { TFunction } from 'i18next';

import { getErrorMessage } from '~/api/getErrorMessage';
import type { IconName } from '~/components/Icon';
import type { StatusTone } from '~/components/tones';
import type { SyncSummary } from '~/sync/getSyncSummary';

const APPEARANCES: Record<SyncSummary['kind'], { icon: IconName; tone: StatusTone }> = {
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  signIn: { icon: 'log-in-outline', tone: 'warning' },
  expired: { icon: 'log-in-outline', tone: 'warning' },
  paused: { icon: 'warning-outline', tone: 'warning' },
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  wifi: { icon: 'wifi-outline', tone: 'neutral' },
  retrying: { icon: 'time-outline', tone: 'neutral' },
};

function getText(summary: SyncSummary, t: TFunction): string {
  switch (summary.kind) {
    case 'expired':
      return t('sync.summary.expired');
    case 'paused':
      return getErrorMessage(summary, t);
    case 'offline':
      return summary.count === 0
        ? t('sync.summary.offline')
        : t('sync.summary.offlineWithItems', { count: summary.count });
    default:
      return t(`sync.summary.${summary.kind}`, { count: summary.count });
  }
}

export function describeSyncSummary(summary: SyncSummary, t: TFunction) {
  return { ...APPEARANCES[summary.kind], text: getText(summary, t) };
}
