import sumBy from 'lodash/sumBy';
import { View } from 'react-native';
import { CartesianChart, StackedBar } from 'victory-native';

import { useFormat } from '~/hooks/useFormat';

import { Icon, type IconName } from '../Icon';
import { AxisLabel } from './AxisLabel';
import { getAxisMaximum } from './getAxisMaximum';

const PLOT_HEIGHT = 132;
const BAR_CORNERS = { topLeft: 3, topRight: 3 };

export interface ChartSeries {
  label: string;
  color: string;
  /** One value for each column. */
  values: number[];
}

/** A tinted background behind consecutive columns. */
export interface ChartBand {
  columnCount: number;
  color: string;
  icon: IconName;
}

type Props = {
  /** A short label under each column; an empty one leaves a gap. */
  columnLabels: string[];
  /** Stacked from the bottom up. */
  series: ChartSeries[];
  bands?: ChartBand[];
  /** Stands for the whole chart in a screen reader, so it states the values. */
  accessibilityLabel: string;
};

/** Stacked bars of counts. Labels are native text, because Skia does not shape Indic scripts. */
export function BarChart({ columnLabels, series, bands = [], accessibilityLabel }: Props) {
  const { formatNumber } = useFormat();
  const seriesKeys = series.map((_, index) => `series${index}`);
  const data = columnLabels.map((_, column): Record<string, number> => ({
    column,
    ...Object.fromEntries(
      seriesKeys.map((key, index) => [key, series[index]?.values[column] ?? 0]),
    ),
  }));
  const columnTotals = columnLabels.map((_, column) =>
    sumBy(series, ({ values }) => values[column] ?? 0),
  );
  const maximum = getAxisMaximum(Math.max(...columnTotals));
  const ticks = [maximum, maximum / 2, 0];

  return (
    <View accessible role="img" aria-label={accessibilityLabel} className="flex-row gap-1.5">
      <View className="mt-7" style={{ height: PLOT_HEIGHT }}>
        <View className="-my-2 flex-1 items-end justify-between">
          {ticks.map((tick) => (
            <AxisLabel key={tick} text={formatNumber(tick)} />
          ))}
        </View>
      </View>
      <View className="flex-1">
        <View className="pt-7">
          <View className="absolute inset-0 flex-row overflow-hidden rounded-t-lg">
            {bands.map(({ columnCount, color, icon }, index) => (
              <View
                key={index}
                className="items-center pt-1.5"
                style={{ flex: columnCount, backgroundColor: color }}
              >
                <Icon name={icon} size={16} tone="secondary" />
              </View>
            ))}
          </View>
          <View style={{ height: PLOT_HEIGHT }}>
            <View className="absolute inset-0 justify-between">
              {ticks.map((tick) => (
                <View key={tick} className="h-px bg-control opacity-30" />
              ))}
            </View>
            <CartesianChart
              data={data}
              xKey="column"
              yKeys={seriesKeys}
              domain={{ x: [-0.5, columnLabels.length - 0.5], y: [0, maximum] }}
              yAxis={[{ lineWidth: 0, labelOffset: 0 }]}
            >
              {({ points, chartBounds }) => (
                <StackedBar
                  chartBounds={chartBounds}
                  points={seriesKeys.map((key) => points[key] ?? [])}
                  colors={series.map(({ color }) => color)}
                  barWidth={(0.62 * (chartBounds.right - chartBounds.left)) / columnLabels.length}
                  barOptions={({ isTop }) => (isTop ? { roundedCorners: BAR_CORNERS } : {})}
                />
              )}
            </CartesianChart>
          </View>
        </View>
        <View className="mt-1 flex-row">
          {columnLabels.map((label, column) => (
            <View key={column} className="flex-1 items-center">
              <AxisLabel text={label} className="w-10 text-center" />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
