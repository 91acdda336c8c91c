import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '~/api/getErrorMessage';
import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { Skeleton } from '~/components/states/Skeleton';

import { RecordHeading } from '../records/RecordHeading';
import { useOpenRecord } from '../records/useOpenRecord';
import { useRecordSummary } from '../records/useRecordSummary';

export function RecordDetails({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { record, error, refetch } = useRecordSummary(id);
  const openRecord = useOpenRecord();

  if (!record && error) {
    return (
      <Notice tone="warning" title={t('common.loadFailed')} message={getErrorMessage(error, t)}>
        <Button isCompact variant="outline" label={t('common.retry')} onPress={() => refetch()} />
      </Notice>
    );
  }
  if (!record) {
    return (
      <Skeleton>
        <View className="flex-row items-center gap-3">
          <View className="h-[104px] w-[104px] rounded-lg bg-pressed" />
          <View className="flex-1 gap-3">
            <View className="h-5 w-3/4 rounded bg-pressed" />
            <View className="h-4 w-1/2 rounded bg-pressed" />
          </View>
        </View>
        <View className="mt-3 h-12 rounded-xl bg-pressed" />
      </Skeleton>
    );
  }

  return (
    <>
      <RecordHeading record={record} isLarge />
      {record.isObscured && (
        <Notice icon="eye-off-outline" title={t('map.obscured')} message={t('map.obscuredHint')} />
      )}
      <Button
        label={t('map.openRecord')}
        onPress={() => {
          onClose();
          void openRecord(id);
        }}
      />
    </>
  );
}
