import { withoutDeleted, type Entry } from '../records';
import { blockedSpan, findOverlap } from './overlap';
import { overlaps } from '../time/instant';

// Overlap among thousands of entries, where comparing each with each would take too long.

/** The entries that are not deleted, by start. Entries with the same start are sorted by id. */
export function timelineOf(entries: Entry[]): Entry[] {
  return withoutDeleted(entries).sort((a, b) => a.start - b.start || (a.id < b.id ? -1 : 1));
}

/** Up to `limit` entries that overlap this one, from a timeline that has no overlaps of its own. */
export function entriesOverlapping(entry: Entry, timeline: Entry[], limit = Infinity): Entry[] {
  const span = blockedSpan(entry);
  const found = [];
  for (let index = firstEndingAfter(entry.start, timeline); found.length < limit; index += 1) {
    const other = timeline[index];
    if (!other || !overlaps(span, blockedSpan(other))) break;
    if (other.id !== entry.id) found.push(other);
  }
  return found;
}

/** The first entry that overlaps the one before it. */
export function firstOverlap(entries: Entry[]): { entry: Entry; other: Entry } | undefined {
  const timeline = timelineOf(entries);
  for (const [index, entry] of timeline.entries()) {
    const other = timeline[index - 1];
    if (other && findOverlap(entry, [other])) return { entry, other };
  }
  return undefined;
}

function firstEndingAfter(instant: number, timeline: Entry[]): number {
  let low = 0;
  let high = timeline.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((timeline[middle]?.end ?? Infinity) <= instant) low = middle + 1;
    else high = middle;
  }
  return low;
}
