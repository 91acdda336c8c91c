import sum from 'lodash/sum';
import { View } from 'react-native';

import { AxisLabel } from '~/components/charts/AxisLabel';
import { Text } from '~/components/Text';
import { useFormat } from '~/hooks/useFormat';
import { useLanguage } from '~/hooks/useLanguage';
import { formatMonthName } from '~/lib/dates';

import { getTintOpacity } from '../document/chartScales';
import { MONTH_NUMBERS } from '../document/summarySections';
import type { CalendarRow } from '../document/types';

/** A larger count does not fit a twelfth of the width. Its tint and the row's total remain. */
const MAX_PRINTED_COUNT = 999;

export function EventCalendar({ rows }: { rows: CalendarRow[] }) {
  const language = useLanguage();
  const { formatNumber } = useFormat();
  const describeRow = ({ label, values }: CalendarRow) => {
    const months = values.flatMap((value, index) =>
      value > 0
        ? `${formatMonthName(index + 1, language, 'longMonth')} ${formatNumber(value)}`
        : [],
    );
    return `${label}: ${months.join(', ')}`;
  };

  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row gap-0.5">
        {MONTH_NUMBERS.map((month) => (
          <AxisLabel
            key={month}
            text={formatMonthName(month, language, 'narrowMonth')}
            className="flex-1 text-center"
          />
        ))}
      </View>
      {rows.map((row) => (
        <View key={row.label} accessible role="img" aria-label={describeRow(row)} className="gap-1">
          <View className="flex-row justify-between gap-3">
            <Text variant="small" className="flex-1">
              {row.label}
            </Text>
            <Text variant="small" weight="semibold">
              {formatNumber(sum(row.values))}
            </Text>
          </View>
          <View className="flex-row gap-0.5">
            {row.values.map((value, index) => (
              <View
                key={index}
                className="h-7 flex-1 items-center justify-center overflow-hidden rounded bg-inset"
              >
                <View
                  className="absolute inset-0 bg-brand"
                  style={{ opacity: getTintOpacity(value, row.values) }}
                />
                {value > 0 && value <= MAX_PRINTED_COUNT && (
                  <Text variant="caption" isFixedSize>
                    {formatNumber(value)}
                  </Text>
                )}
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
