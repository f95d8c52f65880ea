import { screen } from '@testing-library/react-native';

import { anEntry, aShift, WARD } from '@test/builders';
import { control, field, openApp, tap } from '@test/screens';

const duty = anEntry({ start: '2026-10-05T15:05', end: '2026-10-06T04:00' });

it('opens the last entry from Home', async () => {
  await openApp('2026-10-06T12:00', { entries: [aShift('2026-10-05T07:30', 8)] });

  await tap(/Yesterday 07:30–15:30/);

  expect(field('End time')).toHaveDisplayValue('15:30');
});

it('resumes work that was stopped by mistake, as one live entry', async () => {
  const phone = await openApp('2026-10-06T04:20', { entries: [duty] });

  await tap('Resume');

  expect(await phone.entries()).toMatchObject([{ id: duty.id, end: null, origin: 'live' }]);
});

it('undoes a Resume', async () => {
  const phone = await openApp('2026-10-06T05:00', { entries: [duty] });
  await tap('Resume');

  await tap('Undo');

  expect(await phone.entries()).toEqual([{ ...duty, updatedAt: expect.any(Number) }]);
});

it.each([
  ['after more than an hour', '2026-10-06T05:01', {}],
  ['before its end', '2026-10-06T03:59', {}],
  ['once it is edited', '2026-10-06T04:20', { entries: [{ ...duty, origin: 'edited' }] }],
  ['at a deleted workplace', '2026-10-06T04:20', { workplaces: [{ ...WARD, deletedAt: 1 }] }],
])('does not offer to resume an entry %s', async (_, now, contents) => {
  await openApp(now, { entries: [duty], ...contents });

  expect(control(/Mon 15:05 – Tue 04:00/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});
