import { anEntry, aShift, at, NIGHT_DUTY, WARD_DAY } from '@test/builders';
import { historyAt } from '@test/history';

import { planNotifications } from '../notifications';
import { DEFAULT_SETTINGS } from '../settings';
import { HOUR } from '../time/instant';

function reminderTimes(kind, now, { settings, ...facts } = {}) {
  const plan = planNotifications({
    settings: { ...DEFAULT_SETTINGS, remindStart: true, remindStop: true, ...settings },
    ...historyAt(now, { templates: [WARD_DAY, NIGHT_DUTY], entries: facts.entries }),
    running: null,
    firstStart: null,

    ...facts,
  });
  return plan.reminders.filter((reminder) => reminder.kind === kind).map((reminder) => reminder.at);
}

const startedAt = (...starts) => starts.map((start) => anEntry({ start, end: at(start) + HOUR }));

describe('the start reminder', () => {
  const entries = startedAt('2026-10-12T07:30');

  it('is at 07:30 on both sides of a clock change', () => {
    expect(reminderTimes('start', '2026-10-18T12:00', { entries })).toEqual([
      at('2026-10-19T07:30+02:00'),
      at('2026-10-26T07:30+01:00'),
    ]);
  });

  it('follows the most frequent first start of that weekday', () => {
    const mondays = startedAt(
      '2026-09-28T07:30',
      '2026-09-28T15:05',
      '2026-10-05T07:30',
      '2026-10-05T15:05',
      '2026-10-12T09:00',
      '2026-10-12T15:05',
    );

    expect(reminderTimes('start', '2026-10-18T12:00', { entries: mondays })[0]).toBe(
      at('2026-10-19T07:30'),
    );
  });

  it('forgets a Sunday duty after eight weeks', () => {
    expect(
      reminderTimes('start', '2026-10-19T12:00', { entries: startedAt('2026-08-23T08:00') }),
    ).toEqual([]);
  });

  it('is not set while work runs', () => {
    const running = anEntry({ start: '2026-10-18T08:00' });

    expect(reminderTimes('start', '2026-10-18T12:00', { entries, running })).toEqual([]);
  });

  it('skips a morning that an entry already covers', () => {
    const duty = anEntry({ start: '2026-10-17T08:00', end: '2026-10-19T08:00' });

    expect(
      reminderTimes('start', '2026-10-18T12:00', { entries: [...entries, duty] }),
    ).not.toContain(at('2026-10-19T07:30'));
  });

  it('is not set while its switch is off', () => {
    expect(
      reminderTimes('start', '2026-10-18T12:00', {
        entries,
        settings: { remindStart: false },
      }),
    ).toEqual([]);
  });
});

describe('the stop reminder', () => {
  const running = anEntry({ start: '2026-10-05T07:40' });

  it('comes 30 minutes after the usual length', () => {
    expect(
      reminderTimes('stop', '2026-10-05T08:00', {
        running,
        entries: [aShift('2026-10-02T07:30', 6)],
      }),
    ).toEqual([at('2026-10-05T14:10')]);
  });

  it('follows the usual end when there is no history', () => {
    expect(reminderTimes('stop', '2026-10-05T08:00', { running })).toEqual([
      at('2026-10-05T15:35'),
    ]);
  });

  it('is not set for a time that has passed', () => {
    expect(reminderTimes('stop', '2026-10-05T18:00', { running })).toEqual([]);
  });
});

describe('the backup reminder', () => {
  const firstStart = at('2026-10-05T07:30');

  it('is at 09:00 on the 1st', () => {
    expect(reminderTimes('backup', '2026-10-20T12:00', { firstStart })).toEqual([
      at('2026-11-01T09:00'),
    ]);
  });

  it('needs an entry from an earlier month', () => {
    expect(reminderTimes('backup', '2026-10-20T12:00')).toEqual([]);
  });

  it('moves on after a backup early on the 1st', () => {
    const settings = { lastBackupAt: at('2026-11-01T07:00') };

    expect(reminderTimes('backup', '2026-11-01T07:01', { firstStart, settings })).toEqual([
      at('2026-12-01T09:00'),
    ]);
  });
});
