import * as v from 'valibot';

import { LIMITS } from '../limits';
import { accept, refuse, type Result } from '../result';
import { BACKUP_VERSION, type Backup, type Records } from './backup';
import { backupSchema, envelopeSchema, id as recordId } from './schema';
import type { Instant } from '../time/instant';

const LISTS = ['workplaces', 'templates', 'entries'] as const;

/** Where a record stands in the file. */
export interface RecordPlace {
  list: keyof Records;
  /** Counted from 1. */
  position: number;
  id: string | null;
}

export type BackupRefusal =
  | { kind: 'unreadable' | 'tooLarge' | 'notUtf8' | 'notJson' | 'notBackup' }
  | { kind: 'newerVersion'; version: number }
  | { kind: 'badField'; field: string; place: RecordPlace | null }
  | { kind: 'notRecord' | 'repeatedId' | 'unknownWorkplace'; place: RecordPlace };

export interface BackupFile extends Backup {
  exportedAt: Instant;
}

/** Judges a file by its size alone, so that a huge one is never read. */
export function checkBackupSize(bytes: number): BackupRefusal | null {
  return bytes > LIMITS.backupBytes ? { kind: 'tooLarge' } : null;
}

export function readBackup(bytes: Uint8Array): Result<BackupFile, BackupRefusal> {
  const json = readJson(bytes);
  return json.ok ? checkBackup(json.value) : json;
}

export function readJson(bytes: Uint8Array): Result<unknown, BackupRefusal> {
  const tooLarge = checkBackupSize(bytes.length);
  if (tooLarge) return refuse(tooLarge);
  try {
    return accept<unknown>(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)));
  } catch (error) {
    return refuse({ kind: error instanceof SyntaxError ? 'notJson' : 'notUtf8' });
  }
}

export function checkBackup(json: unknown): Result<BackupFile, BackupRefusal> {
  if (!v.is(envelopeSchema, json)) return refuse({ kind: 'notBackup' });
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    return refuse({ kind: 'newerVersion', version: json.version });
  }

  const parsed = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!parsed.success) return refuse(refusalAt(parsed.issues[0].path ?? []));

  const { exportedAt, workplaces, templates, entries, settings } = parsed.output;
  const backup = { exportedAt, workplaces, templates, entries, settings };
  const refusal = findRepeatedId(backup) ?? findUnknownWorkplace(backup);
  return refusal ? refuse(refusal) : accept(backup);
}

/** A path runs from the file to the bad value, such as `entries`, 3, `endUtc`. */
function refusalAt(path: v.IssuePathItem[]): BackupRefusal {
  const [top, item, field] = path;
  const list = LISTS.find((name) => name === top?.key);
  if (!list || !item) return { kind: 'badField', field: String(path.at(-1)?.key), place: null };

  const id = v.is(v.object({ id: recordId }), item.value) ? item.value.id : null;
  const place = { list, position: Number(item.key) + 1, id };
  return field
    ? { kind: 'badField', field: String(field.key), place }
    : { kind: 'notRecord', place };
}

function findRepeatedId(records: Records): BackupRefusal | null {
  for (const list of LISTS) {
    const seen = new Set<string>();
    for (const { id } of records[list]) {
      if (seen.has(id)) return { kind: 'repeatedId', place: { list, position: seen.size + 1, id } };
      seen.add(id);
    }
  }
  return null;
}

function findUnknownWorkplace(records: Records): BackupRefusal | null {
  const known = new Set(records.workplaces.map(({ id }) => id));
  for (const list of ['templates', 'entries'] as const) {
    const index = records[list].findIndex(({ workplaceId }) => !known.has(workplaceId));
    const record = records[list][index];
    if (record) {
      return { kind: 'unknownWorkplace', place: { list, position: index + 1, id: record.id } };
    }
  }
  return null;
}
