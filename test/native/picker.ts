import { TZDate } from '@date-fns/tz';
import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { WARSAW } from '../builders';

/** What the user is about to choose: a day such as `2026-10-25`, or a time such as `02:30`. */
let choice = '';

/** Like the system's pickers, it answers with an instant, in the phone's zone unless given another. */
function pickedInstant(shown: number, timeZoneName = WARSAW): number {
  const date = new TZDate(shown, timeZoneName);
  const [first, second, third] = choice.split(/[-:]/).map(Number);
  return choice.includes(':')
    ? date.setHours(first, second)
    : date.setFullYear(first, second - 1, third);
}

function androidDialog(action: string) {
  return {
    open: async ({ value, timeZoneName }) => ({
      action,
      timestamp: pickedInstant(value, timeZoneName),
    }),
  };
}

Object.defineProperties(NativeModules, {
  RNCDatePicker: { value: androidDialog('dateSetAction') },
  RNCTimePicker: { value: androidDialog('timeSetAction') },
  RNCMaterialDatePicker: { value: {} },
  RNCMaterialTimePicker: { value: {} },
});

export function chooseInPicker(label: string, dayOrTime: string) {
  choice = dayOrTime;
  const picker = screen.getByLabelText(label);
  if (Platform.OS === 'android') return fireEvent.press(picker);

  const timestamp = pickedInstant(picker.props.date, picker.props.timeZoneName);
  // iOS reports a change only if the value differs, and then that the picker has closed.
  if (timestamp !== picker.props.date) fireEvent(picker, 'change', { nativeEvent: { timestamp } });
  fireEvent(picker, 'pickerDismiss');
}
