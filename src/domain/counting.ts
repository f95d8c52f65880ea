import { timelineOf } from './entries/timeline';
import type { Entry } from './records';
import { addDays, daysFromTo, daysOf, type Day, type Month } from './time/calendar';
import { floorToMinute, minutesIn, type Instant, type Span } from './time/instant';
import { dayAt, startOfDay, type Zone, type ZonedNow } from './time/zone';

// The one calculation behind Home, the calendar, reports and the desktop editor.

/** One entry's part of one local day. */
export interface EntrySegment extends Span {
  entry: Entry;
  minutes: number;
}

/** A local day, from midnight to midnight, and the work that fell in it. */
export interface DayCount extends Span {
  day: Day;
  minutes: number;
  /** Earliest first. */
  segments: EntrySegment[];
}

export interface WorkplaceTotal {
  workplaceId: string;
  minutes: number;
}

export interface MonthCount {
  month: Month;
  minutes: number;
  days: DayCount[];
  /** Largest first. */
  workplaceTotals: WorkplaceTotal[];
}

/** Running work counts up to now, and as nothing while the clock is behind its start. */
export function workedSpan(entry: Pick<Entry, 'start' | 'end'>, now: Instant): Span {
  return { start: entry.start, end: entry.end ?? Math.max(entry.start, floorToMinute(now)) };
}

export function minutesWorked(entry: Pick<Entry, 'start' | 'end'>, now: Instant): number {
  return minutesIn(workedSpan(entry, now));
}

/** The entries of one workplace, or all of them for null. */
export function entriesAt(workplaceId: string | null, entries: Entry[]): Entry[] {
  return entries.filter((entry) => workplaceId === null || entry.workplaceId === workplaceId);
}

/** Splits entries at the local midnights of consecutive days. Work outside them is left out. */
export function countDays(entries: Entry[], days: Day[], { now, zone }: ZonedNow): DayCount[] {
  const counts = emptyDays(days, zone);
  const remaining = [...counts];
  for (const entry of timelineOf(entries)) {
    const worked = workedSpan(entry, now);
    while (remaining[0] && remaining[0].end <= worked.start) remaining.shift();
    for (const count of remaining) {
      if (count.start >= worked.end) break;
      addSegment(count, entry, worked);
    }
  }
  return counts;
}

export function countMonth(entries: Entry[], month: Month, zonedNow: ZonedNow): MonthCount {
  const days = countDays(entries, daysOf(month), zonedNow);
  const workplaceTotals = totalsByWorkplace(days.flatMap((day) => day.segments)).sort(
    (a, b) => b.minutes - a.minutes,
  );
  return { month, minutes: totalMinutes(days), days, workplaceTotals };
}

/** The days on which one entry has any minutes. */
export function countEntry(entry: Entry, zonedNow: ZonedNow): DayCount[] {
  const { start, end } = workedSpan(entry, zonedNow.now);
  const days = daysFromTo(dayAt(start, zonedNow.zone), dayAt(end, zonedNow.zone));
  return countDays([entry], days, zonedNow).filter((day) => day.minutes > 0);
}

/** Minutes for each workplace, in the order in which the workplaces first appear. */
export function totalsByWorkplace(segments: EntrySegment[]): WorkplaceTotal[] {
  const sums = new Map<string, number>();
  for (const { entry, minutes } of segments) {
    sums.set(entry.workplaceId, (sums.get(entry.workplaceId) ?? 0) + minutes);
  }
  return Array.from(sums, ([workplaceId, minutes]) => ({ workplaceId, minutes }));
}

export function totalMinutes(counts: { minutes: number }[]): number {
  return counts.reduce((sum, { minutes }) => sum + minutes, 0);
}

function emptyDays(days: Day[], zone: Zone): DayCount[] {
  const counts: DayCount[] = [];
  for (const [index, day] of days.entries()) {
    const start = counts[index - 1]?.end ?? startOfDay(day, zone);
    const end = startOfDay(days[index + 1] ?? addDays(day, 1), zone);
    counts.push({ day, start, end, minutes: 0, segments: [] });
  }
  return counts;
}

function addSegment(count: DayCount, entry: Entry, worked: Span): void {
  const start = Math.max(worked.start, count.start);
  const end = Math.min(worked.end, count.end);
  const minutes = minutesIn({ start, end });
  if (minutes === 0) return;
  count.segments.push({ entry, start, end, minutes });
  count.minutes += minutes;
}
