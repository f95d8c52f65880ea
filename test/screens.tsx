import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, TextInput } from 'react-native';

import { App } from '@/App';
import { hardwareBackButton } from '@/lib/device/backButton';
import type { PickerProps } from '@/lib/device/picker';
import { startLifecycle } from '@/state/store/lifecycle';
import { createRuntime } from '@/state/store/runtime';

import { at } from './builders';
import { aPhone, type FakePhone, type PhoneContents } from './fakes/phone';

// A user's story told through the real screens, on a fake clock.

/** Longer than a double tap. */
const BETWEEN_TAPS = 700;

let backListeners: (() => boolean)[] = [];
let stopLifecycle: (() => void) | undefined;

afterEach(() => stopLifecycle?.());

function TypedPicker({ label, part, value, onPick }: PickerProps) {
  return <TextInput aria-label={label} value={value[part]} onChangeText={onPick} />;
}

export async function wait(milliseconds = 0) {
  // Rendering can start reads and timers of its own, so it gets a turn before and after.
  for (const step of [0, milliseconds, 0]) await act(() => jest.advanceTimersByTimeAsync(step));
}

export async function openAppOn(phone: FakePhone, time: string) {
  jest.useFakeTimers({ now: at(time) });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.unshift(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
  phone.services.backButton.intercept = hardwareBackButton.intercept;
  phone.services.Picker = TypedPicker;

  const runtime = createRuntime(phone.services);
  stopLifecycle = startLifecycle(runtime);
  render(<App runtime={runtime} />);
  await wait();
  return phone;
}

export async function openApp(time: string, contents?: PhoneContents) {
  return openAppOn(await aPhone(contents), time);
}

export function killApp() {
  screen.unmount();
  stopLifecycle?.();
}

export async function reopenApp(phone: FakePhone, time: string) {
  killApp();
  await openAppOn(phone, time);
}

export async function leaveUntil(phone: FakePhone, time: string | number) {
  act(() => phone.setAppInFront(false));
  jest.setSystemTime(typeof time === 'string' ? at(time) : time);
  act(() => phone.setAppInFront(true));
  await wait();
}

export function control(name: string | RegExp) {
  return screen.getByRole(/^(button|radio|switch|checkbox)$/, { name });
}

export async function tap(name: string | RegExp) {
  fireEvent.press(control(name));
  await wait(BETWEEN_TAPS);
}

export async function openTab(name: 'home' | 'calendar' | 'log' | 'reports') {
  fireEvent.press(screen.getByTestId(`tab-${name}`));
  await wait(BETWEEN_TAPS);
}

export function field(label: string) {
  return screen.getByLabelText(label);
}

/** Types into a text field, or picks in a date or time picker. */
export function enter(label: string, text: string) {
  fireEvent.changeText(field(label), text);
}

export function enterTimes(start: string, end: string) {
  enter('Start date', start.slice(0, 10));
  enter('Start time', start.slice(11));
  enter('End date', end.slice(0, 10));
  enter('End time', end.slice(11));
}

export async function addEntry(start: string, end: string) {
  await openTab('log');
  await tap('Add entry');
  enterTimes(start, end);
  await tap('Save');
}

export async function enterPin(pin: string) {
  for (const digit of pin) fireEvent.press(control(digit));
  await tap('OK');
}

/** As on Android, the newest listener is asked first. */
export async function pressBack() {
  act(() => void backListeners.some((listener) => listener()));
  await wait(BETWEEN_TAPS);
}
