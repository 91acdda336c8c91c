import { clsx } from 'clsx';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '~/hooks/useFormat';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';
import { useLanguage } from '~/hooks/useLanguage';
import { formatMonthName, getSeasonOfMonth, MONTHS_IN_SEASON_ORDER, SEASONS } from '~/lib/dates';
import { SEASON_TINTS } from '~/theme/chartColors';
import { useTheme } from '~/theme/ThemeProvider';

import { Icon } from '../Icon';
import { SEASON_ICONS } from '../seasonIcons';
import { Text } from '../Text';
import { BarChart, type ChartSeries } from './BarChart';
import { ChartLegend } from './ChartLegend';

type Props = {
  /** Each has twelve values, January first. */
  series: ChartSeries[];
  hasLegend?: boolean;
};

/** Counts by month of the year, banded by season, with each season's total as text. */
export function MonthChart({ series, hasLegend = series.length > 1 }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const language = useLanguage();
  const { formatNumber } = useFormat();
  const { scheme } = useTheme();
  const getMonthTotal = (month: number) => sumBy(series, ({ values }) => values[month - 1] ?? 0);

  function describeMonth(month: number): string {
    const parts = series.flatMap(({ label, values }) => {
      const value = values[month - 1];
      return hasLegend && value ? [`${label} ${formatNumber(value)}`] : [];
    });
    const total = `${formatMonthName(month, language, 'longMonth')} ${formatNumber(getMonthTotal(month))}`;
    return parts.length > 0 ? `${total} (${parts.join(', ')})` : total;
  }

  const seasons = SEASONS.map((season) => {
    const months = MONTHS_IN_SEASON_ORDER.filter((month) => getSeasonOfMonth(month) === season);
    return {
      season,
      columnCount: months.length,
      total: sumBy(months, getMonthTotal),
      color: SEASON_TINTS[season][scheme],
      icon: SEASON_ICONS[season],
    };
  });

  return (
    <View className="gap-3">
      <BarChart
        columnLabels={MONTHS_IN_SEASON_ORDER.map((month) =>
          formatMonthName(month, language, 'narrowMonth'),
        )}
        series={series.map((entry) => ({
          ...entry,
          values: MONTHS_IN_SEASON_ORDER.map((month) => entry.values[month - 1] ?? 0),
        }))}
        bands={seasons}
        accessibilityLabel={MONTHS_IN_SEASON_ORDER.map(describeMonth).join('; ')}
      />
      {hasLegend && <ChartLegend series={series} />}
      <View className="flex-row flex-wrap gap-2">
        {seasons.map(({ season, total, color, icon }) => (
          <View
            key={season}
            accessible
            className={clsx(
              'flex-row items-center gap-1.5 rounded-lg px-2.5 py-1.5',
              isNarrow ? 'w-full' : 'grow basis-2/5',
            )}
            style={{ backgroundColor: color }}
          >
            <Icon name={icon} size={16} tone="secondary" />
            <Text variant="caption" tone="secondary" className="flex-1">
              {t(`common.seasons.${season}`)}
            </Text>
            <Text variant="small" weight="semibold">
              {formatNumber(total)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
