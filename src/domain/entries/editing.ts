import { checkField } from '../forms/parse';
import { LIMITS } from '../limits';
import { differences, isDeleted, updateRecord, type Entry, type WriteContext } from '../records';
import { accept, refuse, type Result } from '../result';
import type { EntryRefusal } from './refusal';
import { floorToMinute, HOUR, type Instant, type Span } from '../time/instant';

// The rules for one entry by itself. `findOverlap` checks it against the others.

export type EntryFields = Pick<Entry, 'workplaceId' | 'start' | 'end' | 'note'>;

export const LONGEST_ENTRY = LIMITS.entryHours * HOUR;

export function newEntry(
  fields: EntryFields & Pick<Entry, 'origin'>,
  { now, newId }: WriteContext,
): Entry {
  return { ...fields, id: newId(), createdAt: now, updatedAt: now, deletedAt: null };
}

export function addEntry(fields: EntryFields, context: WriteContext): Result<Entry, EntryRefusal> {
  const refusal = checkTimes(fields, context.now) ?? checkNote(fields.note);
  return refusal ? refuse(refusal) : accept(newEntry({ ...fields, origin: 'manual' }, context));
}

/** A change to the times or the workplace marks the entry as edited. A change to the note does not. */
export function editEntry(
  entry: Entry,
  wanted: Partial<EntryFields>,
  now: Instant,
): Result<Entry, EntryRefusal> {
  if (isDeleted(entry)) return refuse({ kind: 'alreadyDeleted' });

  const changes = differences(entry, wanted);
  if (Object.keys(changes).length === 0) return accept(entry);

  const timesChanged = 'start' in changes || 'end' in changes;
  const origin = timesChanged || 'workplaceId' in changes ? 'edited' : entry.origin;
  const edited = updateRecord(entry, { ...changes, origin }, now);
  const refusal = (timesChanged ? checkTimes(edited, now) : null) ?? checkNote(edited.note);
  return refusal ? refuse(refusal) : accept(edited);
}

/** An end may lie in the future, although a start may not. The entry counts in full. */
export function endsInFuture({ start, end }: EntryFields, now: Instant): boolean {
  return start <= now && end !== null && end > now;
}

export function checkLength({ start, end }: Span): EntryRefusal | null {
  if (end <= start) return { kind: 'endNotAfterStart' };
  return end - start > LONGEST_ENTRY ? { kind: 'tooLong' } : null;
}

function checkTimes({ start, end }: EntryFields, now: Instant): EntryRefusal | null {
  if (start > now) return { kind: 'startInFuture' };
  if (start < Date.UTC(LIMITS.earliestYear, 0)) return { kind: 'startBeforeEarliestYear' };
  if (end !== null) return checkLength({ start, end });
  return floorToMinute(now) - start > LONGEST_ENTRY ? { kind: 'tooLong' } : null;
}

export function checkNote(note: string): EntryRefusal | null {
  return checkField('note', note).ok ? null : { kind: 'noteTooLong', length: note.length };
}
