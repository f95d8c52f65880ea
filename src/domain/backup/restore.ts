import {
  byId,
  isDeleted,
  isRunning,
  withoutDeleted,
  withRecords,
  workplaceOf,
  type Entry,
  type StoredRecord,
  type Template,
  type Workplace,
} from '../records';
import type { Backup, BackupSettings, Records, RestoreMode } from './backup';
import { listChanges, type Changes, type Copies } from './changes';
import { fitEntries } from './fitEntries';
import { findDuplicates, joinWorkplaces } from './joinWorkplaces';
import type { BackupFile } from './read';
import { resolveRunningWork } from './runningWork';
import type { Instant } from '../time/instant';

export interface SkippedEntry {
  entry: Entry;
  /** Null for work that had not yet run for a minute when the backup was made. */
  blockedBy: Entry | null;
}

/** What the user is told about a restore, before and after it. */
export interface RestoreSummary {
  entries: Changes<Entry>;
  workplaces: Changes<Workplace>;
  templates: Changes<Template>;
  skipped: SkippedEntry[];
  /** Running in the file, and restored as ended when the backup was made. */
  ended: Entry[];
  /** Each of the phone's workplaces that is joined with the file's, and what it becomes. */
  joined: Copies<Workplace>[];
  /** Deleted in the file, but kept because work runs there. */
  notDeleted: Workplace[];
  entriesOnlyOnPhone: number;
  /** Every workplace that a record in this summary belongs to. */
  allWorkplaces: Workplace[];
}

interface RestorePlan {
  /** The records to save. Replace wipes the phone's first. */
  writes: Records;
  /** All the records that the phone has afterwards. */
  result: Records;
  settings: Partial<BackupSettings>;
  summary: RestoreSummary;
}

const NO_RECORDS: Records = { workplaces: [], templates: [], entries: [] };

export function planRestore(
  phone: Backup,
  file: BackupFile,
  mode: RestoreMode,
  now: Instant,
): RestorePlan {
  const base = mode === 'merge' ? phone : NO_RECORDS;

  const { entries, ended, tooShort } = resolveRunningWork(winners(base.entries, file.entries), {
    mode,
    phoneEntries: phone.entries,
    exportedAt: file.exportedAt,
    now,
  });
  const { taken, blocked, timeline } = fitEntries(base.entries, entries);
  const skipped = [...blocked, ...tooShort.map((entry) => ({ entry, blockedBy: null }))];
  const skippedEntries = skipped.map(({ entry }) => entry);

  const fileWorkplaces = withEarlierRatesOf(base.workplaces, file.workplaces);
  const notDeleted = stillInUse(timeline.find(isRunning), base.workplaces, fileWorkplaces);

  const fromFile = {
    workplaces: winners(base.workplaces, without(fileWorkplaces, notDeleted)),
    templates: winners(base.templates, file.templates),
    entries: taken,
  };
  const merged = applyWrites(base, fromFile);
  const duplicates = findDuplicates(base.workplaces, fileWorkplaces);
  const joins = duplicates.map((duplicate) => joinWorkplaces(duplicate, merged, now));
  const result = joins.reduce(applyWrites, merged);
  const joined = duplicates.map(({ own, inFile }) => ({
    loser: own,
    winner: workplaceOf({ workplaceId: inFile.id }, result.workplaces),
  }));

  return {
    writes: joins.reduce(applyWrites, fromFile),
    result,
    settings: restoredSettings(phone.settings, file.settings, mode),
    // Users see a join as one thing, so the records that it moves are not listed as changed.
    summary: {
      entries: listChanges(phone.entries, merged.entries, without(file.entries, skippedEntries)),
      workplaces: listChanges(
        phone.workplaces,
        without(
          merged.workplaces,
          joined.map(({ winner }) => winner),
        ),
        without(fileWorkplaces, notDeleted),
      ),
      templates: listChanges(phone.templates, merged.templates, file.templates),
      skipped,
      ended: without(ended, skippedEntries),
      joined,
      notDeleted,
      entriesOnlyOnPhone: without(withoutDeleted(phone.entries), file.entries).length,
      allWorkplaces: withRecords(phone.workplaces, merged.workplaces),
    },
  };
}

/** A tombstone beats any live copy. Otherwise the later stamp wins, and on a tie `other` stays. */
function beats(record: StoredRecord, other: StoredRecord | undefined): boolean {
  if (!other) return true;
  return isDeleted(record) === isDeleted(other)
    ? record.updatedAt > other.updatedAt
    : isDeleted(record);
}

function winners<T extends StoredRecord>(own: T[], incoming: T[]): T[] {
  const ownById = byId(own);
  return incoming.filter((record) => beats(record, ownById.get(record.id)));
}

/** A copy that says nothing about earlier rates, as in a file from Doba 1.0, does not erase them. */
function withEarlierRatesOf(own: Workplace[], incoming: Workplace[]): Workplace[] {
  const ownById = byId(own);
  return incoming.map((workplace) => ({
    ...workplace,
    earlierRates: workplace.earlierRates ?? ownById.get(workplace.id)?.earlierRates ?? null,
  }));
}

/** The phone's workplace of the running entry, if the file would delete it. */
function stillInUse(running: Entry | undefined, own: Workplace[], incoming: Workplace[]) {
  const inFile = incoming.find(({ id }) => id === running?.workplaceId);
  return inFile && isDeleted(inFile)
    ? withoutDeleted(own).filter(({ id }) => id === inFile.id)
    : [];
}

function restoredSettings(
  own: BackupSettings,
  file: BackupSettings,
  mode: RestoreMode,
): Partial<BackupSettings> {
  return mode === 'merge'
    ? { fullName: own.fullName ?? file.fullName, licenseNo: own.licenseNo ?? file.licenseNo }
    : { ...file, zone: file.zone ?? own.zone };
}

function applyWrites(records: Records, writes: Records): Records {
  return {
    workplaces: withRecords(records.workplaces, writes.workplaces),
    templates: withRecords(records.templates, writes.templates),
    entries: withRecords(records.entries, writes.entries),
  };
}

function without<T extends StoredRecord>(records: T[], unwanted: T[]): T[] {
  const unwantedById = byId(unwanted);
  return records.filter(({ id }) => !unwantedById.has(id));
}
