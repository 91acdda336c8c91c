import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AndroidPickerDialog } from './AndroidPickerDialog';
import { createNativeDateTimePicker } from './createNativeDateTimePicker';
import { IosInlinePicker } from './IosInlinePicker';
import type { DateTimePickerProps } from './types';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2024-07-10T04:30:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 330 } };
const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildProps(): DateTimePickerProps {
  return {
    mode: 'date',
    value: new Date('2024-07-15T04:30:00Z'),
    locale: 'en-IN',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

test('each platform gets its own picker', () => {
  const expectedView = Platform.OS === 'android' ? AndroidPickerDialog : IosInlinePicker;

  expect(createNativeDateTimePicker().PickerView).toBe(expectedView);
});

describe('the Android dialog', () => {
  test('opens once, in India time, however often the form renders', () => {
    render(<AndroidPickerDialog {...buildProps()} />);
    screen.rerender(<AndroidPickerDialog {...buildProps()} />);

    expect(openDialog.mock.calls).toMatchObject([[{ timeZoneName: 'Asia/Kolkata' }]]);
  });

  test('gives the picked date to the latest onConfirm', () => {
    const latestProps = buildProps();
    render(<AndroidPickerDialog {...buildProps()} />);
    screen.rerender(<AndroidPickerDialog {...latestProps} />);

    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_DATE);

    expect(latestProps.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('closes when it is unmounted', () => {
    render(<AndroidPickerDialog {...buildProps()} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('the iOS picker', () => {
  test('reports the selection only when it is confirmed', () => {
    const props = buildProps();
    render(<IosInlinePicker {...props} />);

    const picker = screen.UNSAFE_getByProps({ timeZoneName: 'Asia/Kolkata' });
    fireEvent(picker, 'valueChange', CHANGE_EVENT, PICKED_DATE);
    expect(props.onConfirm).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: /done/i }));
    expect(props.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });
});
