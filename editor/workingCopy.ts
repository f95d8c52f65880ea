import { checkBackup, readJson, type BackupFile, type BackupRefusal } from '@/domain/backup/read';
import { entryAsJson, writeJson } from '@/domain/backup/write';
import { workedSpan } from '@/domain/counting';
import { addEntry, editEntry, type EntryFields } from '@/domain/entries/editing';
import { findOverlap } from '@/domain/entries/overlap';
import type { EntryRefusal } from '@/domain/entries/refusal';
import type { Profile } from '@/domain/forms/profileForm';
import { isRunning, tombstone, withRecords, type Entry, type WriteContext } from '@/domain/records';
import { accept, refuse, type Result } from '@/domain/result';
import type { Instant } from '@/domain/time/instant';

/** An open backup. Each change makes a new working copy. */
export interface WorkingCopy {
  backup: BackupFile;
  /** The file as it was parsed, with the changes put in, so untouched records leave as they came. */
  json: { entries: { id: string }[]; settings: object };
}

/** The props of a component that shows and changes the working copy. */
export interface WorkingCopyProps {
  copy: WorkingCopy;
  onChange: (copy: WorkingCopy) => void;
}

export function openCopy(bytes: Uint8Array): Result<WorkingCopy, BackupRefusal> {
  const json = readJson(bytes);
  if (!json.ok) return json;
  const backup = checkBackup(json.value);
  return backup.ok
    ? accept({ backup: backup.value, json: json.value as WorkingCopy['json'] })
    : backup;
}

/** Adds an entry, or changes the one that was `opened`. */
export function saveEntry(
  copy: WorkingCopy,
  fields: EntryFields,
  opened: Entry | undefined,
  context: WriteContext,
): Result<WorkingCopy, EntryRefusal> {
  const entry = opened ? editEntry(opened, fields, context.now) : addEntry(fields, context);
  if (!entry.ok) return entry;
  if (entry.value === opened) return accept(copy);

  const other = findOverlap(entry.value, blockingEntries(copy.backup));
  return other ? refuse({ kind: 'overlap', other }) : accept(withEntry(copy, entry.value));
}

/** The entries to judge overlaps by. Running work blocks only until the backup was made. */
export function blockingEntries({
  entries,
  exportedAt,
}: Pick<BackupFile, 'entries' | 'exportedAt'>): Entry[] {
  return entries.map((entry) =>
    isRunning(entry) ? { ...entry, ...workedSpan(entry, exportedAt) } : entry,
  );
}

export function deleteEntry(copy: WorkingCopy, entry: Entry, now: Instant): WorkingCopy {
  return withEntry(copy, tombstone(entry, now));
}

export function saveProfile({ backup, json }: WorkingCopy, profile: Profile): WorkingCopy {
  return {
    backup: { ...backup, settings: { ...backup.settings, ...profile } },
    json: { ...json, settings: { ...json.settings, ...profile } },
  };
}

export function toJsonText({ json }: WorkingCopy): string {
  return writeJson(json);
}

function withEntry({ backup, json }: WorkingCopy, entry: Entry): WorkingCopy {
  const original = json.entries.find(({ id }) => id === entry.id);
  const record = { ...original, ...entryAsJson(entry), id: entry.id };
  return {
    backup: { ...backup, entries: withRecords(backup.entries, [entry]) },
    json: { ...json, entries: withRecords(json.entries, [record]) },
  };
}
