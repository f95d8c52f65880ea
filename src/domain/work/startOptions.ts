import type { History } from '../habits/history';
import { usualEnds } from '../habits/usualEnds';
import { suggestedStarts, templateStarts, usualStarts } from '../habits/usualStarts';
import { isRunning, type Entry } from '../records';
import { floorToMinute, HOUR, nearestTo, type Instant } from '../time/instant';
import { clocksDiffer, type Zone, type ZonedNow } from '../time/zone';

/** How far back Start offers a time, and how old an offered end may be for the entry to stay live. */
export const BACKDATE_LIMIT = 12 * HOUR;
const ONE_TAP_WINDOW = 2 * HOUR;

export interface StartFacts extends History {
  phoneZone: Zone;
  /** The entry that starts last. If it is running, the options are those of a Switch. */
  latest: Entry | null;
}

/** The times that a workplace offers besides "now": template times, then the one from history. */
export function earlierStarts(workplaceId: string, facts: StartFacts): Instant[] {
  const { latest } = facts;
  const starts =
    latest && isRunning(latest)
      ? switchTimes(workplaceId, latest, facts)
      : usualStarts(workplaceId, facts).filter((start) => isInLast(BACKDATE_LIMIT, start, facts));
  return freeStarts(starts, facts);
}

/** The one that Home offers: of the last two hours, the template time nearest to the user's habit. */
export function oneTapStart(workplaceId: string, facts: StartFacts): Instant | undefined {
  const offered = (starts: Instant[]) =>
    freeStarts(
      starts.filter((start) => isInLast(ONE_TAP_WINDOW, start, facts)),
      facts,
    );
  const [suggested] = offered(suggestedStarts(workplaceId, facts));
  const fromTemplates = offered(templateStarts(workplaceId, facts.now, facts));
  return nearestTo(suggested ?? facts.now, fromTemplates) ?? suggested;
}

/** A Switch shortens the running work, so an older time is offered only where that usually ends. */
function switchTimes(workplaceId: string, running: Entry, facts: StartFacts): Instant[] {
  const ends = usualEnds(running, facts);
  const starts = [
    ...[facts.now, ...ends].flatMap((around) => templateStarts(workplaceId, around, facts)),
    ...suggestedStarts(workplaceId, facts),
  ];
  return starts.filter(
    (start) =>
      start > running.start &&
      (isInLast(ONE_TAP_WINDOW, start, facts) || ends.some((end) => Math.abs(start - end) <= HOUR)),
  );
}

/** Drops the times that would overlap. If the last entry ran up to an hour past one, its end is offered. */
function freeStarts(starts: Instant[], facts: StartFacts): Instant[] {
  // Abroad, offer only "now": Start switches to the phone's zone, which would shift these times.
  if (clocksDiffer(facts)) return [];

  const lastEnd = facts.latest?.end ?? -Infinity;
  const free = starts
    .filter((start) => lastEnd - start <= HOUR)
    .map((start) => Math.max(start, lastEnd))
    .filter((start) => start < floorToMinute(facts.now));
  return [...new Set(free)];
}

function isInLast(length: number, instant: Instant, { now }: ZonedNow): boolean {
  return instant >= floorToMinute(now) - length;
}
