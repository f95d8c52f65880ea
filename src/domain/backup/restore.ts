import {
  byId,
  differs,
  isDeleted,
  isRunning,
  withRecords,
  type StoredRecord,
  type Workplace,
} from '../records';
import type { Backup, BackupSettings, Records } from './backup';
import { fitEntries, type SkippedEntry } from './fitEntries';

export type RestoreMode = 'merge' | 'replace';

export interface Tally {
  added: number;
  changed: number;
  deleted: number;
  keptAsNewer: number;
  skipped: number;
}

/** What a restore does, as the user is told it. */
export interface RestoreSummary extends Record<keyof Records, Tally> {
  skipped: SkippedEntry[];
  /** Deleted in the file, but kept because work runs there. */
  spared: Workplace[];
  entriesOnlyOnPhone: number;
  /** The workplaces after the restore, which name the skipped entries. */
  allWorkplaces: Workplace[];
}

export interface RestorePlan {
  /** The records to save. Replace wipes the phone's first. */
  writes: Records;
  settings: Partial<BackupSettings>;
  summary: RestoreSummary;
}

const NOTHING: Records = { workplaces: [], templates: [], entries: [] };

export function planRestore(phone: Backup, file: Backup, mode: RestoreMode): RestorePlan {
  const base = mode === 'merge' ? phone : NOTHING;
  const { taken, skipped } = fitEntries(base.entries, winners(base.entries, file.entries));

  const entriesAfter = withRecords(base.entries, taken);
  const running = entriesAfter.find(isRunning);
  const workplaces = winners(base.workplaces, file.workplaces).map((workplace) =>
    keepingEarlierRates(workplace, base.workplaces),
  );
  const isDeletedByFile = (id: string) =>
    workplaces.some((each) => each.id === id && isDeleted(each));
  const spared = base.workplaces.filter(
    (own) => !isDeleted(own) && own.id === running?.workplaceId && isDeletedByFile(own.id),
  );

  const writes = {
    workplaces: workplaces.filter(({ id }) => !spared.some((own) => own.id === id)),
    templates: winners(base.templates, file.templates),
    entries: taken,
  };
  const after = {
    workplaces: withRecords(base.workplaces, writes.workplaces),
    templates: withRecords(base.templates, writes.templates),
    entries: entriesAfter,
  };
  const tallyOf = (list: keyof Records) => tally(phone[list], after[list], file[list]);
  const idsInFile = new Set(file.entries.map(({ id }) => id));

  return {
    writes,
    settings:
      mode === 'merge'
        ? filledProfile(phone.settings, file.settings)
        : { ...file.settings, zone: file.settings.zone ?? phone.settings.zone },
    summary: {
      workplaces: tallyOf('workplaces'),
      templates: tallyOf('templates'),
      entries: tallyOf('entries'),
      skipped,
      spared,
      allWorkplaces: after.workplaces,
      entriesOnlyOnPhone: phone.entries.filter((own) => !isDeleted(own) && !idsInFile.has(own.id))
        .length,
    },
  };
}

/** A tombstone beats any live copy. Otherwise the later stamp wins, and a tie beats nothing. */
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
function keepingEarlierRates(incoming: Workplace, own: Workplace[]): Workplace {
  const ownRates = own.find(({ id }) => id === incoming.id)?.earlierRates ?? null;
  return { ...incoming, earlierRates: incoming.earlierRates ?? ownRates };
}

function filledProfile(own: BackupSettings, file: BackupSettings): Partial<BackupSettings> {
  return { fullName: own.fullName ?? file.fullName, licenseNo: own.licenseNo ?? file.licenseNo };
}

function tally(before: StoredRecord[], after: StoredRecord[], inFile: StoredRecord[]): Tally {
  const beforeById = byId(before);
  const afterById = byId(after);
  const fileById = byId(inFile);
  const counts = { added: 0, changed: 0, deleted: 0, keptAsNewer: 0, skipped: 0 };
  for (const id of new Set([...beforeById.keys(), ...fileById.keys()])) {
    const outcome = outcomeOf(beforeById.get(id), afterById.get(id), fileById.get(id));
    if (outcome) counts[outcome] += 1;
  }
  return counts;
}

/** What the user sees happen to one record, so a tombstone counts only where it deletes. */
function outcomeOf(
  before?: StoredRecord,
  after?: StoredRecord,
  inFile?: StoredRecord,
): keyof Tally | null {
  if (inFile && beats(inFile, after)) return 'skipped';
  if (inFile && after && !isDeleted(inFile) && beats(after, inFile)) return 'keptAsNewer';

  const existed = before !== undefined && !isDeleted(before);
  if (!after || isDeleted(after)) return existed ? 'deleted' : null;
  if (!existed) return 'added';
  return before !== after && differs(before, after) ? 'changed' : null;
}
