import type { History } from '../habits/history';
import { likeLengths, usualEnds, usualLength } from '../habits/usualEnds';
import { isFinished, type Entry, type FinishedEntry } from '../records';
import type { Settings } from '../settings';
import { HOUR, type Span } from '../time/instant';

const LATE_STOP_MARGIN = 4 * HOUR;

/** More than four hours past both its usual length and its last usual end, and like no other entry. */
export function isMuchLongerThanUsual(entry: FinishedEntry, history: History): boolean {
  const length = entry.end - entry.start;
  const usual = usualLength(entry, history);
  return (
    usual !== undefined &&
    length > usual + LATE_STOP_MARGIN &&
    usualEnds(entry, history).every((end) => entry.end > end + LATE_STOP_MARGIN) &&
    likeLengths(entry, history).every((like) => Math.abs(like - length) > HOUR)
  );
}

/** The entries that still have the times of a late Stop, earliest first. Correcting one drops it. */
export function lateStoppedEntries(recent: Entry[], { lateStops }: Settings): FinishedEntry[] {
  return recent
    .filter(isFinished)
    .filter((entry) =>
      lateStops.some(({ start, end }) => start === entry.start && end === entry.end),
    );
}

/** The setting's new value: the late Stops that are still unanswered, and this one. */
export function lateStopsWith(stopped: Span, recent: Entry[], settings: Settings): Span[] {
  return [...lateStoppedEntries(recent, settings), stopped].map(({ start, end }) => ({
    start,
    end,
  }));
}
