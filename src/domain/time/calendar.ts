import { DAY, MINUTE } from './instant';

// Dates and times as a wall calendar and a wall clock show them. Nothing here knows about zones.

/** `2026-10-25` */
export type Day = string;
/** `2026-10` */
export type Month = string;
/** `07:30` */
export type ClockTime = string;

export interface WallClock {
  day: Day;
  time: ClockTime;
}

export const MINUTES_PER_DAY = DAY / MINUTE;

/** The instant at which a clock in UTC shows this reading. UTC has no clock changes to trip on. */
export function asUtc({ day, time }: WallClock): number {
  return Date.parse(`${day}T${time}:00Z`);
}

export function readUtc(instant: number): WallClock {
  const iso = new Date(instant).toISOString();
  return { day: iso.slice(0, 10), time: iso.slice(11, 16) };
}

export function minuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function midnightOf(day: Day): WallClock {
  return { day, time: '00:00' };
}

export function addMinutes(clock: WallClock, minutes: number): WallClock {
  return readUtc(asUtc(clock) + minutes * MINUTE);
}

export function addDays(day: Day, count: number): Day {
  return addMinutes(midnightOf(day), count * MINUTES_PER_DAY).day;
}

export function daysApart(first: Day, last: Day): number {
  return (asUtc(midnightOf(last)) - asUtc(midnightOf(first))) / DAY;
}

/** Every day from `first` to `last`, both included. */
export function daysFromTo(first: Day, last: Day): Day[] {
  return Array.from({ length: daysApart(first, last) + 1 }, (_, index) => addDays(first, index));
}

/** Monday is 0 and Sunday is 6. */
export function weekdayOf(day: Day): number {
  return utcWeekday(asUtc(midnightOf(day)));
}

export function utcWeekday(instant: number): number {
  return (new Date(instant).getUTCDay() + 6) % 7;
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function firstDayOf(month: Month): Day {
  return `${month}-01`;
}

export function addMonths(month: Month, count: number): Month {
  const first = new Date(asUtc(midnightOf(firstDayOf(month))));
  return monthOf(readUtc(first.setUTCMonth(first.getUTCMonth() + count)).day);
}

export function daysOf(month: Month): Day[] {
  const length = daysApart(firstDayOf(month), firstDayOf(addMonths(month, 1)));
  return Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
}

/** The month as rows of seven from Monday, with null in the cells of other months. */
export function weeksOf(month: Month): (Day | null)[][] {
  const days = daysOf(month);
  const blanks = weekdayOf(firstDayOf(month));
  return Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => days[week * 7 + weekday - blanks] ?? null),
  );
}
