import type { Entry } from '../records';
import { addEntry, editEntry, type EntryFields } from './editing';
import { findOverlap } from './overlap';
import type { EntryRefusal } from './refusal';
import type { Instant } from '../time/instant';

/** Why saving would be refused, so that an editor can say it before Save is tapped. */
export function checkEntry(
  fields: EntryFields,
  stored: Entry | undefined,
  others: Entry[],
  now: Instant,
): EntryRefusal | undefined {
  const entry = stored
    ? editEntry(stored, fields, now)
    : addEntry(fields, { now, newId: () => 'unsaved' });
  if (!entry.ok) return entry.refusal;
  const other = findOverlap(entry.value, others);
  return other && { kind: 'overlap', other };
}
