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

export function writeJson(json: object): string {
  return `${JSON.stringify(json, null, 2)}\n`;
}

export function backupFileName({ now, zone }: ZonedNow): string {
  return `doba-backup-${dayAt(now, zone)}.json`;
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
