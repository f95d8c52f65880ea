import { aPhoneWithPin } from '@test/pin';
import { launchOn, setClock, wait } from '@test/story';

import { exportBackup } from '../backup';
import { unlock } from '../pin';

/** Starts a backup, leaves the app while the system's sheet is open, and returns to the lock. */
async function lockedDuring(delivery) {
  const { app, phone } = await launchOn(await aPhoneWithPin(), '2026-10-05T12:00');
  unlock(app);
  void exportBackup(app, delivery);
  phone.setAppInFront(false);
  await setClock('2026-10-05T13:00');
  phone.setAppInFront(true);
  await wait();
  return { app, phone };
}

it('takes the file from under a share sheet when the app locks', async () => {
  const { phone } = await lockedDuring('share');

  expect(phone.files.cache.size).toBe(0);
});

it('writes nothing to a picked folder while the app is locked', async () => {
  const { phone } = await lockedDuring('save');

  expect(phone.files.saved).toEqual([]);
});

it('writes to the picked folder after unlocking', async () => {
  const { app, phone } = await lockedDuring('save');

  unlock(app);
  await wait();

  expect(phone.files.saved).toHaveLength(1);
});
