import type { Settings } from './settings';
import { DAY, MINUTE, SECOND, type Instant } from './time/instant';

export const PIN_LENGTH = { min: 4, max: 6 };

const TIME_AWAY = 30 * SECOND;
const FREE_TRIES = 5;
const FIRST_WAIT = 30 * SECOND;
const LONGEST_WAIT = 5 * MINUTE;

/** A clock that was set back hides how long the user was away, so that locks too. */
export function wasAwayTooLong(leftAt: Instant, now: Instant): boolean {
  return now < leftAt || now - leftAt >= TIME_AWAY;
}

export function secondsUntilNextTry(
  { pinWrongTries, pinLastWrongAt }: Settings,
  now: Instant,
): number {
  // A clock that was set back must not turn a short wait into days.
  if (pinWrongTries < FREE_TRIES || pinLastWrongAt === null || now < pinLastWrongAt) return 0;
  const wait = Math.min(FIRST_WAIT * 2 ** (pinWrongTries - FREE_TRIES), LONGEST_WAIT);
  return Math.max(0, Math.ceil((pinLastWrongAt + wait - now) / SECOND));
}

export function pinResetAt({ pinResetRequestedAt }: Settings): Instant | null {
  return pinResetRequestedAt === null ? null : pinResetRequestedAt + DAY;
}
