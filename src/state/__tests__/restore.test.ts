import { readBackup } from '@/domain/backup/read';
import { rateIn } from '@/domain/rates';
import { aBackup, aBackupText, OCTOBER_TEXT, WITH_RATES_TEXT } from '@test/backups';
import { aShift, at, WARSAW } from '@test/builders';
import { aPhoneWithPin } from '@test/pin';
import { launchAt, launchOn } from '@test/story';

import { restoreBackup } from '../actions/restore';

const NOW = '2026-11-05T12:00';
const LONDON = 'Europe/London';

const read = (text) => readBackup(Buffer.from(text)).value;

it('stores the file’s settings in a replace, and leaves the PIN', async () => {
  const { runtime, phone } = await launchOn(await aPhoneWithPin(), NOW);

  await restoreBackup(runtime, aBackup({ settings: { monthlyLimitH: 200 } }), 'replace');

  expect((await phone.stored()).settings).toMatchObject({ monthlyLimitH: 200, pinSet: true });
});

describe('earlier rates', () => {
  const ratesOf = ([ward]) => ['2026-10', '2026-11'].map((month) => rateIn(month, ward));

  it('are restored', async () => {
    const { runtime, phone } = await launchAt(NOW);

    await restoreBackup(runtime, read(WITH_RATES_TEXT), 'replace');

    expect(ratesOf((await phone.stored()).workplaces)).toEqual([150.5, 180]);
  });

  it('are not erased by a newer copy in a file from Doba 1.0.0', async () => {
    const { runtime, phone } = await launchAt(NOW, read(WITH_RATES_TEXT));
    const json = JSON.parse(OCTOBER_TEXT);
    Object.assign(json.workplaces[0], { name: 'Ward B', updatedAt: '2026-11-04T08:00:00Z' });

    await restoreBackup(runtime, read(JSON.stringify(json)), 'merge');

    expect((await phone.stored()).workplaces[0]).toMatchObject({
      name: 'Ward B',
      earlierRates: [{ untilMonth: '2026-10', hourlyRate: 150.5 }],
    });
  });
});

it.each([
  ['a replace takes the file’s zone', 'replace', WITH_RATES_TEXT, WARSAW],
  ['a file with no zone leaves the phone’s', 'replace', OCTOBER_TEXT, LONDON],
  [
    'an unknown zone leaves the phone’s',
    'replace',
    aBackupText({ settings: { zone: 'Mars/Olympus' } }),
    LONDON,
  ],
  ['a merge leaves the phone’s zone', 'merge', WITH_RATES_TEXT, LONDON],
])('%s', async (_, mode, text, zone) => {
  const { runtime, state } = await launchAt(NOW, { settings: { zone: LONDON } });

  await restoreBackup(runtime, read(text), mode);

  expect(state().zone).toBe(zone);
});

describe('the restored file', () => {
  const file = aBackup({ exportedAt: at('2026-11-03T10:00') });
  const own = aShift('2026-11-04T07:30', 8);

  it.each([
    ['replace', [own]],
    ['merge', []],
  ])('counts as the last backup after a %s that leaves no other entry', async (mode, entries) => {
    const { runtime, state } = await launchAt(NOW, { entries });

    await restoreBackup(runtime, file, mode);

    expect(state().settings.lastBackupAt).toBe(file.exportedAt);
  });

  it('is no backup of entries that it lacks', async () => {
    const { runtime, state } = await launchAt(NOW, { entries: [own] });

    await restoreBackup(runtime, file, 'merge');

    expect(state().settings.lastBackupAt).toBeNull();
  });
});
