import type { History } from '../habits/history';
import { likeLengths, usualEnds, usualLength } from '../habits/usualEnds';
import { isFinished, type Entry, type FinishedEntry } from '../records';
import { HOUR, type Instant } from '../time/instant';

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

/** The entries that have one of these ends and are much longer than usual, earliest first. */
export function lateStoppedEntries(ends: Instant[], history: History): FinishedEntry[] {
  const isInDoubt = ({ end }: Entry) => end !== null && ends.includes(end);
  // They do not count as habits, or one forgotten weekend would make the next look usual.
  const others = { ...history, recent: history.recent.filter((entry) => !isInDoubt(entry)) };
  return history.recent
    .filter(isFinished)
    .filter((entry) => isInDoubt(entry) && isMuchLongerThanUsual(entry, others));
}
