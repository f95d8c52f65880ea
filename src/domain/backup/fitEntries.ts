import { findOverlap } from '../entries/overlap';
import { entriesOverlapping, timelineOf } from '../entries/timeline';
import { isDeleted, runningLast, withRecords, type Entry } from '../records';

interface FitResult {
  taken: Entry[];
  blocked: { entry: Entry; blockedBy: Entry }[];
  /** The entries in use afterwards, earliest first. */
  timeline: Entry[];
}

/**
 * Decides which `incoming` entries can join or replace the phone's `own`, so that the final state
 * has no overlap. A blocked entry leaves the phone's own version in place.
 *
 * For example, the phone has a day, 07:30–15:05, and a night, 15:05–07:30. The file moves their
 * boundary to 15:30. The new day overlaps the old night, but that night is replaced too, so both
 * are taken.
 *
 * Now say that the file also ends the night at 08:00, and the phone has a clinic from 07:30. The
 * clinic blocks the new night. So the old night stays, and blocks the new day: neither is taken.
 *
 * It repeats until nothing more fits, so a second merge of the same file changes nothing.
 */
export function fitEntries(own: Entry[], incoming: Entry[]): FitResult {
  const tombstones = incoming.filter(isDeleted);
  let timeline = timelineOf(withRecords(own, tombstones));
  // A forgotten running entry would block all later work, so finished work goes first.
  const waiting = new Set(runningLast(timelineOf(incoming)));

  while (waiting.size > 0) {
    const fitting = nextToFit([...waiting], timeline);
    if (fitting.length === 0) break;
    fitting.forEach((entry) => waiting.delete(entry));
    timeline = timelineOf(withRecords(timeline, fitting));
  }

  return {
    taken: incoming.filter((entry) => !waiting.has(entry)),
    blocked: [...waiting].flatMap((entry) =>
      entriesOverlapping(entry, timeline, 1).map((blockedBy) => ({ entry, blockedBy })),
    ),
    timeline,
  };
}

/** Tries the candidates together, which a moved boundary needs. If none fits, tries each alone. */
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

/** An entry of the group fits if everything in its way is replaced by another entry that fits. */
function fitTogether(group: Entry[], timeline: Entry[]): Entry[] {
  const idsBlockedBy = new Map<string, string[]>();
  for (const entry of group) {
    for (const { id } of entriesOverlapping(entry, timeline)) {
      if (!idsBlockedBy.has(id)) idsBlockedBy.set(id, []);
      idsBlockedBy.get(id)?.push(entry.id);
    }
  }

  const fitting = new Set(group.map(({ id }) => id));
  const blockers = [...idsBlockedBy.keys()].filter((id) => !fitting.has(id));
  for (let id = blockers.pop(); id !== undefined; id = blockers.pop()) {
    // A blocked entry's old version stays, so it becomes a blocker too.
    for (const blockedId of idsBlockedBy.get(id) ?? []) {
      if (fitting.delete(blockedId)) blockers.push(blockedId);
    }
  }
  return group.filter(({ id }) => fitting.has(id));
}
