import { findOverlap } from '../entries/overlap';
import { entriesOverlapping, timelineOf } from '../entries/timeline';
import { isDeleted, runningLast, withRecords, type Entry } from '../records';

export interface SkippedEntry {
  entry: Entry;
  blockedBy: Entry;
}

/**
 * Decides which `incoming` entries can join or replace the phone's `own`, so that the final state
 * has no overlap. A skipped entry leaves the phone's own version in place. It goes on until nothing
 * more fits, which is why a second merge of the same file changes nothing.
 */
export function fitEntries(
  own: Entry[],
  incoming: Entry[],
): { taken: Entry[]; skipped: SkippedEntry[] } {
  const tombstones = incoming.filter((entry) => isDeleted(entry));
  let timeline = timelineOf(withRecords(own, tombstones));
  // A forgotten running entry would block all later work, so finished work goes first.
  const left = new Set(runningLast(timelineOf(incoming)));

  while (left.size > 0) {
    const fitting = nextToFit([...left], timeline);
    if (fitting.length === 0) break;
    fitting.forEach((entry) => left.delete(entry));
    timeline = timelineOf(withRecords(timeline, fitting));
  }

  return {
    taken: incoming.filter((entry) => !left.has(entry)),
    skipped: [...left].flatMap((entry) =>
      entriesOverlapping(entry, timeline, 1).map((blockedBy) => ({ entry, blockedBy })),
    ),
  };
}

/** Entries are tried together, as the two sides of a moved boundary must be, and then singly. */
function nextToFit(candidates: Entry[], timeline: Entry[]): Entry[] {
  const together = fitTogether(withoutOverlaps(candidates), timeline);
  if (together.length > 0) return together;
  return withoutOverlaps(
    candidates.filter((entry) => entriesOverlapping(entry, timeline, 1).length === 0),
  );
}

/** Of entries that overlap each other, the first is kept. */
function withoutOverlaps(entries: Entry[]): Entry[] {
  const kept: Entry[] = [];
  for (const entry of entries) {
    if (!findOverlap(entry, kept.slice(-1))) kept.push(entry);
  }
  return kept;
}

/** An entry of the group fits if everything in its way is also in the group, and fits too. */
function fitTogether(group: Entry[], timeline: Entry[]): Entry[] {
  const heldUpBy = new Map<string, string[]>();
  for (const entry of group) {
    for (const { id } of entriesOverlapping(entry, timeline)) {
      if (!heldUpBy.has(id)) heldUpBy.set(id, []);
      heldUpBy.get(id)?.push(entry.id);
    }
  }

  const moving = new Set(group.map(({ id }) => id));
  const staying = [...heldUpBy.keys()].filter((id) => !moving.has(id));
  for (let id = staying.pop(); id !== undefined; id = staying.pop()) {
    // What is held up stays where it is, and so holds up others in turn.
    for (const heldUp of heldUpBy.get(id) ?? []) {
      if (moving.delete(heldUp)) staying.push(heldUp);
    }
  }
  return group.filter(({ id }) => moving.has(id));
}
