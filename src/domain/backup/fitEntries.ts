import { blockedSpan, findOverlap } from '../entries/overlap';
import { isKept, withRecords, type Entry } from '../records';
import { overlaps } from '../time/instant';

export interface SkippedEntry {
  entry: Entry;
  blockedBy: Entry;
}

interface Fit {
  taken: Entry[];
  skipped: SkippedEntry[];
}

/**
 * Decides which `incoming` entries can join or replace the phone's `own`, so that the final state
 * has no overlap. A skipped entry leaves the phone's own version in place.
 */
export function fitEntries(own: Entry[], incoming: Entry[]): Fit {
  const { taken, skipped } = fitOnce(own, incoming);
  if (taken.length === 0 || skipped.length === 0) return { taken, skipped };

  // What blocked an entry may itself have been skipped. Trying again until nothing more fits is
  // also what makes a second merge of the same file change nothing.
  const rest = fitEntries(
    withRecords(own, taken),
    skipped.map(({ entry }) => entry),
  );
  return { taken: [...taken, ...rest.taken], skipped: rest.skipped };
}

function fitOnce(own: Entry[], incoming: Entry[]): Fit {
  const timeline = own.filter(isKept).sort(inOrder);
  const candidates = incoming.filter(isKept).sort(inOrder);
  const moving = new Set(incoming.map(({ id }) => id));
  const blockers = new Map<string, Entry>();
  /** For each of the phone's entries that is due to move, the candidates that need it to. */
  const waiting = new Map<string, SkippedEntry[]>();

  function skip(first: SkippedEntry[]): void {
    const queue = [...first];
    for (const { entry, blockedBy } of queue) {
      if (blockers.has(entry.id)) continue;
      blockers.set(entry.id, blockedBy);
      // The phone's version now stays where it is, and blocks whatever needed its place.
      waiting.get(entry.id)?.forEach((next) => queue.push(next));
    }
  }

  const blocked: SkippedEntry[] = [];
  for (const entry of candidates) {
    for (const blockedBy of entriesInTheWay(entry, timeline)) {
      if (!moving.has(blockedBy.id)) {
        blocked.push({ entry, blockedBy });
        break;
      }
      const others = waiting.get(blockedBy.id) ?? [];
      others.push({ entry, blockedBy });
      waiting.set(blockedBy.id, others);
    }
  }
  skip(blocked);

  // Where the file's entries overlap each other, the one that comes first in order is taken.
  let previous: Entry | undefined;
  for (const entry of candidates) {
    if (blockers.has(entry.id)) continue;
    if (previous && !blockers.has(previous.id) && findOverlap(entry, [previous])) {
      skip([{ entry, blockedBy: previous }]);
    } else {
      previous = entry;
    }
  }

  return {
    taken: incoming.filter(({ id }) => !blockers.has(id)),
    skipped: candidates.flatMap((entry) => {
      const blockedBy = blockers.get(entry.id);
      return blockedBy ? [{ entry, blockedBy }] : [];
    }),
  };
}

/** By start, and by id on a tie, so that the order of records in the file decides nothing. */
function inOrder(a: Entry, b: Entry): number {
  return a.start - b.start || (a.id < b.id ? -1 : 1);
}

/** The timeline is in order and has no overlaps, so a binary search finds the first one. */
function* entriesInTheWay(entry: Entry, timeline: Entry[]): Generator<Entry> {
  let low = 0;
  let high = timeline.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((timeline[middle]?.end ?? Infinity) <= entry.start) low = middle + 1;
    else high = middle;
  }
  for (let index = low; ; index += 1) {
    const other = timeline[index];
    if (!other || !overlaps(blockedSpan(entry), blockedSpan(other))) return;
    yield other;
  }
}
