import {
  addDays,
  addMonths,
  asUtc,
  daysApart,
  firstDayOf,
  midnightOf,
  monthOf,
  readUtc,
  utcWeekday,
  type ClockTime,
  type Day,
  type Month,
  type WallClock,
} from './calendar';
import { DAY, floorToMinute, MINUTE, type Instant, type Span } from './instant';
import { offsetAt, type Zone } from './offset';

export type { Zone };

/** The present, and the zone that decides which day it is. */
export interface ZonedNow {
  now: Instant;
  zone: Zone;
}

export function isKnownZone(zone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: zone });
    return true;
  } catch {
    return false;
  }
}

/** Whether the phone shows another time than the zone that days are counted in. */
export function clocksDiffer({ now, zone, phoneZone }: ZonedNow & { phoneZone: Zone }): boolean {
  return offsetAt(now, zone) !== offsetAt(now, phoneZone);
}

export function wallClockAt(instant: Instant, zone: Zone): WallClock {
  return readUtc(instant + offsetAt(instant, zone));
}

export function dayAt(instant: Instant, zone: Zone): Day {
  return wallClockAt(instant, zone).day;
}

/** 0 for any time today, and 1 for yesterday. */
export function daysAgo(instant: Instant, { now, zone }: ZonedNow): number {
  return daysApart(dayAt(instant, zone), dayAt(now, zone));
}

export function timeAt(instant: Instant, zone: Zone): ClockTime {
  return wallClockAt(instant, zone).time;
}

/** Milliseconds since midnight on the zone's clocks. */
export function timeOfDayAt(instant: Instant, zone: Zone): number {
  const reading = instant + offsetAt(instant, zone);
  return reading - Math.floor(reading / DAY) * DAY;
}

/** Monday is 0 and Sunday is 6. */
export function weekdayAt(instant: Instant, zone: Zone): number {
  return utcWeekday(instant + offsetAt(instant, zone));
}

export function monthAt(instant: Instant, zone: Zone): Month {
  return monthOf(dayAt(instant, zone));
}

/** When the clocks show this reading: never in the missing hour, and twice in the repeated one. */
export function possibleInstants(clock: WallClock, zone: Zone): Instant[] {
  const reading = asUtc(clock);
  const before = offsetAt(reading - DAY, zone);
  const after = offsetAt(reading + DAY, zone);
  if (before === after) return [reading - before];
  return [reading - before, reading - after].filter(
    (instant) => instant + offsetAt(instant, zone) === reading,
  );
}

/** A time as a roster means it: the first of a repeated 02:30, and 03:30 for a missing one. */
export function wallClockToInstant(clock: WallClock, zone: Zone): Instant {
  const [first] = possibleInstants(clock, zone);
  return first ?? asUtc(clock) - offsetAt(asUtc(clock) - DAY, zone);
}

export function startOfDay(day: Day, zone: Zone): Instant {
  return wallClockToInstant(midnightOf(day), zone);
}

export function spanOfDay(day: Day, zone: Zone): Span {
  return { start: startOfDay(day, zone), end: startOfDay(addDays(day, 1), zone) };
}

export function spanOfMonth(month: Month, zone: Zone): Span {
  return {
    start: startOfDay(firstDayOf(month), zone),
    end: startOfDay(firstDayOf(addMonths(month, 1)), zone),
  };
}

/** How much time passes from `start` until the clocks have moved on by `clockTime` milliseconds. */
export function elapsedTime(start: Instant, clockTime: number, zone: Zone): number {
  return clockTime + offsetAt(start, zone) - offsetAt(start + clockTime, zone);
}

/** How far the clocks move in the span: 24 h from 08:00 to 08:00, also across a clock change. */
export function clockLength({ start, end }: Span, zone: Zone): number {
  return end - start + offsetAt(end, zone) - offsetAt(start, zone);
}

export interface ClockChange {
  direction: 'back' | 'forward';
  minutes: number;
  /** What the clocks showed as they were changed. */
  time: ClockTime;
}

/** The clock change that makes this span longer or shorter than its two readings suggest. */
export function clockChangeIn(span: Span, zone: Zone): ClockChange | null {
  const oldOffset = offsetAt(span.start, zone);
  const shift = offsetAt(span.end, zone) - oldOffset;
  if (shift === 0) return null;

  // Halve the span until only the minute of the change is left.
  let { start, end } = span;
  while (end - start > MINUTE) {
    const middle = start + Math.max(MINUTE, floorToMinute((end - start) / 2));
    if (offsetAt(middle, zone) === oldOffset) start = middle;
    else end = middle;
  }
  return {
    direction: shift < 0 ? 'back' : 'forward',
    minutes: Math.abs(shift) / MINUTE,
    time: readUtc(end + oldOffset).time,
  };
}
