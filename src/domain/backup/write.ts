import type { Entry, StoredRecord, Template, Workplace } from '../records';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backup';
import { writeTimestamp } from './timestamp';
import type { Instant } from '../time/instant';
import { dayAt, type Moment } from '../time/zone';

// Each field is named here, so nothing else that the app stores can slip into a backup.

export function writeBackup(
  { workplaces, templates, entries, settings }: Backup,
  now: Instant,
): string {
  const { monthlyLimitH, fullName, licenseNo, theme } = settings;
  return writeJson({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: writeTimestamp(now),
    workplaces: workplaces.map(workplaceAsJson),
    templates: templates.map(templateAsJson),
    entries: entries.map(entryAsJson),
    settings: { monthlyLimitH, fullName, licenseNo, theme },
  });
}

export function writeJson(json: object): string {
  return `${JSON.stringify(json, null, 2)}\n`;
}

export function backupFileName({ now, zone }: Moment): string {
  return `doba-backup-${dayAt(now, zone)}.json`;
}

export function entryAsJson(entry: Entry) {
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

function workplaceAsJson(workplace: Workplace) {
  const { id, name, color, hourlyRate, lat, lon, radiusM } = workplace;
  const createdAt = writeTimestamp(workplace.createdAt);
  return { id, name, color, hourlyRate, lat, lon, radiusM, createdAt, ...stampsAsJson(workplace) };
}

function templateAsJson(template: Template) {
  const { id, workplaceId, label, startTime, durationMin } = template;
  return { id, workplaceId, label, startTime, durationMin, ...stampsAsJson(template) };
}

function stampsAsJson({ updatedAt, deletedAt }: StoredRecord) {
  return { updatedAt: writeTimestamp(updatedAt), deletedAt: writeTimestamp(deletedAt) };
}
