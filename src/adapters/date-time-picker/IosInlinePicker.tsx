import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, View } from 'react-native';

import { useTheme } from '~/theme/ThemeProvider';

import { PICKER_TIME_ZONE, type DateTimePickerProps } from './types';

export function IosInlinePicker(props: DateTimePickerProps) {
  const { mode, minimumDate, maximumDate, locale } = props;
  const { colors, scheme } = useTheme();
  const [selection, setSelection] = useState(props.value);

  return (
    <View className="items-center rounded-2xl bg-surface p-2">
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={locale}
        timeZoneName={PICKER_TIME_ZONE}
        themeVariant={scheme}
        accentColor={colors.brand}
        onValueChange={(_event, date) => setSelection(date)}
      />
      <View className="min-h-11 flex-row items-center justify-between self-stretch">
        <Button title={props.cancelLabel} color={colors.muted} onPress={() => props.onCancel()} />
        <Button
          title={props.confirmLabel}
          color={colors.brand}
          onPress={() => props.onConfirm(selection)}
        />
      </View>
    </View>
  );
}
