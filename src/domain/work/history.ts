import type { ClockTime } from '../time/calendar';
import type { Instant } from '../time/instant';

/** How many earlier starts on the same day of the week a suggestion is drawn from. */
export const HISTORY_LENGTH = 20;

/** What a workplace's past entries say about it. */
export interface History {
  lastUsedAt: Instant;
  /** The suggested starts for yesterday and today, each from its own day of the week. */
  suggestedStarts: Instant[];
}

/** Takes the newest first, so that a tie goes to the most recent. */
export function mostFrequent(times: ClockTime[]): ClockTime | undefined {
  const counts = new Map<ClockTime, number>();
  for (const time of times) counts.set(time, (counts.get(time) ?? 0) + 1);
  const highest = Math.max(...counts.values());
  return times.find((time) => counts.get(time) === highest);
}
