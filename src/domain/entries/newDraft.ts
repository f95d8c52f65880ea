import { draftOf, type EntryDraft } from './draft';
import { withFilledEnd } from './draftChanges';
import type { History } from '../habits/history';
import { likeliestShifts, type WorkplaceShift } from '../habits/likeliestShifts';
import { addDays, type Day } from '../time/calendar';
import { contains, HOUR, overlaps, type Span } from '../time/instant';
import { dayAt, spanOfDay } from '../time/zone';

// The workplace and the hours that a new entry opens with.

/** A shorter gap between two entries is a break or a journey. */
const SHORTEST_GAP = HOUR;

export interface NewEntryRequest {
  workplaceId?: string;
  /** Without one, the entry starts today or yesterday. */
  day?: Day;
}

/**
 * The likeliest template that overlaps nothing in `taken`, or else a free part of the day. On a full
 * day it is the likeliest template. Without a `workplaceId`, a workplace has to be in use.
 */
export function newDraft(request: NewEntryRequest, history: History, taken: Span[]): EntryDraft {
  const { zone } = history;
  const shift = suggestShift(request, history, taken);
  const draft = withFilledEnd(draftOf({ ...shift, note: '' }, zone), shift.end, zone);
  return { ...draft, areHoursChosen: false };
}

/** Hours that the user has not chosen are suggested again for the new workplace. */
export function withWorkplace(
  draft: EntryDraft,
  workplaceId: string,
  history: History,
  taken: Span[],
): EntryDraft {
  if (draft.areHoursChosen || workplaceId === draft.workplaceId) return { ...draft, workplaceId };
  return { ...newDraft({ workplaceId, day: draft.start.day }, history, taken), note: draft.note };
}

function suggestShift(
  { workplaceId, day }: NewEntryRequest,
  history: History,
  taken: Span[],
): WorkplaceShift {
  const { now, zone } = history;
  const today = dayAt(now, zone);
  const days = day ? [day] : [today, addDays(today, -1)];
  const hasStarted = ({ start }: Span) => start <= now;

  const shifts = days.flatMap((each) => likeliestShifts(each, history, workplaceId));
  const upcoming = day ? shifts.filter((shift) => !hasStarted(shift)) : [];
  const candidates = [...shifts.filter(hasStarted), ...upcoming];
  const free = candidates.find((shift) => !taken.some((span) => overlaps(shift, span)));
  if (free) return free;

  const [likeliest] = candidates;
  if (!likeliest) throw new Error('A new entry needs a workplace');
  const length = likeliest.end - likeliest.start;
  const gap = days.flatMap((each) => gapsIn(spanOfDay(each, zone), length, taken)).find(hasStarted);
  return { ...likeliest, ...gap };
}

/** Free spans of up to `length` that start in the day: after each entry, and then from midnight. */
function gapsIn(day: Span, length: number, taken: Span[]): Span[] {
  const ends = taken.map(({ end }) => end).filter((end) => contains(day, end));
  return [...ends.sort((a, b) => a - b), day.start].flatMap((start) => {
    const wanted = { start, end: start + length };
    const blockers = taken.filter((span) => overlaps(wanted, span));
    const end = Math.min(wanted.end, ...blockers.map((span) => span.start));
    return end - start >= Math.min(length, SHORTEST_GAP) ? [{ start, end }] : [];
  });
}
