import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import type { QueueEntry } from '~/db/syncQueue';
import { useReportedAction } from '~/hooks/useReportedAction';
import { useServices } from '~/services/useServices';
import { getResolution } from '~/sync/createQueueActions';

import { useRecordNavigation } from '../useRecordNavigation';

/** Sending the same content again cannot succeed after these errors. */
const EDITABLE_ERROR_CODES = [
  'invalid_request',
  'date_in_future',
  'unknown_species',
  'invalid_geometry',
  'self_intersecting_geometry',
  'too_many_vertices',
];

/** The actions for an item whose last attempt failed. */
export function QueueEntryActions({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const { queue } = useServices();
  const { openForm } = useRecordNavigation();
  const runAction = useReportedAction();
  const resolution = getResolution(entry);
  const { record, errorCode } = entry;

  return (
    <View className="flex-row flex-wrap gap-2">
      {record && errorCode && EDITABLE_ERROR_CODES.includes(errorCode) && (
        <Button
          isCompact
          variant="tonal"
          icon="create-outline"
          className="grow"
          label={t('common.edit')}
          onPress={() => openForm(record)}
        />
      )}
      <Button
        isCompact
        variant="tonal"
        icon={resolution === 'retry' ? 'refresh' : 'cloud-upload-outline'}
        className="max-w-full grow"
        label={t(`sync.resolutions.${resolution}`)}
        onPress={() => void runAction(() => queue[resolution](entry))}
      />
    </View>
  );
}
