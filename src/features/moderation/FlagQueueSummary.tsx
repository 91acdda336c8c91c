import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '~/components/IconTile';
import { Text } from '~/components/Text';
import type { OutboxItem } from '~/db/outbox';
import { useFormat } from '~/hooks/useFormat';
import { queuedFlagSchema } from '~/sync/handlers/flagHandler';

import { formatFlagReason } from './flagReasons';

/** Describes an unsent flag in the Sync Queue. */
export function FlagQueueSummary({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { targetTitle, reason } = queuedFlagSchema.parse(item.payload);
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <IconTile icon="flag-outline" tone="warning" size={56} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {targetTitle}
        </Text>
        <Text variant="caption" tone="muted">
          {formatFlagReason(reason, t)} · {formatDate(item.createdAt)}
        </Text>
      </View>
    </View>
  );
}
