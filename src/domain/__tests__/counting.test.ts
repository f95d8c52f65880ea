import * as fc from 'fast-check';

import { anEntry, at, CLINIC, inWarsawAt, WARD } from '@test/builders';
import cases from '@test/fixtures/counting.json';

import { countEntry, countMonth, minutesWorked, totalMinutes } from '../counting';
import { MINUTE } from '../time/instant';

const LATER = inWarsawAt('2027-06-01T12:00');

const minutesByDay = (days) => Object.fromEntries(days.map(({ day, minutes }) => [day, minutes]));

// The expected minutes come from a minute-by-minute count with Python's zoneinfo.
it.each(cases)('splits $name at local midnights', ({ start, end, zone, ...expected }) => {
  const days = countEntry(anEntry({ start, end }), { ...LATER, zone });

  expect(minutesByDay(days)).toEqual(expected.minutesByDay);
});

it('counts running work up to the last whole minute', () => {
  const running = anEntry({ start: '2026-10-05T07:30' });

  expect(minutesWorked(running, at('2026-10-05T15:05:59'))).toBe(455);
});

it('counts running work as nothing while the clock is behind its start', () => {
  const running = anEntry({ start: '2026-10-05T12:00' });

  expect(minutesWorked(running, at('2026-10-05T10:00'))).toBe(0);
});

describe('a month', () => {
  it('takes only its own part of a night across its end', () => {
    const night = anEntry({ start: '2026-05-31T20:00', end: '2026-06-01T08:00' });

    expect(countMonth([night], '2026-05', LATER).minutes).toBe(4 * 60);
  });

  it('includes running work', () => {
    const running = anEntry({ start: '2026-03-31T20:00' });

    expect(countMonth([running], '2026-04', inWarsawAt('2026-04-01T06:00')).minutes).toBe(6 * 60);
  });

  it('counts an entry that ends in the future in full', () => {
    const planned = anEntry({ start: '2026-10-05T08:00', end: '2026-10-05T16:00' });

    expect(countMonth([planned], '2026-10', inWarsawAt('2026-10-05T09:00')).minutes).toBe(8 * 60);
  });

  it('leaves deleted entries out', () => {
    const deleted = anEntry({ start: '2026-10-05T08:00', end: '2026-10-05T16:00', deletedAt: 1 });

    expect(countMonth([deleted], '2026-10', LATER).minutes).toBe(0);
  });

  it('has no part for an entry that ended at its first midnight', () => {
    const evening = anEntry({ start: '2026-04-30T22:00', end: '2026-05-01T00:00' });

    expect(countMonth([evening], '2026-05', LATER).days[0].segments).toEqual([]);
  });

  it('lists the workplace with the most minutes first', () => {
    const entries = [
      anEntry({ start: '2026-10-05T08:00', end: '2026-10-05T09:00', workplaceId: CLINIC.id }),
      anEntry({ start: '2026-10-06T08:00', end: '2026-10-06T10:00' }),
    ];

    expect(countMonth(entries, '2026-10', LATER).workplaceTotals).toEqual([
      { workplaceId: WARD.id, minutes: 120 },
      { workplaceId: CLINIC.id, minutes: 60 },
    ]);
  });
});

describe('around any clock change', () => {
  const changes = fc.constantFrom(
    { zone: 'Europe/Warsaw', day: '2026-03-29' },
    { zone: 'Europe/Warsaw', day: '2026-10-25' },
    { zone: 'America/Santiago', day: '2026-04-05' },
    { zone: 'America/Santiago', day: '2026-09-06' },
    { zone: 'America/Havana', day: '2026-11-01' },
    { zone: 'Australia/Lord_Howe', day: '2026-10-04' },
  );
  const shifts = fc
    .record({ change: changes, lead: fc.nat(4320), minutes: fc.integer({ min: 1, max: 4320 }) })
    .map(({ change, lead, minutes }) => {
      const start = at(`${change.day}T12:00Z`) - lead * MINUTE;
      const entry = anEntry({ start, end: start + minutes * MINUTE });
      return {
        entry,
        minutes,
        month: change.day.slice(0, 7),
        zonedNow: { ...LATER, zone: change.zone },
      };
    });

  it('an entry’s days sum to its duration', () => {
    fc.assert(
      fc.property(shifts, ({ entry, minutes, zonedNow }) => {
        expect(totalMinutes(countEntry(entry, zonedNow))).toBe(minutes);
      }),
    );
  });

  it('a month’s days sum to the minutes that Intl places in that month', () => {
    fc.assert(
      fc.property(shifts, ({ entry, minutes, month, zonedNow }) => {
        const { format } = new Intl.DateTimeFormat('sv', { timeZone: zonedNow.zone });
        const everyMinute = Array.from({ length: minutes }, (_, n) => entry.start + n * MINUTE);
        const expected = everyMinute.filter((minute) => format(minute).startsWith(month)).length;

        const count = countMonth([entry], month, zonedNow);

        expect([totalMinutes(count.days), count.minutes]).toEqual([expected, expected]);
      }),
      { numRuns: 50 },
    );
  });
});
