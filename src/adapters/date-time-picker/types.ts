import type { ComponentType } from 'react';

export const PICKER_TIME_ZONE = 'Asia/Kolkata';

export interface DateTimePickerProps {
  /** `date` keeps the time of day of `value`; `time` keeps its day. */
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** BCP 47 tag. Android's dialog follows the system language instead. */
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface DateTimePicker {
  /**
   * Shows India time, whatever the device's zone. It is open while mounted: render it below its
   * field and unmount it in `onConfirm` and `onCancel`. Android shows a dialog; iOS shows the
   * picker inline, which also works inside a sheet.
   */
  PickerView: ComponentType<DateTimePickerProps>;
}
