import { fireEvent, screen } from '@testing-library/react-native';

import { at } from '../builders';
import { logFailure } from '../failures';
import { aPhone, type PhoneContents } from '../fakes/phone';
import { aNativePhone, type NativePhone } from '../native/phone';
import { chooseInPicker } from '../native/picker';
import { enter, enterPin, tap, wait } from '../screens';

// What a user does with the app that index.ts builds, on a fake clock.

export { control, enter, enterPin, field, openTab, tap } from '../screens';

export const PIN = '2468';

// index.ts writes the failures that the app survives to the console.
beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(logFailure));

export async function setClock(phone: NativePhone, time: string) {
  jest.setSystemTime(at(time));
  phone.notifications.deliverDue();
  await wait();
}

export async function openApp(phone: NativePhone) {
  phone.app.open();
  await wait(1000);
}

export async function killUntil(phone: NativePhone, time: string) {
  phone.app.kill();
  await setClock(phone, time);
}

export async function leaveUntil(phone: NativePhone, time: string) {
  phone.app.leave();
  await setClock(phone, time);
}

export async function restartApp(phone: NativePhone) {
  phone.app.kill();
  await openApp(phone);
}

/** Past the guide, with notifications allowed. `entries` and `store` reach its database past the app. */
export async function aPhoneWith(time: string, contents?: PhoneContents) {
  const stored = await aPhone(contents);
  const phone = await aNativePhone(time);
  phone.sqlite = stored.sqlite;
  phone.asyncStorage.set('onboardingDone', 'true');
  phone.notifications.permission = 'granted';
  const store = (records) =>
    stored.database.transaction((repository) =>
      repository.saveRecords({ workplaces: [], templates: [], entries: [], ...records }),
    );
  return { phone, entries: () => stored.entries(), store };
}

export async function openAppWith(time: string, contents?: PhoneContents) {
  const given = await aPhoneWith(time, contents);
  await openApp(given.phone);
  return given;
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

export async function editWardA() {
  await tap('Settings');
  await tap(/^Workplaces/);
  await tap(/^Ward A/);
}

export async function pick(label: string, dayOrTime: string) {
  chooseInPicker(label, dayOrTime);
  await wait(1000);
}

export async function pressInNotification(phone: NativePhone, title: string, button?: string) {
  phone.responses.press(title, button);
  await wait(1000);
}

/** The toast if the app is in front, and otherwise the notification with the result. */
export function whatUserIsTold({ app, notifications }: NativePhone): string {
  if (app.isInFront) return screen.getByRole('alert').props.children;
  const { title, body } = notifications.showing.find(({ channel }) => channel.id === 'results');
  return `${title}. ${body}`;
}

/** The library hands the latest press to the next launch once more. */
export async function launchWithReplay(phone: NativePhone, time: string) {
  await killUntil(phone, time);
  phone.responses.replay();
  await openApp(phone);
}
