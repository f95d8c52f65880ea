import { LIMITS } from '../limits';
import type { Entry, StoredRecord, Template, Workplace } from '../records';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Backup,
  type BackupSettings,
  type EntryKey,
} from './backup';
import { writeTimestamp } from './timestamp';
import type { Instant } from '../time/instant';
import { dayAt, type ZonedNow } from '../time/zone';

const MAX_TIMESTAMP_BYTES_PER_RECORD = 140;

// Each field is named here, so nothing else that the app stores can slip into a backup.
// The return types name every field of a record, so one that is left out does not compile.
// An optional key with no value is set to undefined, which JSON leaves out.

export function writeBackup(
  { workplaces, templates, entries, settings }: Backup,
  now: Instant,
): string {
  return writeJson({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: writeTimestamp(now),
    workplaces: workplaces.map(workplaceAsJson),
    templates: templates.map(templateAsJson),
    entries: entries.map(entryAsJson),
    settings: settingsAsJson(settings),
  });
}

/** Indented for people to read, unless that would take the file over the limit. */
export function writeJson(json: object): string {
  const indented = `${JSON.stringify(json, null, 2)}\n`;
  return byteLength(indented) <= LIMITS.backupBytes ? indented : JSON.stringify(json);
}

/** Whether a backup of this data would be small enough to restore. */
export function fitsInBackup(backup: Backup): boolean {
  // Writing the times is slow, so the file is written only when a generous estimate is too large.
  const records = backup.workplaces.length + backup.templates.length + backup.entries.length;
  const estimate = byteLength(JSON.stringify(backup)) + records * MAX_TIMESTAMP_BYTES_PER_RECORD;
  return estimate <= LIMITS.backupBytes || byteLength(writeBackup(backup, 0)) <= LIMITS.backupBytes;
}

export function backupFileName({ now, zone }: ZonedNow, suffix: string): string {
  return `doba-backup-${dayAt(now, zone)}${suffix}.json`;
}

export function entryAsJson(entry: Entry): Record<EntryKey, unknown> {
  return {
    id: entry.id,
    workplaceId: entry.workplaceId,
    startUtc: writeTimestamp(entry.start),
    endUtc: writeTimestamp(entry.end),
    origin: entry.origin,
    note: entry.note,
    createdAt: writeTimestamp(entry.createdAt),
    ...stampsAsJson(entry),
  };
}

function workplaceAsJson(workplace: Workplace): Record<keyof Workplace, unknown> {
  const { id, name, color, hourlyRate, lat, lon, radiusM } = workplace;
  const earlierRates = workplace.earlierRates ?? undefined;
  const createdAt = writeTimestamp(workplace.createdAt);
  return {
    id,
    name,
    color,
    hourlyRate,
    earlierRates,
    lat,
    lon,
    radiusM,
    createdAt,
    ...stampsAsJson(workplace),
  };
}

function templateAsJson(template: Template): Record<keyof Template, unknown> {
  const { id, workplaceId, label, startTime, durationMin } = template;
  return { id, workplaceId, label, startTime, durationMin, ...stampsAsJson(template) };
}

function settingsAsJson(settings: BackupSettings): Record<keyof BackupSettings, unknown> {
  const { monthlyLimitH, fullName, licenseNo, theme, zone } = settings;
  return { monthlyLimitH, fullName, licenseNo, theme, zone: zone ?? undefined };
}

function stampsAsJson({ updatedAt, deletedAt }: StoredRecord) {
  return { updatedAt: writeTimestamp(updatedAt), deletedAt: writeTimestamp(deletedAt) };
}

function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
