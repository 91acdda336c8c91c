import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { apiLimits } from '~/api/generated/limits';
import { Button } from '~/components/Button';
import { DateField } from '~/components/forms/DateField';
import { ChoiceRow } from '~/components/lists/ChoiceRow';
import { Sheet, type SheetProps } from '~/components/overlays/Sheet';
import { useAdapters } from '~/hooks/useAdapters';
import { getIndiaDay, toIndiaInstant } from '~/lib/dates';

import { PERIOD_PRESETS, resolvePeriod, type PeriodChoice } from './selection';

type Props = SheetProps & { period: PeriodChoice; onChange: (period: PeriodChoice) => void };

export function PeriodSheet({ period, onChange, ...sheet }: Props) {
  const { t } = useTranslation();
  const now = useAdapters().clock.now();
  const range = resolvePeriod(period, getIndiaDay(now));

  // A day beyond the other end moves that end too, so the range is never reversed.
  const setDay = {
    from: (from: string) => onChange({ from, to: range.to < from ? from : range.to }),
    to: (to: string) => onChange({ from: range.from > to ? to : range.from, to }),
  };

  return (
    <Sheet {...sheet} title={t('insights.period')}>
      {PERIOD_PRESETS.map((preset) => (
        <ChoiceRow
          key={preset}
          label={t(`insights.periods.${preset}`)}
          isSelected={preset === period}
          onPress={() => {
            onChange(preset);
            sheet.onClose();
          }}
        />
      ))}
      <View className="gap-3 px-4 pt-3">
        {(['from', 'to'] as const).map((end) => (
          <DateField
            key={end}
            label={t(`map.filters.${end}`)}
            value={toIndiaInstant(range[end])}
            minimumDate={toIndiaInstant(apiLimits.earliestObservationDay)}
            maximumDate={now}
            onChange={(date) => setDay[end](getIndiaDay(date))}
          />
        ))}
        <Button label={t('common.done')} onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}
