import { anEntry, aShift, at, CLINIC, WARD, WARSAW } from '@test/builders';
import { historyAt } from '@test/history';

import { startReminders } from '../startReminders';
import { daysFromTo } from '../time/calendar';
import { dayAt } from '../time/zone';

const SUNDAY = '2026-10-18T12:00';
const MONDAYS = ['2026-09-21', '2026-09-28', '2026-10-05', '2026-10-12'];
const wardMondays = MONDAYS.map((day) => aShift(`${day}T07:30`, 7));

function remindersAt(now, entries, facts = {}) {
  return startReminders({ ...historyAt(now, { entries }), running: null, ...facts });
}

const timesAt = (...args) => remindersAt(...args).map((reminder) => reminder.at);

it('rings at 07:30 on both sides of a clock change', () => {
  expect(timesAt(SUNDAY, wardMondays)).toEqual([
    at('2026-10-19T07:30+02:00'),
    at('2026-10-26T07:30+01:00'),
  ]);
});

it('takes the time and the workplace of the weekday’s most frequent first start', () => {
  const afternoons = MONDAYS.map((day) => aShift(`${day}T16:00`, 3, CLINIC));
  const entries = [
    ...wardMondays.slice(0, 3),
    aShift('2026-10-12T09:00', 3, CLINIC),
    ...afternoons,
  ];

  expect(remindersAt(SUNDAY, entries)[0]).toEqual({
    workplaceId: WARD.id,
    at: at('2026-10-19T07:30'),
  });
});

it.each([
  [1, false],
  [2, false],
  [3, true],
])('after duties on %i of four Sundays, whether it rings on a Sunday is %s', (count, rings) => {
  const duties = ['2026-10-11', '2026-10-04', '2026-09-27']
    .slice(0, count)
    .map((day) => aShift(`${day}T08:00`, 12));

  const times = timesAt('2026-10-17T12:00', [...wardMondays, ...duties]);

  expect(times.includes(at('2026-10-18T08:00'))).toBe(rings);
});

it('does not count the weeks of a holiday', () => {
  expect(timesAt(SUNDAY, wardMondays.slice(0, 2))).toContain(at('2026-10-19T07:30'));
});

it('forgets work from over four weeks ago', () => {
  expect(timesAt('2026-11-10T12:00', wardMondays)).toEqual([]);
});

it('counts today’s work, because the app may stay closed until next week', () => {
  expect(timesAt('2026-09-21T15:00', wardMondays.slice(0, 1))).toContain(at('2026-09-28T07:30'));
});

it('skips a morning that an entry already covers', () => {
  const duty = anEntry({ start: '2026-10-17T08:00', end: '2026-10-19T08:00' });

  expect(timesAt(SUNDAY, [...wardMondays, duty])).not.toContain(at('2026-10-19T07:30'));
});

it.each([
  ['while work runs', { running: anEntry({ start: '2026-10-18T08:00' }) }],
  ['for a deleted workplace', { workplaces: [{ ...WARD, deletedAt: at(SUNDAY) }] }],
  ['while the phone is in another time zone', { phoneZone: 'America/New_York' }],
])('does not ring %s', (_, facts) => {
  expect(timesAt(SUNDAY, wardMondays, facts)).toEqual([]);
});

describe('a reminder that is due', () => {
  const due = at('2026-10-19T07:30');

  it('stays for 12 hours', () => {
    expect(timesAt('2026-10-19T19:30', wardMondays)).toContain(due);
    expect(timesAt('2026-10-19T19:31', wardMondays)).not.toContain(due);
  });

  it('goes once work has been logged since', () => {
    const entries = [...wardMondays, aShift('2026-10-19T08:00', 2)];

    expect(timesAt('2026-10-19T12:00', entries)).not.toContain(due);
  });
});

it('reminds on every working day of a new user’s second week', () => {
  const days = [...daysFromTo('2026-10-12', '2026-10-16'), '2026-10-19'];
  const history = historyAt('2026-10-19T16:00', {
    entries: days.map((day) => aShift(`${day}T07:30`, 8)),
  });

  const reminders = startReminders({ ...history, running: null }).slice(0, 4);

  expect(reminders.map((reminder) => dayAt(reminder.at, WARSAW))).toEqual(
    daysFromTo('2026-10-20', '2026-10-23'),
  );
});
