import { backupReminderTimes } from './backup/reminder';
import { blockedSpan } from './entries/overlap';
import type { Entry, Template } from './records';
import type { Settings } from './settings';
import { addDays, daysFromTo, weekdayOf } from './time/calendar';
import { contains, floorToMinute, type Instant, type Span } from './time/instant';
import { dayAt, startOfDay, wallClockAt, wallClockToInstant, type ZonedNow } from './time/zone';
import { OVERRUN, shiftsFor } from './work/forgottenStop';
import { mostFrequent } from './work/history';

const WEEKS_OF_HABIT = 8;
/** iOS keeps only 64 pending notifications, so start reminders cover a rolling two weeks. */
const DAYS_AHEAD = 14;

export interface NotificationFacts {
  settings: Settings;
  templates: Template[];
  running: Entry | null;
  /** The start of the oldest entry. */
  firstStart: Instant | null;
  /** The entries in `habitSpan`, earliest first. */
  habitEntries: Entry[];
  /** The median length of the finished entries where work now runs, in milliseconds. */
  usualLength: number | null;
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
export function planNotifications(facts: NotificationFacts, zonedNow: ZonedNow): NotificationPlan {
  const reminders: Reminder[] = [
    ...startReminderTimes(facts, zonedNow).map((at) => ({ kind: 'start' as const, at })),
    ...stopReminderTimes(facts, zonedNow).map((at) => ({ kind: 'stop' as const, at })),
    ...backupReminderTimes(facts, zonedNow).map((at) => ({ kind: 'backup' as const, at })),
  ];
  return {
    ongoing: facts.settings.notifyRunning ? facts.running : null,
    reminders: reminders.filter(({ at }) => at > zonedNow.now),
  };
}

/** The last eight weeks and today. Older habits are forgotten, so one Sunday does not nag for ever. */
export function habitSpan({ now, zone }: ZonedNow): Span {
  return { start: startOfDay(addDays(dayAt(now, zone), -7 * WEEKS_OF_HABIT), zone), end: now + 1 };
}

function startReminderTimes(facts: NotificationFacts, zonedNow: ZonedNow): Instant[] {
  if (!facts.settings.remindStart || facts.running) return [];

  const firstStarts = firstStartOfEachDay(facts.habitEntries, zonedNow);
  const today = dayAt(zonedNow.now, zonedNow.zone);
  return daysFromTo(today, addDays(today, DAYS_AHEAD - 1))
    .flatMap((day) => {
      const weekday = weekdayOf(day);
      const sameWeekday = firstStarts.filter((start) => start.weekday === weekday);
      const time = mostFrequent(sameWeekday.map((start) => start.time));
      return time ? [wallClockToInstant({ day, time }, zonedNow.zone)] : [];
    })
    .filter((at) => !facts.habitEntries.some((entry) => contains(blockedSpan(entry), at)));
}

/** Newest first. */
function firstStartOfEachDay(entries: Entry[], zonedNow: ZonedNow) {
  const span = habitSpan(zonedNow);
  return entries
    .filter((entry) => contains(span, entry.start))
    .map((entry) => wallClockAt(entry.start, zonedNow.zone))
    .filter((start, index, starts) => start.day !== starts[index - 1]?.day)
    .map(({ day, time }) => ({ weekday: weekdayOf(day), time }))
    .reverse();
}

function stopReminderTimes(facts: NotificationFacts, { zone }: ZonedNow): Instant[] {
  const { settings, running, templates, usualLength } = facts;
  if (!settings.remindStop || !running) return [];

  const [shift] = shiftsFor(running, templates, zone);
  const length = usualLength ?? (shift ? shift.end - shift.start : null);
  return length === null ? [] : [floorToMinute(running.start + length + OVERRUN)];
}
