import { screen } from '@testing-library/react-native';

import { aBackupText, OCTOBER, OCTOBER_TEXT } from '@test/backups';
import { anEntry, at, WARSAW } from '@test/builders';
import { aNewPhone } from '@test/fakes/phone';
import { control, enter, openAppOn, tap } from '@test/screens';

const NOW = '2026-11-03T12:00';

async function restoreOnNewPhone(text) {
  const phone = await openAppOn(await aNewPhone(), NOW);
  phone.files.offer(text);
  await tap('Restore a backup');
  return phone;
}

it('restores a backup on a new phone without a question', async () => {
  const phone = await restoreOnNewPhone(OCTOBER_TEXT);

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  expect(await phone.stored()).toMatchObject({
    ...OCTOBER,
    settings: { ...OCTOBER.settings, zone: WARSAW },
  });
});

it('says what was restored, and from when', async () => {
  await restoreOnNewPhone(OCTOBER_TEXT);

  expect(
    screen.getByText('Restored from the backup of 3 November 2026: 7 entries and 2 workplaces.'),
  ).toBeOnTheScreen();
});

it.each([
  ['2026-11-03T10:00', false],
  ['2026-10-31T10:00', true],
])(
  'asks for a backup on Home only if the file is from an earlier month: %s',
  async (madeAt, asks) => {
    await restoreOnNewPhone(aBackupText({ ...OCTOBER, exportedAt: at(madeAt) }));

    await tap('Not now');

    expect(screen.queryByText('You have not backed up this month.') !== null).toBe(asks);
  },
);

it('lists work that was running in an old backup for correction', async () => {
  const entries = [anEntry({ start: '2026-10-01T07:30' })];

  await restoreOnNewPhone(aBackupText({ entries, exportedAt: at('2026-10-01T09:00') }));

  expect(control(/Ward A, Thu 1 Oct/)).toHaveTextContent(/07:30–09:00/);
});

it('shows the preview when there is already a workplace to lose', async () => {
  const phone = await openAppOn(await aNewPhone(), NOW);
  phone.files.offer(OCTOBER_TEXT);
  await tap('Get started');
  enter('Name', 'Ward A');

  for (const button of ['Continue', 'Back', 'Back', 'Restore a backup']) await tap(button);

  expect(control('Merge with this phone')).toBeOnTheScreen();
});
