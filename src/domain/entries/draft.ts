import { isDeleted, type Entry, type Template, type Workplace } from '../records';
import { accept, refuse, type Result } from '../result';
import { shiftOn, templatesAt, type TemplateHours } from '../templates';
import { checkLength, type EntryFields } from './editing';
import type { EntryEdge, EntryRefusal } from './refusal';
import { addDays, daysApart, type Day, type WallClock } from '../time/calendar';
import type { Instant } from '../time/instant';
import {
  dayAt,
  possibleInstants,
  wallClockAt,
  wallClockToInstant,
  type Zone,
  type ZonedNow,
} from '../time/zone';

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

export function draftOf({ workplaceId, start, end, note }: EntryFields, zone: Zone): EntryDraft {
  return {
    workplaceId,
    start: pickedAt(start, zone),
    end: end === null ? null : pickedAt(end, zone),
    note,
  };
}

/** A new entry has its workplace's first template: on `day`, or else when that last started. */
export function newDraft(
  { workplaceId, day }: { workplaceId: string; day?: Day },
  templates: Template[],
  { now, zone }: ZonedNow,
): EntryDraft {
  const hours = firstHoursAt(workplaceId, templates);
  const today = dayAt(now, zone);
  const lastStarted = shiftOn(today, hours, zone).start <= now ? today : addDays(today, -1);
  return { workplaceId, note: '', ...timesOn(day ?? lastStarted, hours, zone) };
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

export function followsTemplate(draft: EntryDraft, hours: TemplateHours, zone: Zone): boolean {
  const { start, end } = withTemplate(draft, hours, zone);
  return (
    start.time === draft.start.time && end?.day === draft.end?.day && end?.time === draft.end?.time
  );
}

export function withTemplate(draft: EntryDraft, hours: TemplateHours, zone: Zone): EntryDraft {
  const { start, end } = timesOn(draft.start.day, hours, zone);
  // A template corrects the start of running work without stopping it.
  return { ...draft, start, end: draft.end && end };
}

/** A new entry that still has one workplace's first hours takes the next workplace's. */
export function withWorkplace(
  draft: EntryDraft,
  workplaceId: string,
  stored: Entry | undefined,
  templates: Template[],
  zone: Zone,
): EntryDraft {
  const moved = { ...draft, workplaceId };
  const isUntouched =
    !stored && followsTemplate(draft, firstHoursAt(draft.workplaceId, templates), zone);
  return isUntouched ? withTemplate(moved, firstHoursAt(workplaceId, templates), zone) : moved;
}

/** In a new entry, another start date takes the end along, so the shift keeps its shape. */
export function withStart(
  draft: EntryDraft,
  start: PickedTime,
  stored: Entry | undefined,
): EntryDraft {
  if (stored) return { ...draft, start };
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
  const [first, second] = possibleInstants(clock, zone);
  if (first === undefined) return refuse({ kind: 'missingHour', edge, clock });
  if (second !== undefined) return refuse({ kind: 'repeatedHour', edge, clock });
  return accept(first);
}

export function resolveDraft(draft: EntryDraft, zone: Zone): Result<EntryFields, EntryRefusal> {
  const start = resolveTime(draft.start, 'start', zone);
  if (!start.ok) return start;
  if (!draft.end) return accept({ ...draft, start: start.value, end: null });

  const end = resolveTime(draft.end, 'end', zone);
  if (!end.ok) return end;
  const span = { start: start.value, end: end.value };
  const refusal = checkLength(span);
  return refusal ? refuse(refusal) : accept({ ...draft, ...span });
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
    case 'startTooEarly':
      return 'start';
    case 'endNotAfterStart':
    case 'tooLong':
      return draft.end ? 'end' : 'start';
    case 'overlap':
      return draft.end && refusal.other.start > wallClockToInstant(draft.start, zone)
        ? 'end'
        : 'start';
    case 'noteTooLong':
    case 'alreadyDeleted':
      return null;
  }
}

function firstHoursAt(workplaceId: string, templates: Template[]): TemplateHours {
  return templatesAt(workplaceId, templates)[0] ?? OFFICE_HOURS;
}

function timesOn(day: Day, hours: TemplateHours, zone: Zone) {
  const { start, end } = shiftOn(day, hours, zone);
  return { start: pickedAt(start, zone), end: pickedAt(end, zone) };
}
