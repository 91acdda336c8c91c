import { useImperativeHandle } from 'react';

import type { DateTimePicker, DateTimePickerProps } from '~/adapters/date-time-picker/types';

export interface FakeDateTimePicker extends DateTimePicker {
  /** The props of the mounted picker. Call its `onConfirm` or `onCancel` inside `act`. */
  getOpenPicker(): DateTimePickerProps;
}

export function createFakeDateTimePicker(): FakeDateTimePicker {
  const openPicker: { current: DateTimePickerProps | null } = { current: null };

  function PickerView(props: DateTimePickerProps) {
    useImperativeHandle(openPicker, () => props);
    return null;
  }

  return {
    PickerView,
    getOpenPicker() {
      if (!openPicker.current) throw new Error('No date-time picker is mounted');
      return openPicker.current;
    },
  };
}
