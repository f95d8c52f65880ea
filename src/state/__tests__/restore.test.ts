import { aBackup } from '@test/backups';
import { aPhoneWithPin } from '@test/pin';
import { launchOn } from '@test/story';

import { restoreBackup } from '../actions/restore';

it('stores the file’s settings in a replace, and leaves the PIN', async () => {
  const { runtime, phone } = await launchOn(await aPhoneWithPin(), '2026-10-05T12:00');

  await restoreBackup(runtime, aBackup({ settings: { monthlyLimitH: 200 } }), 'replace');

  expect((await phone.stored()).settings).toMatchObject({ monthlyLimitH: 200, pinSet: true });
});
