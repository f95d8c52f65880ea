import { blockedSpan } from './entries/overlap';
import { weeksAgo } from './habits/history';
import { withoutDeleted, type Entry } from './records';
import { mostFrequent } from './statistics';
import { addDays, daysApart, daysFromTo, weekdayOf } from './time/calendar';
import { overlaps, type Instant } from './time/instant';
import { clocksDiffer, dayAt, wallClockAt, wallClockToInstant } from './time/zone';
import { BACKDATE_LIMIT, type StartFacts } from './work/startOptions';

const WEEKS = 4;
/** iOS keeps only 64 pending notifications, so start reminders cover a rolling two weeks. */
const DAYS_AHEAD = 14;

export interface StartReminder {
  workplaceId: string;
  at: Instant;
}

export interface ReminderFacts extends StartFacts {
  running: Entry | null;
}

/** The reminders of the next two weeks, and any that is already due and can still start work. */
export function startReminders(facts: ReminderFacts): StartReminder[] {
  const { now, zone, recent } = facts;
  // On a journey, the usual time at home can be the middle of the night.
  if (clocksDiffer(facts)) return [];

  const usual = usualStartByWeekday(facts);
  const today = dayAt(now, zone);
  const hasWorkedSince = (at: Instant) =>
    recent.some((entry) => overlaps(blockedSpan(entry), { start: at, end: Math.max(at, now) + 1 }));

  return daysFromTo(addDays(today, -1), addDays(today, DAYS_AHEAD - 1))
    .flatMap((day) => {
      const start = usual.get(weekdayOf(day));
      if (!start) return [];
      return { workplaceId: start.workplaceId, at: wallClockToInstant({ ...start, day }, zone) };
    })
    .filter((reminder) => !whyCannotStart(reminder, facts) && !hasWorkedSince(reminder.at));
}

/** A reminder can still be showing when it no longer applies. Null means that it may start work. */
export function whyCannotStart(
  { workplaceId, at }: StartReminder,
  { running, workplaces, now }: ReminderFacts,
): 'alreadyRunning' | 'workplaceDeleted' | 'expired' | null {
  if (running) return 'alreadyRunning';
  if (!withoutDeleted(workplaces).some(({ id }) => id === workplaceId)) return 'workplaceDeleted';
  return now - at > BACKDATE_LIMIT ? 'expired' : null;
}

/** A weekday has one if work started on it in more than half of the weeks that had any work. */
function usualStartByWeekday(facts: ReminderFacts) {
  const starts = firstStartOfEachDay(facts);
  const weeksWithWork = new Set(starts.map(({ week }) => week)).size;
  const firstDay = starts.at(-1)?.day ?? '';

  return new Map(
    [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => {
      const onWeekday = starts.filter((start) => start.weekday === weekday);
      const time = mostFrequent(onWeekday.map((start) => start.time));
      const workplaceId = mostFrequent(
        onWeekday.filter((start) => start.time === time).map((start) => start.workplaceId),
      );
      // In the second week of work, as after leave, this weekday has come round only once.
      const hadOneChance = onWeekday.some(
        ({ day, week }) => week === 0 && addDays(day, -7) < firstDay,
      );
      const isUsual = time && workplaceId && (onWeekday.length > weeksWithWork / 2 || hadOneChance);
      return isUsual ? [[weekday, { time, workplaceId }] as const] : [];
    }),
  );
}

/** Newest first. The four weeks end today once work has started today, and until then yesterday. */
function firstStartOfEachDay(facts: ReminderFacts) {
  const { now, zone, recent } = facts;
  const since = weeksAgo(WEEKS, facts);
  const starts = recent
    .filter(({ start }) => start >= since && start <= now)
    .map(({ start, workplaceId }) => ({ workplaceId, ...wallClockAt(start, zone) }))
    .filter((start, index, all) => start.day !== all[index - 1]?.day)
    .reverse();
  const today = dayAt(now, zone);
  const lastDay = starts[0]?.day === today ? today : addDays(today, -1);

  return starts
    .map((start) => ({
      ...start,
      weekday: weekdayOf(start.day),
      week: Math.floor(daysApart(start.day, lastDay) / 7),
    }))
    .filter(({ week }) => week < WEEKS);
}
