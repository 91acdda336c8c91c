import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { getErrorMessage } from '~/api/getErrorMessage';
import { Card } from '~/components/layout/Card';
import { Spinner } from '~/components/Spinner';
import { Text } from '~/components/Text';
import type { OwnRecord } from '~/db/recordTypes';
import type { QueueEntry } from '~/db/syncQueue';
import { ImportQueueSummary } from '~/features/imports/ImportQueueSummary';
import { FlagQueueSummary } from '~/features/moderation/FlagQueueSummary';
import { useFormat } from '~/hooks/useFormat';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';
import { useServices } from '~/services/useServices';

import { RecordThumbnail } from '../RecordThumbnail';
import { useRecordDescription } from '../useRecordDescription';
import { useRecordNavigation } from '../useRecordNavigation';
import { DiscardButton } from './DiscardButton';
import { QueueEntryActions } from './QueueEntryActions';

function getOperationKey(entry: QueueEntry, record: OwnRecord) {
  if (entry.kind === 'deletion') return 'sync.deletion';
  const isEdit = record.serverCopy !== null || entry.errorCode === 'record_deleted';
  return isEdit ? 'sync.editedRecord' : 'sync.newRecord';
}

function EntrySummary({ entry, record }: { entry: QueueEntry; record: OwnRecord }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { title, isTitleItalic, group } = useRecordDescription(record);
  const { openDetail } = useRecordNavigation();
  const isNarrow = useIsNarrowLayout();
  const isDeleted = entry.kind === 'deletion' || entry.errorCode === 'record_deleted';
  const totalCount = record.photos.length;
  const sentCount = record.photos.filter((photo) => photo.key !== null).length;

  return (
    <Pressable
      role="button"
      disabled={isDeleted}
      onPress={() => openDetail(record)}
      className="flex-1 flex-row items-center gap-3 active:opacity-70"
    >
      {!isNarrow && <RecordThumbnail record={record} group={group} size={56} />}
      <View className="flex-1">
        <Text weight="semibold" isItalic={isTitleItalic} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {t(getOperationKey(entry, record))} · {formatDate(entry.createdAt)}
        </Text>
        {entry.hasUploads && (
          <Text variant="caption" tone="muted">
            {t('sync.photoProgress', { sentCount, totalCount })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export const QueueEntryCard = memo(function QueueEntryCard({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isSending = useStore(useServices().syncEngine.senderStore, ({ sendingItems }) =>
    sendingItems.some((item) => item.id === entry.id),
  );
  const { record, errorCode, dueAt } = entry;

  return (
    <Card className="gap-2.5 p-2.5">
      <View className="flex-row items-center gap-1">
        {record && <EntrySummary entry={entry} record={record} />}
        {(entry.kind === 'import' || entry.kind === 'importUndo') && (
          <ImportQueueSummary item={entry} />
        )}
        {entry.kind === 'flag' && <FlagQueueSummary item={entry} />}
        {isSending && (
          <View accessible aria-label={t('sync.sending')} className="w-6 items-center">
            <Spinner tone="link" />
          </View>
        )}
        <DiscardButton entry={entry} />
      </View>
      {errorCode && !isSending && (
        <>
          <View className="px-0.5">
            <Text variant="small" tone={dueAt === null ? 'danger' : 'secondary'}>
              {getErrorMessage({ code: errorCode }, t)}
            </Text>
            {dueAt !== null && dueAt > 0 && (
              <Text variant="caption" tone="muted">
                {t('sync.nextTry', { time: formatDate(dueAt, 'time') })}
              </Text>
            )}
          </View>
          <QueueEntryActions entry={entry} />
        </>
      )}
    </Card>
  );
});
