import { tombstone, updateRecord, type Entry } from '@/domain/records';
import { refuse } from '@/domain/result';
import type { Zone } from '@/domain/time/zone';

import type { WorkRefusal } from './work';
import type { AppRuntime } from '../store/runtime';
import { write } from '../store/write';

/** What a tap did to the entries, which is all that Undo needs. */
export interface WorkChange<Before extends Entry | null = Entry | null> {
  /** The entry that it changed, as it was. A Start changes none. */
  before: Before;
  saved: Entry[];
  /** The zone that days were counted in, which starting work can change. */
  zone: Zone;
}

/** Puts the changed entry back as it was, and deletes the entries that the change added. */
export async function undoWork(
  runtime: AppRuntime,
  { before, saved, zone }: WorkChange,
): Promise<void> {
  await write<Entry[], WorkRefusal>(runtime, async (repository, { now }) => {
    for (const entry of saved) {
      if (await repository.entries.hasChanged(entry)) return refuse({ kind: 'outdated' });
    }
    const undone = saved.map((entry) =>
      entry.id === before?.id ? updateRecord(entry, before, now) : tombstone(entry, now),
    );
    await repository.settings.change({ zone });
    return repository.entries.save(undone);
  });
}
