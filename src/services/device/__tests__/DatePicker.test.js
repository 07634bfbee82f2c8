import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '../../../i18n';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const nativePicker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmDate: () => {},
    dismissPicker: () => nativePicker.getProps().onDismiss(),
  },
  ios: {
    getProps: () => DateTimePicker.mock.lastCall[0],
    confirmDate: () => fireEvent.press(screen.getByRole('button', { name: 'Done' })),
    dismissPicker: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  },
});

function renderDatePicker() {
  const handlers = { onPick: jest.fn(), onClose: jest.fn() };
  render(<DatePicker title="Date" value="2027-01-10" maximumDate="2027-03-01" {...handlers} />);
  return handlers;
}

test('a date picked late in the evening keeps its calendar day', () => {
  const { onPick } = renderDatePicker();

  act(() => nativePicker.getProps().onValueChange({}, new Date(2027, 1, 7, 23, 30)));
  nativePicker.confirmDate();

  expect(onPick).toHaveBeenCalledWith('2027-02-07');
});

test('dismissing picks nothing', () => {
  const { onPick, onClose } = renderDatePicker();

  nativePicker.dismissPicker();

  expect(onClose).toHaveBeenCalled();
  expect(onPick).not.toHaveBeenCalled();
});

test('the limit reaches the native picker as a local date', () => {
  renderDatePicker();

  expect(nativePicker.getProps().maximumDate).toEqual(new Date(2027, 2, 1, 12));
});
