import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeInput } from '../DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_TIME = new Date(2027, 0, 11, 17);

/** Returns the props of the platform's picker. */
function openPicker(onChange) {
  render(<DateTimeInput label="Due" value={new Date(2027, 0, 10, 9)} onChange={onChange} />);
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: 'Due time: 9:00 AM' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('reports the picked time', () => {
  const onChange = jest.fn();

  openPicker(onChange).onChange({ type: 'set' }, PICKED_TIME);

  expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
});

test('ignores a dismissed picker', () => {
  const onChange = jest.fn();

  openPicker(onChange).onChange({ type: 'dismissed' }, PICKED_TIME);

  expect(onChange).not.toHaveBeenCalled();
});
