import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/getErrorMessage';
import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import type { OwnRecord } from '~/db/recordTypes';

export function SyncFailureNotice({ record }: { record: OwnRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (record.status !== 'failed') return null;

  return (
    <Notice tone="danger" message={getErrorMessage(record.syncError, t)}>
      <Button
        isCompact
        variant="outline"
        label={t('observations.detail.openQueue')}
        onPress={() => navigation.navigate('SyncQueue')}
      />
    </Notice>
  );
}
