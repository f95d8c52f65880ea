import { minuteOfDay, MINUTES_PER_DAY, type ClockTime } from '../time/calendar';

// The day on which a shift ends, for the entry editors and the template form.

/** A length within this many minutes of the expected one is a correction of the same shift. */
const LENGTH_TOLERANCE_MINUTES = 120;

export interface ClockTimes {
  from: ClockTime;
  to: ClockTime;
}

/** What a form remembers in order to place the end. */
export interface EndHints {
  /** The wall-clock length that the form opened with, or that a tapped template gave. */
  expectedMinutes: number;
  /** Days from the stored start to the stored end. Null if there is none, or it was changed. */
  storedDaysLater: number | null;
}

/**
 * Days from the start to an end whose day the user has not picked. The end is the first such time
 * after the start, unless it is a stored one or a later day keeps the expected length.
 */
export function daysToEnd(
  times: ClockTimes,
  { expectedMinutes, storedDaysLater }: EndHints,
  canEndOnSameDay = times.to > times.from,
): number {
  const soonest = canEndOnSameDay ? 0 : 1;
  return Math.max(soonest, storedDaysLater ?? daysKeepingLength(times, expectedMinutes) ?? 0);
}

/** For an end that is new, or that the user has changed. */
export function withoutStoredEnd(hints: EndHints): EndHints {
  return { ...hints, storedDaysLater: null };
}

function daysKeepingLength({ from, to }: ClockTimes, minutes: number): number | null {
  const missing = minutes - (minuteOfDay(to) - minuteOfDay(from));
  const days = Math.round(missing / MINUTES_PER_DAY);
  return Math.abs(missing - days * MINUTES_PER_DAY) <= LENGTH_TOLERANCE_MINUTES ? days : null;
}
