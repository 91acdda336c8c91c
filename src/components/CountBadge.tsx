import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '~/hooks/useFormat';

import { Text } from './Text';

/** The number of new items, or nothing for 0. Its label becomes part of its control's name. */
export function CountBadge({ count }: { count: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t('common.newItemCount', { total: count })}
      className="h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1"
    >
      <Text variant="caption" weight="semibold" tone="on-danger" isFixedSize>
        {formatNumber(count)}
      </Text>
    </View>
  );
}
