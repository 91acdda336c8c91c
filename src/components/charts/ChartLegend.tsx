import sum from 'lodash/sum';
import { View } from 'react-native';

import { useFormat } from '~/hooks/useFormat';

import { Text } from '../Text';
import type { ChartSeries } from './BarChart';

/** Each series' colour, name and total. */
export function ChartLegend({ series }: { series: ChartSeries[] }) {
  const { formatNumber } = useFormat();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {series.map(({ label, color, values }) => (
        <View key={label} accessible className="max-w-full flex-row items-center gap-1.5">
          <View className="h-3 w-3 rounded-sm" style={{ backgroundColor: color }} />
          <Text variant="caption" tone="secondary" className="shrink">
            {label}
          </Text>
          <Text variant="caption" weight="semibold">
            {formatNumber(sum(values))}
          </Text>
        </View>
      ))}
    </View>
  );
}
