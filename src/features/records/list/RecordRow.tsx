import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/layout/Card';
import { SwipeRow } from '~/components/lists/SwipeRow';
import { Text } from '~/components/Text';
import type { OwnRecord } from '~/db/recordTypes';

import { RecordStatusBadge } from '../RecordStatusBadge';
import { RecordThumbnail } from '../RecordThumbnail';
import { useDeleteRecord } from '../useDeleteRecord';
import { useRecordDescription } from '../useRecordDescription';
import { useRecordNavigation } from '../useRecordNavigation';

export const CARD_RADIUS = 16;
export const ROW_THUMBNAIL_SIZE = 68;

export const RecordRow = memo(function RecordRow({ record }: { record: OwnRecord }) {
  const { t } = useTranslation();
  const { openDetail, openForm } = useRecordNavigation();
  const deleteRecord = useDeleteRecord();
  const { title, isTitleItalic, scientificName, facts, group } = useRecordDescription(record);

  return (
    <SwipeRow
      borderRadius={CARD_RADIUS}
      actions={[
        { label: t('common.edit'), icon: 'create-outline', onPress: () => openForm(record) },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => void deleteRecord(record.id),
        },
      ]}
    >
      <Card onPress={() => openDetail(record)} className="flex-row items-center gap-3 p-2.5">
        <RecordThumbnail record={record} group={group} size={ROW_THUMBNAIL_SIZE} />
        <View className="flex-1">
          <Text weight="semibold" isItalic={isTitleItalic} numberOfLines={2}>
            {title}
          </Text>
          {scientificName && (
            <Text variant="small" tone="muted" isItalic numberOfLines={1}>
              {scientificName}
            </Text>
          )}
          <View className="mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="caption" tone="muted">
              {facts}
            </Text>
            <RecordStatusBadge status={record.status} review={record.serverCopy?.review} />
          </View>
        </View>
      </Card>
    </SwipeRow>
  );
});
