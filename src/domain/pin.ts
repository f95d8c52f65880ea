import type { Settings } from './settings';
import { DAY, MINUTE, SECOND, type Instant } from './time/instant';

export const PIN_LENGTH = { min: 4, max: 6 };

const LOCK_AFTER = 30 * SECOND;
const TRIES_BEFORE_WAIT = 5;
const FIRST_WAIT = 30 * SECOND;
const LONGEST_WAIT = 5 * MINUTE;

/** A clock that was set back hides how long the user was away, so that locks too. */
export function wasAwayTooLong(leftAt: Instant, now: Instant): boolean {
  return now < leftAt || now - leftAt >= LOCK_AFTER;
}

export function secondsUntilNextTry(
  { pinWrongTries, pinLastWrongAt }: Settings,
  now: Instant,
): number {
  // A clock that was set back must not turn a short wait into days.
  if (pinWrongTries < TRIES_BEFORE_WAIT || pinLastWrongAt === null || now < pinLastWrongAt) {
    return 0;
  }
  const wait = Math.min(FIRST_WAIT * 2 ** (pinWrongTries - TRIES_BEFORE_WAIT), LONGEST_WAIT);
  return Math.max(0, Math.ceil((pinLastWrongAt + wait - now) / SECOND));
}

export function pinResetAt(requestedAt: Instant): Instant {
  return requestedAt + DAY;
}
