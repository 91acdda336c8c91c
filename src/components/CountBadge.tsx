import { View } from 'react-native';

import { useFormat } from '~/hooks/useFormat';

import { Text } from './Text';

/** The number of new items, or nothing for 0. The control that holds it puts it in its label. */
export function CountBadge({ count }: { count: number }) {
  const { formatNumber } = useFormat();
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className="h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1"
    >
      <Text variant="caption" weight="semibold" tone="on-danger" isFixedSize>
        {formatNumber(count)}
      </Text>
    </View>
  );
}
