import { View } from 'react-native';
import { Area, CartesianChart, Line } from 'victory-native';

import { AxisLabel } from '~/components/charts/AxisLabel';
import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/theme/ThemeProvider';

import { getLineChartDomain } from '../document/chartScales';
import type { LineChartData, Table } from '../document/types';

const PLOT_HEIGHT = 132;

/** Labels are native text, because Skia does not shape Indic scripts. */
export function LineChart({ chart, table }: { chart: LineChartData; table: Table }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const { xMaximum, yMaximum } = getLineChartDomain(chart);
  const yTicks = [yMaximum, yMaximum / 2, 0];
  const description = table.rows
    .map((cells) => cells.map(({ text }) => text).join(': '))
    .join('; ');

  return (
    <View accessible role="img" aria-label={`${chart.yLabel}. ${description}`} className="gap-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AxisLabel text={chart.yLabel} />
        {chart.reference && (
          <View className="flex-row items-center gap-1.5">
            <View className="h-0.5 w-4 bg-warning" />
            <AxisLabel text={chart.reference.label} />
          </View>
        )}
      </View>
      <View className="flex-row gap-1.5">
        <View style={{ height: PLOT_HEIGHT }}>
          <View className="-my-2 flex-1 items-end justify-between">
            {yTicks.map((tick) => (
              <AxisLabel key={tick} text={formatNumber(tick)} />
            ))}
          </View>
        </View>
        <View className="flex-1">
          <View style={{ height: PLOT_HEIGHT }}>
            <View className="absolute inset-0 justify-between">
              {yTicks.map((tick) => (
                <View key={tick} className="h-px bg-control opacity-30" />
              ))}
            </View>
            {chart.reference && (
              <View
                className="absolute inset-x-0 h-0.5 bg-warning"
                style={{ top: PLOT_HEIGHT * (1 - chart.reference.y / yMaximum) }}
              />
            )}
            {/* No domainPadding: the library rounds a padded domain outwards, off the grid lines. */}
            <CartesianChart
              data={chart.points}
              xKey="x"
              yKeys={['y']}
              domain={{ x: [0, xMaximum], y: [0, yMaximum] }}
              yAxis={[{ lineWidth: 0, labelOffset: 0 }]}
            >
              {({ points, chartBounds }) => (
                <>
                  <Area
                    points={points.y}
                    y0={chartBounds.bottom}
                    color={colors.brand}
                    opacity={0.14}
                  />
                  <Line points={points.y} color={colors.brand} strokeWidth={2} strokeJoin="round" />
                </>
              )}
            </CartesianChart>
          </View>
          <View className="mt-1 flex-row justify-between">
            {[chart.xTicks.at(0), chart.xTicks.at(-1)].map((tick, index) => (
              <AxisLabel key={index} text={tick?.label ?? ''} />
            ))}
          </View>
          {chart.xLabel !== undefined && (
            <AxisLabel text={chart.xLabel} className="-mt-[18px] text-center" />
          )}
        </View>
      </View>
    </View>
  );
}
