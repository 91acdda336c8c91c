import { useTranslation } from 'react-i18next';

import { apiLimits } from '~/api/generated/limits';
import { DayRangeSheet } from '~/components/overlays/DayRangeSheet';
import type { SheetProps } from '~/components/overlays/Sheet';
import { useAdapters } from '~/hooks/useAdapters';
import { getIndiaDay } from '~/lib/dates';

import { PERIOD_PRESETS, resolvePeriod, type PeriodChoice } from './selection';

type Props = SheetProps & { period: PeriodChoice; onChange: (period: PeriodChoice) => void };

export function PeriodSheet({ period, onChange, ...sheet }: Props) {
  const { t } = useTranslation();
  const now = useAdapters().clock.now();
  const range = resolvePeriod(period, getIndiaDay(now));

  // A day beyond the other end moves that end too, so the range is never reversed.
  const setFrom = (from: string) => onChange({ from, to: range.to < from ? from : range.to });
  const setTo = (to: string) => onChange({ from: range.from > to ? to : range.from, to });

  return (
    <DayRangeSheet
      {...sheet}
      title={t('insights.period')}
      presets={PERIOD_PRESETS.map((preset) => ({
        label: t(`insights.periods.${preset}`),
        isSelected: preset === period,
        onSelect: () => onChange(preset),
      }))}
      range={range}
      earliestDay={apiLimits.earliestObservationDay}
      onChangeFrom={setFrom}
      onChangeTo={setTo}
    />
  );
}
