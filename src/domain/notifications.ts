import { backupReminderTimes } from './backup/reminder';
import { usualLength } from './habits/usualEnds';
import type { Entry } from './records';
import type { Settings } from './settings';
import { startReminders, type ReminderFacts, type StartReminder } from './startReminders';
import { floorToMinute, MINUTE, type Instant } from './time/instant';
import { withoutLateStops } from './work/lateStop';

/** How long work may run past its usual length before the stop reminder. */
const STOP_REMINDER_DELAY = 30 * MINUTE;

export interface NotificationFacts extends ReminderFacts {
  settings: Settings;
  /** The start of the oldest entry. */
  firstStart: Instant | null;
}

export type Reminder =
  | ({ kind: 'start' } & StartReminder)
  | { kind: 'stop'; at: Instant; running: Entry }
  | { kind: 'backup'; at: Instant };

export interface NotificationPlan {
  ongoing: Entry | null;
  /** One whose time has passed may go on showing, but does not ring again. */
  reminders: Reminder[];
}

/** Every notification that should exist. Whatever else is there gets removed. */
export function planNotifications(facts: NotificationFacts): NotificationPlan {
  const { settings, running } = facts;
  const starts = settings.remindStart && !running ? startReminders(facts) : [];
  return {
    ongoing: settings.notifyRunning ? running : null,
    reminders: [
      ...starts.map((reminder) => ({ kind: 'start' as const, ...reminder })),
      ...(settings.remindStop && running ? stopReminders(running, facts) : []),
      ...backupReminderTimes(facts, facts).map((at) => ({ kind: 'backup' as const, at })),
    ],
  };
}

function stopReminders(running: Entry, facts: NotificationFacts): Reminder[] {
  const length = usualLength(running, withoutLateStops(facts.settings.lateStops, facts));
  if (length === undefined) return [];
  return [
    { kind: 'stop', at: floorToMinute(running.start + length + STOP_REMINDER_DELAY), running },
  ];
}
