import { LONGEST_ENTRY, newEntry } from '../entries/editing';
import {
  isDeleted,
  isFinished,
  tombstone,
  updateRecord,
  workplaceOf,
  type Entry,
  type WriteContext,
} from '../records';
import { accept, refuse, type Result } from '../result';
import { BACKDATE_LIMIT, type StartFacts } from './startOptions';
import { floorToMinute, HOUR, type Instant } from '../time/instant';

export interface EndRequest {
  end: Instant;
  /** The minute in which the user asked. An end before it is backdated. */
  askedAt: Instant;
  /** The user gave this end when asked, so it stands even past 72 hours. */
  isConfirmed?: boolean;
  /** The user picked this end, and did not take one that was offered. */
  isPicked?: boolean;
}

/** Cases in which only the user knows what happened. */
export interface EndQuestion {
  kind: 'clockSetBack' | 'whenFinished';
  running: Entry;
}

/** The one rule for Stop, Switch and the notification's action. It returns the entries to save. */
export function endWork(
  running: Entry,
  { end, askedAt, isConfirmed, isPicked }: EndRequest,
  context: WriteContext,
): Result<Entry[], EndQuestion> {
  if (end < running.start) return refuse({ kind: 'clockSetBack', running });
  if (end === running.start) return accept([tombstone(running, context.now)]);
  if (end - running.start > LONGEST_ENTRY && !isConfirmed) {
    return refuse({ kind: 'whenFinished', running });
  }

  const { workplaceId } = running;
  const origin = isPicked || end < askedAt - BACKDATE_LIMIT ? 'edited' : running.origin;
  const endAfter = (start: Instant) => Math.min(start + LONGEST_ENTRY, end);

  const entries = [updateRecord(running, { end: endAfter(running.start), origin }, context.now)];
  for (let start = endAfter(running.start); start < end; start = endAfter(start)) {
    entries.push(newEntry({ workplaceId, start, end: endAfter(start), origin, note: '' }, context));
  }
  return accept(entries);
}

/** A Stop of the last hour can be taken back, unless the entry was edited or other work followed. */
export function canResume(entry: Entry, { latest, workplaces, now }: StartFacts): boolean {
  return (
    entry.id === latest?.id &&
    isFinished(entry) &&
    entry.origin === 'live' &&
    entry.end <= now &&
    entry.end >= floorToMinute(now) - HOUR &&
    !isDeleted(workplaceOf(entry, workplaces))
  );
}
