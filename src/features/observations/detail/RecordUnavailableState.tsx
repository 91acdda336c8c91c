import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/states/EmptyState';

export function RecordUnavailableState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="neutral"
      title={t('observations.detail.goneTitle')}
      message={t('observations.detail.goneMessage')}
      action={{ label: t('common.back'), onPress: navigation.goBack }}
    />
  );
}
