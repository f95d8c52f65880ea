import { shiftOn, type TemplateHours } from '../templates';
import {
  endHintsOf,
  guessInstant,
  pickedAt,
  repick,
  type EntryDraft,
  type PickedTime,
} from './draft';
import { daysToEnd, withoutStoredEnd, type EndHints } from './endDay';
import { addDays, asUtc } from '../time/calendar';
import type { Instant } from '../time/instant';
import { possibleInstants, type Zone } from '../time/zone';

// How a draft's times follow what the user picks.

export function withStart(draft: EntryDraft, start: PickedTime, zone: Zone): EntryDraft {
  const areHoursChosen = draft.areHoursChosen || start.time !== draft.start.time;
  return placeEnd({ ...draft, start, areHoursChosen }, zone);
}

/** `part` is what the user picked. A picked date stays, even the one that was already shown. */
export function withEnd(
  draft: EntryDraft,
  end: PickedTime,
  part: keyof PickedTime,
  zone: Zone,
): EntryDraft {
  const chosen = { ...draft, end, areHoursChosen: true };
  if (part === 'day') return { ...chosen, storedEnd: null, endHints: null };
  if (end === draft.end) return chosen;

  const endHints = draft.endHints && withoutStoredEnd(draft.endHints);
  return placeEnd({ ...chosen, storedEnd: null, endHints }, zone);
}

/** An end that the app fills in, or null to keep the work running. Its date is not a picked one. */
export function withFilledEnd(draft: EntryDraft, instant: Instant | null, zone: Zone): EntryDraft {
  const end = instant === null ? null : pickedAt(instant, zone);
  const endHints = end && withoutStoredEnd(endHintsOf(draft.start, end));
  return { ...draft, end, endHints, storedEnd: null };
}

/** A template corrects the start of running work without stopping it. */
export function withTemplate(draft: EntryDraft, hours: TemplateHours, zone: Zone): EntryDraft {
  const { start, end } = shiftOn(draft.start.day, hours, zone);
  const started = { ...draft, start: pickedAt(start, zone), areHoursChosen: true };
  return withFilledEnd(started, draft.end && end, zone);
}

export function matchesTemplate(draft: EntryDraft, hours: TemplateHours, zone: Zone): boolean {
  const filled = withTemplate(draft, hours, zone);
  const endOf = ({ end }: EntryDraft) => end && asUtc(end);
  return filled.start.time === draft.start.time && endOf(filled) === endOf(draft);
}

/**
 * Gives the end its date after a time has changed. A stored 22:00–06:00 whose start moves to the
 * day before takes its end along. A stored Monday 23:30 – Tuesday 08:00 whose start is corrected
 * to Tuesday 00:30 keeps its end, because that is where an end at 08:00 would go anyway.
 */
function placeEnd(draft: EntryDraft, zone: Zone): EntryDraft {
  const { start, end, endHints, storedEnd } = draft;
  if (!end || !endHints) return draft;

  const times = { from: start.time, to: end.time };
  const dayFrom = (hints: EndHints) =>
    addDays(start.day, daysToEnd(times, hints, canEndOnSameDay(start, end, zone)));
  const day = dayFrom(endHints);
  const dayIfEndWereNew = dayFrom(withoutStoredEnd(endHints));
  const keepsStoredEnd = storedEnd && [day, dayIfEndWereNew].includes(storedEnd.day);
  return { ...draft, end: keepsStoredEnd ? storedEnd : repick(end, { day }) };
}

/** When the clocks go back, 02:10 winter time comes after 02:40 summer time. */
function canEndOnSameDay(start: PickedTime, { time }: PickedTime, zone: Zone): boolean {
  const ends = possibleInstants({ day: start.day, time }, zone);
  return time > start.time || ends.some((end) => end > guessInstant(start, zone));
}
