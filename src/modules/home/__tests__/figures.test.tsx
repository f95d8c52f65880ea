import { screen } from '@testing-library/react-native';

import { MINUTE } from '@/domain/time/instant';
import { anEntry } from '@test/builders';
import { aPhone } from '@test/fakes/phone';
import { leaveUntil, openApp, openAppOn, openTab, wait } from '@test/screens';

const runningSince = (start, now, settings) =>
  openApp(now, { entries: [anEntry({ start })], settings });

it('follows the minute without a tap', async () => {
  await runningSince('2026-10-05T07:30', '2026-10-05T08:00');

  await wait(MINUTE);

  expect(screen.getByTestId('elapsed')).toHaveTextContent('31 min');
});

it('turns to the new month at midnight without a tap', async () => {
  await runningSince('2026-03-31T20:00', '2026-03-31T23:59');

  await wait(3 * MINUTE);

  expect(screen.getByTestId('month-total')).toHaveTextContent('2 min / 320 h');
});

it('shows only April’s part of a duty on a return on 1 April', async () => {
  const phone = await runningSince('2026-03-31T20:00', '2026-03-31T22:00');

  await leaveUntil(phone, '2026-04-01T06:00');

  expect(screen.getByText('April')).toBeOnTheScreen();
  expect(screen.getByTestId('month-total')).toHaveTextContent('6 h / 320 h');
});

it('shows each day’s share once work passes midnight', async () => {
  await runningSince('2026-10-24T08:00', '2026-10-25T07:12');

  expect(screen.getByText('Sat 16 h')).toBeOnTheScreen();
  expect(screen.getByText('Sun 8 h 12 min')).toBeOnTheScreen();
});

it('says when a clock change is counted', async () => {
  await runningSince('2026-10-24T08:00', '2026-10-25T07:12');

  expect(
    screen.getByText('Clocks went back at 03:00. The extra hour is counted.'),
  ).toBeOnTheScreen();
});

it.each(['home', 'calendar', 'log', 'reports'])('says 25 h 10 min on %s', async (tab) => {
  await runningSince('2026-10-05T08:00', '2026-10-06T09:10');

  await openTab(tab);

  expect(screen.queryAllByText('25 h 10 min')).not.toEqual([]);
});

describe('when the phone’s zone changes in mid-duty', () => {
  async function flyToNewYork() {
    const phone = await runningSince('2026-05-31T20:00', '2026-06-01T08:00');
    phone.zone = 'America/New_York';
    await leaveUntil(phone, '2026-06-01T08:00');
  }

  it('the elapsed time stays', async () => {
    await flyToNewYork();

    expect(screen.getByTestId('elapsed')).toHaveTextContent('12 h');
  });

  it('the days stay', async () => {
    await flyToNewYork();

    expect(screen.getByText('Sun 4 h')).toBeOnTheScreen();
    expect(screen.getByText('Mon 8 h')).toBeOnTheScreen();
  });
});

it('warns at 90% of the limit, running work included', async () => {
  await runningSince('2026-10-05T08:00', '2026-10-05T17:00', { monthlyLimitH: 10 });

  expect(screen.getByRole('alert')).toHaveTextContent('1 h left until your limit of 10 h.');
});

it('counts the last 14 days across the start of the month', async () => {
  await openApp('2026-10-02T12:00', {
    entries: [anEntry({ start: '2026-09-18T20:00', end: '2026-09-19T08:00' })],
  });

  expect(screen.getByLabelText('The last 14 days: 8 hours')).toBeOnTheScreen();
});

it('speaks Polish on a Polish phone', async () => {
  const phone = await aPhone();
  phone.language = 'pl-PL';

  await openAppOn(phone, '2026-10-23T07:50');

  expect(screen.getByText('piątek 23 października')).toBeOnTheScreen();
});
