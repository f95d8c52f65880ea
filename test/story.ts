import { startLifecycle } from '@/state/store/lifecycle';
import { createRuntime } from '@/state/store/runtime';

import { at } from './builders';
import { aPhone, type FakePhone, type PhoneContents } from './fakes/phone';

// A user's story told through the actions, on a fake clock and with no screens.

export async function wait(milliseconds = 0) {
  await jest.advanceTimersByTimeAsync(milliseconds);
}

/** Lets pending work finish, and then jumps. */
export async function setClock(time: string) {
  await wait();
  jest.setSystemTime(at(time));
}

export async function launchOn(phone: FakePhone, time: string) {
  jest.useFakeTimers({ now: at(time) });
  const runtime = createRuntime(phone.services);
  const kill = startLifecycle(runtime);
  await wait();
  return { runtime, phone, kill, state: runtime.store.getState };
}

export async function launchAt(time: string, contents?: PhoneContents) {
  return launchOn(await aPhone(contents), time);
}
