import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '~/hooks/useAdapters';
import { getIndiaDay, toIndiaInstant } from '~/lib/dates';

import { Button } from '../Button';
import { DateField } from '../forms/DateField';
import { ChoiceRow } from '../lists/ChoiceRow';
import { Sheet, type SheetProps } from './Sheet';

type Props = SheetProps & {
  title: string;
  /** Selecting one closes the sheet. */
  presets: { label: string; isSelected: boolean; onSelect: () => void }[];
  /** Days are YYYY-MM-DD in India. */
  range: { from?: string; to?: string };
  earliestDay?: string;
  onChangeFrom: (day: string) => void;
  onChangeTo: (day: string) => void;
};

/** Chooses a period up to today, from presets or by its first and last day. */
export function DayRangeSheet(props: Props) {
  const { presets, range, earliestDay, onChangeFrom, onChangeTo, ...sheet } = props;
  const { t } = useTranslation();
  const dateLimits = {
    minimumDate: earliestDay ? toIndiaInstant(earliestDay) : undefined,
    maximumDate: useAdapters().clock.now(),
  };

  return (
    <Sheet {...sheet}>
      {presets.map(({ label, isSelected, onSelect }) => (
        <ChoiceRow
          key={label}
          label={label}
          isSelected={isSelected}
          onPress={() => {
            onSelect();
            sheet.onClose();
          }}
        />
      ))}
      <View className="gap-3 px-4 pt-3">
        <DateField
          {...dateLimits}
          label={t('common.from')}
          value={range.from ? toIndiaInstant(range.from) : undefined}
          onChange={(date) => onChangeFrom(getIndiaDay(date))}
        />
        <DateField
          {...dateLimits}
          label={t('common.to')}
          value={range.to ? toIndiaInstant(range.to) : undefined}
          onChange={(date) => onChangeTo(getIndiaDay(date))}
        />
        <Button label={t('common.done')} onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}
