import { isDeleted, type Entry } from '../records';
import { overlaps, type Span } from '../time/instant';

/** A running entry blocks everything from its start on. */
export function blockedSpan(entry: Pick<Entry, 'start' | 'end'>): Span {
  return { start: entry.start, end: entry.end ?? Number.MAX_SAFE_INTEGER };
}

/** The first of `others` that overlaps the entry. Tombstones neither block nor are blocked. */
export function findOverlap(entry: Entry, others: Entry[]): Entry | undefined {
  if (isDeleted(entry)) return undefined;
  const span = blockedSpan(entry);
  return others.find(
    (other) => other.id !== entry.id && !isDeleted(other) && overlaps(span, blockedSpan(other)),
  );
}
