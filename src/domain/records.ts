import type { ClockTime, Month } from './time/calendar';
import type { Instant } from './time/instant';

/** A deleted record stays as a tombstone, so that merging an old backup cannot bring it back. */
export interface StoredRecord {
  id: string;
  updatedAt: Instant;
  deletedAt: Instant | null;
}

interface EarlierRate {
  /** The last month in which it held. */
  untilMonth: Month;
  hourlyRate: number | null;
}

export interface Workplace extends StoredRecord {
  name: string;
  color: string;
  /** In PLN. It holds for the months after the last of the earlier rates. */
  hourlyRate: number | null;
  /** Oldest first. Null if the rate has never been changed. */
  earlierRates: EarlierRate[] | null;
  lat: number | null;
  lon: number | null;
  radiusM: number;
  createdAt: Instant;
}

export interface Template extends StoredRecord {
  workplaceId: string;
  label: string;
  startTime: ClockTime;
  /** Minutes on the wall clock: 1440 always ends at the start time on the next day. */
  durationMin: number;
}

export const ORIGINS = ['live', 'manual', 'edited'] as const;
export type Origin = (typeof ORIGINS)[number];

export interface Entry extends StoredRecord {
  workplaceId: string;
  start: Instant;
  /** Null while the work runs. */
  end: Instant | null;
  origin: Origin;
  note: string;
  createdAt: Instant;
}

export type FinishedEntry = Entry & { end: Instant };

/** What a rule needs from outside in order to make or change records. */
export interface WriteContext {
  now: Instant;
  newId: () => string;
}

export const DEFAULT_RADIUS_M = 300;

export function isDeleted(record: StoredRecord): boolean {
  return record.deletedAt !== null;
}

export function withoutDeleted<T extends StoredRecord>(records: T[]): T[] {
  return records.filter((record) => !isDeleted(record));
}

export function isRunning(entry: Entry): boolean {
  return entry.end === null && !isDeleted(entry);
}

export function isFinished(entry: Entry): entry is FinishedEntry {
  return entry.end !== null && !isDeleted(entry);
}

export function runningLast(entries: Entry[]): Entry[] {
  return [...entries.filter((entry) => !isRunning(entry)), ...entries.filter(isRunning)];
}

/** Even on a slow clock, the new stamp beats the copy that was changed. */
export function updateRecord<T extends StoredRecord>(
  record: T,
  changes: Partial<T>,
  now: Instant,
): T {
  return { ...record, ...changes, updatedAt: Math.max(now, record.updatedAt + 1) };
}

export function tombstone<T extends StoredRecord>(record: T, now: Instant): T {
  const updated = updateRecord(record, {}, now);
  return { ...updated, deletedAt: updated.updatedAt };
}

function differingKeys<T extends object>(record: T, wanted: T): (keyof T)[] {
  return (Object.keys(wanted) as (keyof T)[]).filter((key) => !isEqual(record[key], wanted[key]));
}

function isEqual(a: unknown, b: unknown): boolean {
  return Array.isArray(a) ? JSON.stringify(a) === JSON.stringify(b) : a === b;
}

export function differs<T extends object>(record: NoInfer<T>, wanted: T): boolean {
  return differingKeys(record, wanted).length > 0;
}

/** The fields of `wanted` that differ from the record's. */
export function differences<T extends object>(record: NoInfer<T>, wanted: T): Partial<T> {
  const changed = differingKeys(record, wanted).map((key) => [key, wanted[key]]);
  return Object.fromEntries(changed) as Partial<T>;
}

/** An unchanged record keeps its stamp, so that it cannot beat a real change in a merge. */
export function updateIfChanged<T extends StoredRecord>(
  record: T,
  wanted: Partial<T>,
  now: Instant,
): T {
  return differs<Partial<T>>(record, wanted) ? updateRecord<T>(record, wanted, now) : record;
}

/** Workplaces are never purged, so every entry and template finds its own. */
export function workplaceOf(record: { workplaceId: string }, workplaces: Workplace[]): Workplace {
  const workplace = workplaces.find(({ id }) => id === record.workplaceId);
  if (!workplace) throw new Error(`There is no workplace ${record.workplaceId}`);
  return workplace;
}

/** The list with `changed` put in: each replaces the record that has its id, or joins at the end. */
export function withRecords<T extends { id: string }>(records: T[], changed: T[]): T[] {
  return [...byId([...records, ...changed]).values()];
}

export function byId<T extends { id: string }>(records: T[]): Map<string, T> {
  const map = new Map<string, T>();
  records.forEach((record) => map.set(record.id, record));
  return map;
}
