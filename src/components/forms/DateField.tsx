import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useAdapters } from '~/hooks/useAdapters';
import { useFormat } from '~/hooks/useFormat';
import { useLanguage } from '~/hooks/useLanguage';
import { getLocale } from '~/lib/languages';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

type Props = FieldProps & {
  label: string;
  mode?: 'date' | 'time';
  value: Date | undefined;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
};

/** Picks a day or a time in India. Give it the full width: on iOS the picker opens inline. */
export function DateField(props: Props) {
  const { mode = 'date', value, minimumDate, maximumDate, onChange, className, ...field } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const language = useLanguage();
  const { clock, dateTimePicker } = useAdapters();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);

  return (
    <View className={className}>
      <PickerField
        {...field}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        value={value && formatDate(value, mode === 'date' ? 'longDay' : 'time')}
        onPress={() => {
          Keyboard.dismiss();
          setPickerValue(value ?? clock.now());
        }}
      />
      {pickerValue && (
        <dateTimePicker.PickerView
          mode={mode}
          value={pickerValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={getLocale(language)}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={(pickedValue) => {
            setPickerValue(null);
            onChange(pickedValue);
          }}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </View>
  );
}
