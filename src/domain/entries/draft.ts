import type { Entry } from '../records';
import { accept, refuse, type Result } from '../result';
import { shiftOn, type TemplateHours } from '../templates';
import { addDays, daysApart, type Day, type WallClock } from '../time/calendar';
import type { Instant } from '../time/instant';
import { instantsShowing, wallClockAt, type Zone } from '../time/zone';
import type { EntryFields } from './editing';
import type { EntryEdge, EntryRefusal } from './refusal';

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
}

const OFFICE_HOURS: TemplateHours = { startTime: '08:00', durationMin: 480 };

export function pickedAt(instant: Instant, zone: Zone): PickedTime {
  return { ...wallClockAt(instant, zone), instant };
}

/** Confirming a picker on the reading that it already shows keeps the stored instant. */
export function repick(picked: PickedTime, change: Partial<WallClock>): PickedTime {
  const { day = picked.day, time = picked.time } = change;
  return day === picked.day && time === picked.time ? picked : { day, time, instant: null };
}

export function draftOf({ workplaceId, start, end, note }: Entry, zone: Zone): EntryDraft {
  return {
    workplaceId,
    start: pickedAt(start, zone),
    end: end === null ? null : pickedAt(end, zone),
    note,
  };
}

export function newDraft(
  workplaceId: string,
  day: Day,
  zone: Zone,
  hours = OFFICE_HOURS,
): EntryDraft {
  return { workplaceId, note: '', ...timesOn(day, hours, zone) };
}

export function withTemplate(draft: EntryDraft, hours: TemplateHours, zone: Zone): EntryDraft {
  const { start, end } = timesOn(draft.start.day, hours, zone);
  // A template corrects the start of running work without stopping it.
  return { ...draft, start, end: draft.end && end };
}

/** For a new entry: another start date takes the end along, so the shift keeps its shape. */
export function withStartMoved(draft: EntryDraft, start: PickedTime): EntryDraft {
  const days = daysApart(draft.start.day, start.day);
  const end = draft.end && repick(draft.end, { day: addDays(draft.end.day, days) });
  return { ...draft, start, end };
}

export function resolveTime(
  picked: PickedTime,
  edge: EntryEdge,
  zone: Zone,
): Result<Instant, EntryRefusal> {
  if (picked.instant !== null) return accept(picked.instant);

  const clock = { day: picked.day, time: picked.time };
  const [first, second] = instantsShowing(clock, zone);
  if (first === undefined) return refuse({ kind: 'missingHour', edge, clock });
  if (second !== undefined) return refuse({ kind: 'repeatedHour', edge, clock });
  return accept(first);
}

export function resolveDraft(draft: EntryDraft, zone: Zone): Result<EntryFields, EntryRefusal> {
  const start = resolveTime(draft.start, 'start', zone);
  if (!start.ok) return start;
  const end = draft.end ? resolveTime(draft.end, 'end', zone) : accept(null);
  if (!end.ok) return end;
  return accept({ ...draft, start: start.value, end: end.value });
}

function timesOn(day: Day, hours: TemplateHours, zone: Zone) {
  const { start, end } = shiftOn(day, hours, zone);
  return { start: pickedAt(start, zone), end: pickedAt(end, zone) };
}
