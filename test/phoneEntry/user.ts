import { fireEvent, screen } from '@testing-library/react-native';

import { at } from '../builders';
import { aNativePhone, type NativePhone } from '../native/phone';
import { chooseInPicker } from '../native/picker';
import { enter, enterPin, tap, wait } from '../screens';

// What a user does with the app that index.ts builds, on a fake clock.

export { control, enter, enterPin, field, openTab, tap } from '../screens';

export const PIN = '2468';

// index.ts logs the failures that the app survives, so a story could otherwise pass over one.
beforeEach(() => void jest.spyOn(console, 'warn').mockClear().mockImplementation());
afterEach(() => expect(console.warn).not.toHaveBeenCalled());

export async function setClock(phone: NativePhone, time: string) {
  jest.setSystemTime(at(time));
  phone.notifications.deliverDue();
  await wait();
}

export async function openApp(phone: NativePhone) {
  phone.app.open();
  await wait(1000);
}

export async function restartApp(phone: NativePhone) {
  phone.app.kill();
  await openApp(phone);
}

export async function installAndFinishGuide(time: string) {
  const phone = await aNativePhone(time);
  await finishGuide(phone);
  return phone;
}

/** Ends on Home, with Ward A, its day of 07:30–15:05, and notifications allowed. */
export async function finishGuide(phone: NativePhone) {
  await openApp(phone);
  await nextGuideStep();
  enter('Name', 'Ward A');
  await nextGuideStep();
  await nextGuideStep();
}

async function nextGuideStep() {
  fireEvent.press(screen.getByTestId('guide-next'));
  await wait(1000);
}

/** Starts and ends on Home. */
export async function setPin() {
  await tap('Settings');
  await tap(/^PIN/);
  await tap('Set a PIN');
  await enterPin(PIN);
  await enterPin(PIN);
  while (screen.queryByRole('button', { name: 'Back' })) await tap('Back');
}

export async function pick(label: string, dayOrTime: string) {
  chooseInPicker(label, dayOrTime);
  await wait(1000);
}

export async function pressInNotification(phone: NativePhone, title: string, button?: string) {
  phone.responses.press(title, button);
  await wait(1000);
}
