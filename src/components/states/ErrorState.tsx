import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/getErrorMessage';
import { useIsOnline } from '~/services/useIsOnline';

import { EmptyState } from './EmptyState';

/** Fills a screen whose data could not be loaded: the cause, and a retry. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone={isOnline ? 'warning' : 'neutral'}
      title={t(isOnline ? 'common.loadFailed' : 'common.offlineTitle')}
      message={isOnline ? getErrorMessage(error, t) : t('common.offlineMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
