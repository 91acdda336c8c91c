import { Platform } from 'react-native';

import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosInlinePicker } from './IosInlinePicker';
import type { DateTimePicker } from './types';

export function createNativeDateTimePicker(): DateTimePicker {
  return { PickerView: Platform.OS === 'android' ? AndroidPickerDialog : IosInlinePicker };
}
