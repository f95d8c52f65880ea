import { backupReminderTimes } from './backup/reminder';
import { blockedSpan } from './entries/overlap';
import { HABIT_WEEKS, weeksAgo, type History } from './habits/history';
import { usualLength } from './habits/usualEnds';
import type { Entry } from './records';
import type { Settings } from './settings';
import { mostFrequent } from './statistics';
import { addDays, daysFromTo, weekdayOf } from './time/calendar';
import { contains, floorToMinute, MINUTE, type Instant } from './time/instant';
import { dayAt, wallClockAt, wallClockToInstant, type ZonedNow } from './time/zone';

/** How long work may run past its usual length before the stop reminder. */
const OVERRUN = 30 * MINUTE;
/** iOS keeps only 64 pending notifications, so start reminders cover a rolling two weeks. */
const DAYS_AHEAD = 14;

export interface NotificationFacts extends History {
  settings: Settings;
  running: Entry | null;
  /** The start of the oldest entry. */
  firstStart: Instant | null;
}

export interface Reminder {
  kind: 'start' | 'stop' | 'backup';
  at: Instant;
}

export interface NotificationPlan {
  ongoing: Entry | null;
  reminders: Reminder[];
}

/** Every notification that should exist. Whatever else is there gets removed. */
export function planNotifications(facts: NotificationFacts): NotificationPlan {
  const zonedNow = { now: facts.now, zone: facts.zone };
  const reminders: Reminder[] = [
    ...startReminderTimes(facts, zonedNow).map((at) => ({ kind: 'start' as const, at })),
    ...stopReminderTimes(facts).map((at) => ({ kind: 'stop' as const, at })),
    ...backupReminderTimes(facts, zonedNow).map((at) => ({ kind: 'backup' as const, at })),
  ];
  return {
    ongoing: facts.settings.notifyRunning ? facts.running : null,
    reminders: reminders.filter(({ at }) => at > zonedNow.now),
  };
}

function startReminderTimes(facts: NotificationFacts, zonedNow: ZonedNow): Instant[] {
  if (!facts.settings.remindStart || facts.running) return [];

  const firstStarts = firstStartOfEachDay(facts.recent, zonedNow);
  const today = dayAt(zonedNow.now, zonedNow.zone);
  return daysFromTo(today, addDays(today, DAYS_AHEAD - 1))
    .flatMap((day) => {
      const weekday = weekdayOf(day);
      const sameWeekday = firstStarts.filter((start) => start.weekday === weekday);
      const time = mostFrequent(sameWeekday.map((start) => start.time));
      return time ? [wallClockToInstant({ day, time }, zonedNow.zone)] : [];
    })
    .filter((at) => !facts.recent.some((entry) => contains(blockedSpan(entry), at)));
}

/** Newest first. */
function firstStartOfEachDay(entries: Entry[], zonedNow: ZonedNow) {
  const since = weeksAgo(HABIT_WEEKS, zonedNow);
  return entries
    .filter((entry) => entry.start >= since)
    .map((entry) => wallClockAt(entry.start, zonedNow.zone))
    .filter((start, index, starts) => start.day !== starts[index - 1]?.day)
    .map(({ day, time }) => ({ weekday: weekdayOf(day), time }))
    .reverse();
}

function stopReminderTimes(facts: NotificationFacts): Instant[] {
  const { settings, running } = facts;
  if (!settings.remindStop || !running) return [];

  const length = usualLength(running, facts);
  return length === undefined ? [] : [floorToMinute(running.start + length + OVERRUN)];
}
