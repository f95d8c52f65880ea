import { resolveTime, type PickedTime } from '../entries/draft';
import { checkLength } from '../entries/editing';
import type { EntryRefusal } from '../entries/refusal';
import type { Entry, Template } from '../records';
import { refuse, type Result } from '../result';
import { shiftsNearest, templatesAt } from '../templates';
import { HOUR, MINUTE, type Instant, type Span } from '../time/instant';
import type { Zone, ZonedNow } from '../time/zone';

/** How long work may run past its usual end before the app brings it up. */
export const OVERRUN = 30 * MINUTE;

/** The shifts of the entry's own workplace, best fit first. */
export function shiftsFor(entry: Entry, templates: Template[], zone: Zone) {
  return shiftsNearest(entry.start, templatesAt(entry.workplaceId, templates), zone);
}

/** The time for "Ended at 15:05?", once work has run well past the end of its template. */
export function likelyEnd(
  running: Entry,
  templates: Template[],
  { now, zone }: ZonedNow,
): Instant | null {
  const [shift] = shiftsFor(running, templates, zone);
  if (!shift || Math.abs(shift.start - running.start) > HOUR) return null;
  return shift.end > running.start && now >= shift.end + OVERRUN ? shift.end : null;
}

/** The template ends that could answer "When did you finish?", earliest first. */
export function possibleEnds(running: Entry, templates: Template[], zone: Zone): Instant[] {
  const ends = new Set(shiftsFor(running, templates, zone).map((shift) => shift.end));
  return [...ends]
    .filter((end) => !checkLength({ start: running.start, end }))
    .sort((a, b) => a - b);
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
