import type { History } from '../habits/history';
import { likeLengths, usualEnds, usualLength } from '../habits/usualEnds';
import { isFinished, type FinishedEntry } from '../records';
import { HOUR, type Instant } from '../time/instant';
import { clockLength } from '../time/zone';

const LATE_STOP_MARGIN = 4 * HOUR;

/** More than four hours past both its usual length and its last usual end, and like no other entry. */
export function isMuchLongerThanUsual(entry: FinishedEntry, history: History): boolean {
  const length = entry.end - entry.start;
  const usual = usualLength(entry, history);
  return (
    usual !== undefined &&
    length > usual + LATE_STOP_MARGIN &&
    usualEnds(entry, history).every((end) => entry.end > end + LATE_STOP_MARGIN) &&
    likeLengths(entry, history).every(
      (like) => Math.abs(like - clockLength(entry, history.zone)) > HOUR,
    )
  );
}

/** The entries that have one of these ends and are much longer than usual, earliest first. */
export function lateStoppedEntries(ends: Instant[], history: History): FinishedEntry[] {
  const others = withoutLateStops(ends, history);
  return history.recent
    .filter(isFinished)
    .filter((entry) => ends.includes(entry.end) && isMuchLongerThanUsual(entry, others));
}

/** Until it is confirmed, one forgotten weekend must not make that length look usual. */
export function withoutLateStops(ends: Instant[], history: History): History {
  return {
    ...history,
    recent: history.recent.filter(({ end }) => end === null || !ends.includes(end)),
  };
}
