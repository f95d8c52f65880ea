import { screen } from '@testing-library/react-native';

import { anEntry } from '@test/builders';
import { control, field, leaveUntil, openApp, openTab, tap } from '@test/screens';

const weekend = anEntry({ start: '2026-10-24T08:00', end: '2026-10-26T08:00' });

async function openCalendar(now, entries) {
  const phone = await openApp(now, { entries });
  await openTab('calendar');
  return phone;
}

it('shows 25 h on the day that the clocks go back', async () => {
  await openCalendar('2026-11-03T12:00', [weekend]);

  await tap('Previous month');

  expect(screen.getByTestId('hours-2026-10-25')).toHaveTextContent('25 h');
});

it('leaves no dot on the day after an end at midnight', async () => {
  await openCalendar('2026-05-02T12:00', [
    anEntry({ start: '2026-04-30T22:00', end: '2026-05-01T00:00' }),
  ]);

  expect(control('Friday 1 May, 0 hours')).toBeOnTheScreen();
  expect(screen.queryByTestId('dots-2026-05-01')).toBeNull();
});

it('moves today to the new month overnight', async () => {
  const phone = await openCalendar('2026-10-31T23:00', []);

  await leaveUntil(phone, '2026-11-01T07:00');

  expect(control('Sunday 1 November, today, 0 hours')).toBeOnTheScreen();
});

it('shows an entry’s share of the chosen day', async () => {
  await openCalendar('2026-10-28T12:00', [weekend]);

  await tap('Saturday 24 October, 16 hours');

  expect(control(/Ward A/)).toHaveTextContent(/16 h.*of 49 h/);
});

it('adds an entry on the chosen day', async () => {
  await openCalendar('2026-10-28T12:00', []);

  await tap(/Monday 12 October/);
  await tap('Add entry');

  expect(field('Start date')).toHaveDisplayValue('2026-10-12');
});

it('shows an added entry on going back to the month', async () => {
  await openCalendar('2026-10-28T12:00', []);

  await tap(/Monday 12 October/);
  await tap('Add entry');
  await tap('Save');
  await tap('Back');

  expect(screen.getByTestId('hours-2026-10-12')).toHaveTextContent('7 h 35');
});

it('offers no Add on a day that has not begun', async () => {
  await openCalendar('2026-10-28T12:00', []);

  await tap(/Thursday 29 October/);

  expect(screen.getByText(/once this day has begun/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add entry' })).toBeNull();
});
