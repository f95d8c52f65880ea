import { workedSpan } from '../counting';
import { resolveTime, type PickedTime } from '../entries/draft';
import type { EntryRefusal } from '../entries/refusal';
import { recentlyFinished, type History } from '../habits/history';
import {
  likeliestEnd,
  templateOf,
  usualEnds,
  usualLength,
  type EntryStart,
} from '../habits/usualEnds';
import { withoutDeleted, type Entry, type FinishedEntry } from '../records';
import { refuse, type Result } from '../result';
import { mostFrequent } from '../statistics';
import { shiftOn, templatesAt, type Shift } from '../templates';
import type { StartFacts } from './startOptions';
import { DAY, floorToMinute, MINUTE, type Instant, type Span } from '../time/instant';
import { clocksDiffer, dayAt, type Zone } from '../time/zone';

/** Work that starts this soon after other work has followed it directly. */
const MAX_HANDOVER_GAP = 30 * MINUTE;

/** The times for "Ended at 15:05?": the usual ends that the entry has run past, earliest first. */
export function passedEnds(entry: Entry, history: History): Instant[] {
  const worked = workedSpan(entry, history.now);
  return usualEnds(entry, history).filter((end) => end < worked.end);
}

/** The shift for "Night duty from 15:05?", which may have followed the running work unrecorded. */
export function likelyNextShift(running: Entry, history: StartFacts): Shift | undefined {
  if (clocksDiffer(history)) return undefined;

  const { workplaces, zone } = history;
  const ends = passedEnds(running, history);
  const shifts = withoutDeleted(workplaces)
    .flatMap(({ id }) => templatesAt(id, history.templates))
    .flatMap((template) =>
      ends.map((end) => ({ template, ...shiftOn(dayAt(end, zone), template, zone) })),
    )
    .filter((shift) => ends.includes(shift.start));
  if (shifts.length === 0) return undefined;

  const followers = entriesAfterWorkAt(running.workplaceId, history);
  if (followers.length === 0) {
    const own = shifts.filter(({ template }) => template.workplaceId === running.workplaceId);
    return own.sort((a, b) => a.start - b.start)[0];
  }
  return mostFrequent(
    followers.flatMap((entry) => {
      const template = templateOf(entry, history);
      return shifts.filter((shift) => shift.template === template);
    }),
  );
}

/** The entries that directly followed work at the workplace in the last eight weeks, newest first. */
function entriesAfterWorkAt(workplaceId: string, history: History): FinishedEntry[] {
  const entries = recentlyFinished(history);
  return entries
    .filter((entry, index) => {
      const before = entries[index - 1];
      return before?.workplaceId === workplaceId && entry.start - before.end <= MAX_HANDOVER_GAP;
    })
    .reverse();
}

/** The time that a picker for the end of running work opens on. It is never in the future. */
export function proposedEnd(running: EntryStart, history: History): Instant {
  const end =
    likeliestEnd(running, history) ?? running.start + (usualLength(running, history) ?? DAY);
  return floorToMinute(Math.min(end, history.now));
}

/** A picked answer to "When did you finish?" has to lie within the time that the work `ran`. */
export function resolveFinish(
  picked: PickedTime,
  ran: Span,
  zone: Zone,
): Result<Instant, EntryRefusal | { kind: 'tooLate' }> {
  const end = resolveTime(picked, 'end', zone);
  if (!end.ok) return end;
  if (end.value <= ran.start) return refuse({ kind: 'endNotAfterStart' });
  return end.value > ran.end ? refuse({ kind: 'tooLate' }) : end;
}
