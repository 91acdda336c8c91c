import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode } from '~/api/errors';
import { getErrorMessage } from '~/api/getErrorMessage';
import { EmptyState } from '~/components/states/EmptyState';

/** Replaces the app when it cannot start or a screen throws. */
export function FailureView({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const isStorageFull = getErrorCode(error) === 'phone_storage_full';
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('common.crashTitle')}
        message={isStorageFull ? getErrorMessage(error, t) : t('common.crashMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </View>
  );
}
