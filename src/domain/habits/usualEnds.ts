import type { Entry, Template } from '../records';
import { LAST_ENTRIES_COUNT, type History } from './history';
import { median } from '../statistics';
import { shiftOn, startsAround, templatesAt, type Shift } from '../templates';
import { likeEntries } from './likeEntries';
import { HOUR, nearestTo, type Instant } from '../time/instant';
import { clockLength, dayAt, elapsedTime } from '../time/zone';

/** Where and when an entry starts. One that is not saved yet has no id. */
export type EntryStart = Pick<Entry, 'workplaceId' | 'start'> & { id?: string };

/** The shifts of the entry's workplace's templates that start within an hour of it. */
function matchingShifts(entry: EntryStart, { templates, zone }: History): Shift[] {
  return templatesAt(entry.workplaceId, templates).flatMap((template) =>
    startsAround(entry.start, template, zone)
      .filter((start) => Math.abs(start - entry.start) <= HOUR)
      .map((start) => ({ template, ...shiftOn(dayAt(start, zone), template, zone) }))
      .filter((shift) => shift.end > entry.start),
  );
}

/** Of the templates that start near the entry, the one that ends nearest to it. */
export function templateOf(
  entry: EntryStart & { end: Instant },
  history: History,
): Template | undefined {
  const shifts = matchingShifts(entry, history);
  const ends = shifts.map((shift) => shift.end);
  const end = nearestTo(entry.end, ends);
  return shifts.find((shift) => shift.end === end)?.template;
}

/** Earliest first. */
export function usualEnds(entry: EntryStart, history: History): Instant[] {
  const ends = new Set(matchingShifts(entry, history).map((shift) => shift.end));
  return [...ends].sort((a, b) => a - b);
}

/** In milliseconds. It is undefined for the first entry at a workplace with no matching template. */
export function usualLength(entry: EntryStart, history: History): number | undefined {
  // Rosters follow the wall clock, so a usual 24 h duty is 25 h when the clocks go back.
  const onWallClock = (length?: number) => length && elapsedTime(entry.start, length, history.zone);

  const ofLikeEntries = onWallClock(median(likeLengths(entry, history)));
  if (ofLikeEntries !== undefined) return ofLikeEntries;

  const lastUsualEnd = usualEnds(entry, history).at(-1);
  if (lastUsualEnd !== undefined) return lastUsualEnd - entry.start;

  const lastLengths = (history.lastEntries.get(entry.workplaceId)?.times ?? []).flatMap(
    ({ start, end }) =>
      end === null || start === entry.start ? [] : [clockLength({ start, end }, history.zone)],
  );
  return onWallClock(median(lastLengths.slice(0, LAST_ENTRIES_COUNT)));
}

/** Until when such work usually runs: the usual end that is nearest to its usual length. */
export function likeliestEnd(entry: EntryStart, history: History): Instant | undefined {
  return nearestTo(entry.start + (usualLength(entry, history) ?? 0), usualEnds(entry, history));
}

/** The wall-clock lengths of the entry's like entries. It is never one of them itself. */
export function likeLengths(entry: EntryStart, history: History): number[] {
  return likeEntries(entry.workplaceId, entry.start, history)
    .filter(({ id }) => id !== entry.id)
    .map((like) => clockLength(like, history.zone));
}
