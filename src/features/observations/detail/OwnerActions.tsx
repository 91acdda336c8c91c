import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/IconButton';
import type { OwnRecord } from '~/db/recordTypes';
import { useDeleteRecord } from '~/features/records/useDeleteRecord';
import { useRecordNavigation } from '~/features/records/useRecordNavigation';

/** The header buttons of an own record's detail screen. */
export function OwnerActions({ record }: { record: OwnRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openForm } = useRecordNavigation();
  const deleteRecord = useDeleteRecord();

  function deleteAndClose() {
    navigation.goBack();
    void deleteRecord(record.id);
  }

  return (
    <>
      <IconButton
        variant="filled"
        tone="brand"
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => openForm(record)}
      />
      <IconButton
        variant="filled"
        tone="danger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={deleteAndClose}
      />
    </>
  );
}
