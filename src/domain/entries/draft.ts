import { isDeleted, type Entry, type Workplace } from '../records';
import { accept, refuse, type Result } from '../result';
import { storedEndHints } from '../templates';
import { checkLength, type EntryFields } from './editing';
import type { EndHints } from './endDay';
import type { EntryEdge, EntryRefusal } from './refusal';
import { daysApart, type WallClock } from '../time/calendar';
import type { Instant } from '../time/instant';
import { possibleInstants, wallClockAt, wallClockToInstant, type Zone } from '../time/zone';

// An entry while it is in an editor, on the phone or on the desktop.

export interface PickedTime extends WallClock {
  /** Known for a stored or template time, and once the user has said which 02:30 they mean. */
  instant: Instant | null;
}

export interface EntryDraft {
  workplaceId: string;
  start: PickedTime;
  /** Null while the work runs. */
  end: PickedTime | null;
  note: string;
  /** False while a new entry has the hours that the app suggested. */
  areHoursChosen: boolean;
  /** Used to work out the end's date. Null once the user has picked one, and while the work runs. */
  endHints: EndHints | null;
  /** The end as it is stored. Null for a new entry, and once the user has changed the end. */
  storedEnd: PickedTime | null;
}

export function pickedAt(instant: Instant, zone: Zone): PickedTime {
  return { ...wallClockAt(instant, zone), instant };
}

/** Unlike `resolveTime`, this guesses at a missing or repeated time and never refuses. */
export function guessInstant(picked: PickedTime, zone: Zone): Instant {
  return picked.instant ?? wallClockToInstant(picked, zone);
}

/** Confirming a picker on the value that it already shows keeps the stored instant. */
export function repick(picked: PickedTime, change: Partial<WallClock>): PickedTime {
  const { day = picked.day, time = picked.time } = change;
  return day === picked.day && time === picked.time ? picked : { day, time, instant: null };
}

export function draftOf(fields: EntryFields, zone: Zone): EntryDraft {
  const start = pickedAt(fields.start, zone);
  const end = fields.end === null ? null : pickedAt(fields.end, zone);
  return {
    workplaceId: fields.workplaceId,
    start,
    end,
    note: fields.note,
    areHoursChosen: true,
    endHints: end && endHintsOf(start, end),
    storedEnd: end,
  };
}

export function endHintsOf(start: WallClock, end: WallClock): EndHints {
  const daysLater = daysApart(start.day, end.day);
  return storedEndHints({ from: start.time, to: end.time, daysLater });
}

/** Compares only what the form shows. */
export function draftsDiffer(a: EntryDraft, b: EntryDraft): boolean {
  const shown = ({ workplaceId, start, end, note }: EntryDraft) =>
    JSON.stringify([workplaceId, start, end, note]);
  return shown(a) !== shown(b);
}

/** An entry may stay at its deleted workplace, but cannot move to one. */
export function selectableWorkplaces(
  stored: Entry | undefined,
  workplaces: Workplace[],
): Workplace[] {
  return workplaces.filter(
    (workplace) => !isDeleted(workplace) || workplace.id === stored?.workplaceId,
  );
}

export function resolveTime(
  picked: PickedTime,
  edge: EntryEdge,
  zone: Zone,
): Result<Instant, EntryRefusal> {
  if (picked.instant !== null) return accept(picked.instant);

  const clock = { day: picked.day, time: picked.time };
  const [first, second] = possibleInstants(clock, zone);
  if (first === undefined) return refuse({ kind: 'missingHour', edge, clock });
  if (second !== undefined) return refuse({ kind: 'repeatedHour', edge, clock });
  return accept(first);
}

export function resolveDraft(draft: EntryDraft, zone: Zone): Result<EntryFields, EntryRefusal> {
  const { workplaceId, note } = draft;
  const start = resolveTime(draft.start, 'start', zone);
  if (!start.ok) return start;
  if (!draft.end) return accept({ workplaceId, note, start: start.value, end: null });

  const end = resolveTime(draft.end, 'end', zone);
  if (!end.ok) return end;
  const span = { start: start.value, end: end.value };
  const refusal = checkLength(span);
  return refusal ? refuse(refusal) : accept({ workplaceId, note, ...span });
}

/** The time that an editor marks for a refusal. */
export function invalidEdge(
  refusal: EntryRefusal,
  draft: EntryDraft,
  zone: Zone,
): EntryEdge | null {
  switch (refusal.kind) {
    case 'missingHour':
    case 'repeatedHour':
      return refusal.edge;
    case 'startInFuture':
    case 'startBeforeEarliestYear':
      return 'start';
    case 'endNotAfterStart':
    case 'tooLong':
      return draft.end ? 'end' : 'start';
    case 'overlap':
      return draft.end && refusal.other.start > guessInstant(draft.start, zone) ? 'end' : 'start';
    case 'noteTooLong':
    case 'alreadyDeleted':
      return null;
  }
}
