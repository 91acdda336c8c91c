import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { PICKER_TIME_ZONE, type DateTimePickerProps } from './types';

/** The library's own component reopens the dialog on each render, which resets the selection. */
export function AndroidPickerDialog(props: DateTimePickerProps) {
  const { mode } = props;
  const handleConfirm = useEffectEvent(props.onConfirm);
  const handleCancel = useEffectEvent(props.onCancel);

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      timeZoneName: PICKER_TIME_ZONE,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
