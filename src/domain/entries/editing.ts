import { LIMITS } from '../limits';
import { differences, isKept, revise, type Entry, type Stamper } from '../records';
import { accept, refuse, type Result } from '../result';
import { floorToMinute, HOUR, type Instant } from '../time/instant';
import type { EntryRefusal } from './refusal';

// The rules for one entry by itself. `findOverlap` judges it against the others.

export type EntryFields = Pick<Entry, 'workplaceId' | 'start' | 'end' | 'note'>;

export const LONGEST_ENTRY = LIMITS.entryHours * HOUR;

export function newEntry(
  fields: EntryFields & Pick<Entry, 'origin'>,
  { now, newId }: Stamper,
): Entry {
  return { ...fields, id: newId(), createdAt: now, updatedAt: now, deletedAt: null };
}

export function addEntry(fields: EntryFields, stamper: Stamper): Result<Entry, EntryRefusal> {
  const refusal = checkTimes(fields, stamper.now) ?? checkNote(fields.note);
  return refusal ? refuse(refusal) : accept(newEntry({ ...fields, origin: 'manual' }, stamper));
}

/** A change to the times or the workplace marks the entry as edited. A change to the note does not. */
export function editEntry(
  entry: Entry,
  wanted: Partial<EntryFields>,
  now: Instant,
): Result<Entry, EntryRefusal> {
  if (!isKept(entry)) return refuse({ kind: 'alreadyDeleted' });

  const changes = differences(entry, wanted);
  if (Object.keys(changes).length === 0) return accept(entry);

  const timesChanged = 'start' in changes || 'end' in changes;
  const origin = timesChanged || 'workplaceId' in changes ? 'edited' : entry.origin;
  const edited = revise(entry, { ...changes, origin }, now);
  const refusal = (timesChanged ? checkTimes(edited, now) : null) ?? checkNote(edited.note);
  return refusal ? refuse(refusal) : accept(edited);
}

function checkTimes({ start, end }: EntryFields, now: Instant): EntryRefusal | null {
  if (start > now) return { kind: 'startInFuture' };
  if (end !== null && end <= start) return { kind: 'endNotAfterStart' };
  if ((end ?? floorToMinute(now)) - start > LONGEST_ENTRY) return { kind: 'tooLong' };
  return null;
}

function checkNote(note: string): EntryRefusal | null {
  return note.length > LIMITS.noteLength ? { kind: 'noteTooLong' } : null;
}
