import { aPhoneWithPin } from '@test/pin';
import { launchOn, setClock, wait } from '@test/story';

import { exportBackup } from '../actions/backup';
import { unlock } from '../actions/pin';

/** Starts a backup, and lets its `slowStep` go on only once the app has locked. */
async function lockedDuring(slowStep, method) {
  const { runtime, phone } = await launchOn(await aPhoneWithPin(), '2026-10-05T12:00');
  const step = phone.files[slowStep].bind(phone.files);
  let goOn;
  phone.files[slowStep] = (...args) =>
    new Promise((resolve) => (goOn = () => resolve(step(...args))));
  unlock(runtime);
  void exportBackup(runtime, method);
  await wait();

  phone.setAppInFront(false);
  await setClock('2026-10-05T13:00');
  phone.setAppInFront(true);
  goOn();
  await wait();
  return { runtime, phone };
}

it('opens no share sheet over the lock', async () => {
  const { phone } = await lockedDuring('writeText', 'share');

  expect(phone.files.shared).toEqual([]);
});

it('takes the file from under a share sheet that was left open', async () => {
  const { phone } = await lockedDuring('share', 'share');

  expect(phone.files.cache.size).toBe(0);
});

it('writes nothing to a folder that is picked over the lock', async () => {
  const { phone } = await lockedDuring('saveToFolder', 'save');

  expect(phone.files.saved).toEqual([]);
});

it('writes to that folder after unlocking', async () => {
  const { runtime, phone } = await lockedDuring('saveToFolder', 'save');

  unlock(runtime);
  await wait();

  expect(phone.files.saved).toHaveLength(1);
});
