import { screen } from '@testing-library/react-native';

import { anEntry, aShift, at, CLINIC, WARD } from '@test/builders';
import { control, field, leaveUntil, openApp, openTab, tap } from '@test/screens';

const weekend = anEntry({ start: '2026-10-24T08:00', end: '2026-10-26T08:00' });

async function openCalendar(now, entries, contents) {
  const phone = await openApp(now, { entries, ...contents });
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

it('shows the year of a day in another year', async () => {
  await openCalendar('2027-01-05T12:00', []);

  await tap('Previous month');
  await tap(/Thursday 24 December/);

  expect(screen.getByRole('heading')).toHaveTextContent('Thursday 24 December 2026');
});

it('returns to this month on a tap on the open tab', async () => {
  await openCalendar('2026-10-28T12:00', []);
  await tap('Previous month');

  await openTab('calendar');

  expect(screen.getByRole('heading')).toHaveTextContent('October 2026');
});

it('does not say how much is left of a finished month’s limit', async () => {
  await openCalendar('2026-11-03T12:00', [weekend], { settings: { monthlyLimitH: 50 } });

  await tap('Previous month');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The month ended at 98% of your limit of 50 h.',
  );
});

describe('the totals', () => {
  const NOW = '2026-10-28T12:00';
  const entries = [
    aShift('2026-10-05T08:00', 7),
    aShift('2026-10-05T16:00', 3, CLINIC),
    aShift('2026-10-06T08:00', 7),
  ];

  it('show only a workplace’s days after a tap on it', async () => {
    await openCalendar(NOW, entries);

    await tap('Clinic, 3 hours');

    expect(screen.getByTestId('hours-2026-10-05')).toHaveTextContent('3 h');
    expect(screen.queryByTestId('hours-2026-10-06')).toBeNull();
  });

  it('show all days again after a tap on the month’s total', async () => {
    await openCalendar(NOW, entries);
    await tap('Clinic, 3 hours');

    await tap('All workplaces, 17 hours, of 320 h');

    expect(screen.getByTestId('hours-2026-10-05')).toHaveTextContent('10 h');
  });

  it('keep the chosen workplace in a month where it has no work', async () => {
    await openCalendar(NOW, entries);
    await tap('Clinic, 3 hours');

    await tap('Previous month');

    expect(control('Clinic, 0 hours')).toBeChecked();
  });

  it('choose the workplace of an entry that is then added on a day', async () => {
    await openCalendar(NOW, entries);
    await tap('Clinic, 3 hours');

    for (const name of [/Monday 12 October/, 'Add entry', 'Save', 'Back']) await tap(name);

    expect(screen.getByTestId('hours-2026-10-12')).toBeOnTheScreen();
  });

  it('mark a deleted workplace', async () => {
    await openCalendar(NOW, entries, { workplaces: [WARD, { ...CLINIC, deletedAt: at(NOW) }] });

    expect(screen.getByText('Clinic (deleted)')).toBeOnTheScreen();
  });
});
