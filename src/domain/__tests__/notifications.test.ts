import { anEntry, aShift, at, NIGHT_DUTY, WARD_DAY } from '@test/builders';
import { historyAt } from '@test/history';

import { planNotifications } from '../notifications';
import { DEFAULT_SETTINGS } from '../settings';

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

it('sets no start reminder while its switch is off', () => {
  const entries = [aShift('2026-10-12T07:30', 7)];

  expect(
    reminderTimes('start', '2026-10-18T12:00', { entries, settings: { remindStart: false } }),
  ).toEqual([]);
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

  it('goes by the night duties, and not the ward days, during a night duty', () => {
    const wardDays = ['28', '29', '30'].map((day) => aShift(`2026-09-${day}T07:30`, 7));
    const entries = [...wardDays, aShift('2026-09-30T15:05', 16)];
    const duty = anEntry({ start: '2026-10-05T15:05' });

    expect(reminderTimes('stop', '2026-10-05T15:10', { running: duty, entries })).toEqual([
      at('2026-10-06T07:35'),
    ]);
  });

  it('takes no notice of a late Stop that is still unanswered', () => {
    const forgotten = aShift('2026-10-02T07:30', 24);
    const facts = { running, entries: [forgotten], settings: { lateStops: [forgotten.end] } };

    expect(reminderTimes('stop', '2026-10-05T08:00', facts)).toEqual([at('2026-10-05T15:35')]);
  });

  it('follows the usual end when there is no history', () => {
    expect(reminderTimes('stop', '2026-10-05T08:00', { running })).toEqual([
      at('2026-10-05T15:35'),
    ]);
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
