import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '~/components/layout/Card';
import { Text } from '~/components/Text';
import type { OwnRecord } from '~/db/recordTypes';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';

import { RecordStatusBadge } from '../RecordStatusBadge';
import { RecordThumbnail } from '../RecordThumbnail';
import { useRecordDescription } from '../useRecordDescription';
import { useRecordNavigation } from '../useRecordNavigation';
import { GRID_COLUMN_COUNT } from './buildListItems';

const RecordTile = memo(function RecordTile({ record }: { record: OwnRecord }) {
  const { openDetail } = useRecordNavigation();
  const { title, isTitleItalic, facts, group } = useRecordDescription(record);

  return (
    <Card onPress={() => openDetail(record)} className="grow">
      <RecordThumbnail record={record} group={group} />
      <View className="px-2.5 py-2">
        <Text variant="small" weight="semibold" isItalic={isTitleItalic} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {facts}
        </Text>
      </View>
      {record.status !== 'synced' && (
        <View className="absolute inset-x-2 top-2">
          <RecordStatusBadge status={record.status} review={record.serverCopy?.review} />
        </View>
      )}
    </Card>
  );
});

/** One row of the photo grid. A narrow layout stacks the tiles, so that a long name stays whole. */
export function RecordTiles({ records }: { records: readonly OwnRecord[] }) {
  const isNarrow = useIsNarrowLayout();

  if (isNarrow) {
    return (
      <View className="gap-2">
        {records.map((record) => (
          <RecordTile key={record.id} record={record} />
        ))}
      </View>
    );
  }
  return (
    <View className="flex-row gap-2">
      {records.map((record) => (
        <View key={record.id} className="flex-1">
          <RecordTile record={record} />
        </View>
      ))}
      {records.length < GRID_COLUMN_COUNT && <View className="flex-1" />}
    </View>
  );
}
