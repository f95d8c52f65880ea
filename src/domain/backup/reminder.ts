import type { Settings } from '../settings';
import { addMonths, firstDayOf, type Month } from '../time/calendar';
import type { Instant } from '../time/instant';
import { monthAt, wallClockToInstant, type Zone, type ZonedNow } from '../time/zone';

interface BackupFacts {
  settings: Settings;
  /** The start of the oldest entry. */
  firstStart: Instant | null;
}

/** The reminders of this month and the next. */
export function backupReminderTimes(facts: BackupFacts, { now, zone }: ZonedNow): Instant[] {
  const month = monthAt(now, zone);
  return [month, addMonths(month, 1)].flatMap((each) => reminderIn(each, facts, zone) ?? []);
}

/** Whether Home shows its banner. */
export function isBackupDue(facts: BackupFacts, { now, zone }: ZonedNow): boolean {
  const reminder = reminderIn(monthAt(now, zone), facts, zone);
  return reminder !== null && now >= reminder;
}

function reminderIn(
  month: Month,
  { settings, firstStart }: BackupFacts,
  zone: Zone,
): Instant | null {
  const hasEarlierWork = firstStart !== null && monthAt(firstStart, zone) < month;
  const isSettled = [settings.lastBackupAt, settings.backupBannerDismissedAt].some(
    (instant) => instant !== null && monthAt(instant, zone) === month,
  );
  if (!settings.remindBackup || !hasEarlierWork || isSettled) return null;
  return wallClockToInstant({ day: firstDayOf(month), time: '09:00' }, zone);
}
