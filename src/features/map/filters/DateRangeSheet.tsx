import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { subYears } from 'date-fns/subYears';
import { useTranslation } from 'react-i18next';

import { DayRangeSheet } from '~/components/overlays/DayRangeSheet';
import type { SheetProps } from '~/components/overlays/Sheet';
import { useAdapters } from '~/hooks/useAdapters';
import { getIndiaDay } from '~/lib/dates';

import type { MapFilters } from './mapFilters';

type DateRange = Pick<MapFilters, 'from' | 'to'>;

interface DateRangeSheetProps extends SheetProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeSheet({ range: { from, to }, onChange, ...sheet }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const now = useAdapters().clock.now();
  // Each period includes today.
  const presets = [
    { label: t('map.filters.anyTime'), from: undefined },
    { label: t('map.filters.last30Days'), from: getIndiaDay(subDays(now, 29)) },
    { label: t('map.filters.last12Months'), from: getIndiaDay(addDays(subYears(now, 1), 1)) },
  ];

  // A day beyond the other end of the range opens that end, so the range is never reversed.
  const setFrom = (day: string) => onChange({ from: day, to: to && to >= day ? to : undefined });
  const setTo = (day: string) =>
    onChange({ from: from && from <= day ? from : undefined, to: day });

  return (
    <DayRangeSheet
      {...sheet}
      title={t('map.filters.dates')}
      presets={presets.map((preset) => ({
        label: preset.label,
        isSelected: from === preset.from && to === undefined,
        onSelect: () => onChange({ from: preset.from, to: undefined }),
      }))}
      range={{ from, to }}
      onChangeFrom={setFrom}
      onChangeTo={setTo}
    />
  );
}
