import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativePicker } from '../picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the picker on a time that Warsaw does not have, and gives what the library was handed. */
function openPicker(part, onPick) {
  render(
    <NativePicker
      part={part}
      value={{ day: '2026-03-29', time: '02:30' }}
      label="Start"
      language="en"
      scheme="dark"
      onPick={onPick}
    />,
  );
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('shows the reading in UTC, where no clock change can move it', () => {
  expect(openPicker('time')).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2026-03-29T02:30Z'),
  });
});

it.each([
  ['day', '2026-10-25'],
  ['time', '02:45'],
])('hands back only the picked %s', (part, expected) => {
  const onPick = jest.fn();

  openPicker(part, onPick).onValueChange({}, new Date('2026-10-25T02:45Z'));

  expect(onPick).toHaveBeenCalledWith(expected);
});

it('asks for a 24-hour clock', () => {
  expect(openPicker('time')).toMatchObject(
    Platform.OS === 'ios' ? { locale: 'en_GB' } : { is24Hour: true },
  );
});
