import { runApp } from '@/state/store/lifecycle';
import { createApp } from '@/state/store/runtime';

import { at } from './builders';
import { aPhone, type FakePhone, type PhoneContents } from './fakes/phone';

// A user's story told through the actions, on a fake clock and with no screens.

export async function wait(milliseconds = 0) {
  await jest.advanceTimersByTimeAsync(milliseconds);
}

/** Lets a double tap's moment pass, and then jumps. */
export async function setClock(time: string) {
  await wait(1000);
  jest.setSystemTime(at(time));
}

export async function launchOn(phone: FakePhone, time: string) {
  jest.useFakeTimers({ now: at(time) });
  const app = createApp(phone.services);
  const kill = runApp(app);
  await wait();
  return { app, phone, kill, state: app.store.getState };
}

export async function launchAt(time: string, contents?: PhoneContents) {
  return launchOn(await aPhone(contents), time);
}
