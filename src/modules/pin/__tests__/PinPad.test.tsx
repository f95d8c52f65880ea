import { fireEvent, screen } from '@testing-library/react-native';

import { aPhoneWithPin, PIN } from '@test/pin';
import { control, leaveUntil, openAppOn, tap } from '@test/screens';

const TOO_LONG = 'A PIN has at most 6 digits.';

async function typeOnLock(digits) {
  const phone = await openAppOn(await aPhoneWithPin(), '2026-10-05T12:00');
  for (const digit of digits) fireEvent.press(control(digit));
  return phone;
}

it.each([
  ['a second', '2026-10-05T12:00:01'],
  ['three hours', '2026-10-05T15:00'],
])('is empty after %s away', async (_, time) => {
  const phone = await typeOnLock(PIN);

  await leaveUntil(phone, time);

  expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen();
  expect(control('OK')).toBeDisabled();
});

it('says why it does not take a seventh digit', async () => {
  await typeOnLock('1234567');

  expect(screen.getByText(TOO_LONG)).toBeOnTheScreen();
  expect(screen.getByLabelText('6 digits entered')).toBeOnTheScreen();
});

it('erases only the extra digits after eight were typed', async () => {
  await typeOnLock('12345678');

  await tap('Erase a digit');

  expect(screen.queryByText(TOO_LONG)).toBeNull();
  expect(screen.getByLabelText('6 digits entered')).toBeOnTheScreen();
});
