import { addEntry, editEntry, type EntryFields } from '@/domain/entries/editing';
import { differences, tombstone, type Entry } from '@/domain/records';

import { restoreZoneBefore } from './zone';
import type { AppRuntime } from '../store/runtime';
import { showToast } from '../store/toast';
import { write } from '../store/write';

/**
 * Adds an entry, or changes the one that the editor `opened`. Only what the user changed is
 * applied, so saving a note does not restart work that the notification has stopped meanwhile.
 */
export async function saveEntry(runtime: AppRuntime, fields: EntryFields, opened?: Entry) {
  const result = await write(runtime, async (repository, context) => {
    const stored = opened && (await repository.entries.byId(opened.id));
    const entry = stored
      ? editEntry(stored, differences(opened, fields), context.now)
      : addEntry(fields, context);
    return entry.ok ? repository.entries.save([entry.value]) : entry;
  });
  if (result.ok) showToast(runtime, { text: runtime.store.getState().t('entries.saved') });
  return result;
}

export async function deleteEntry(runtime: AppRuntime, id: string) {
  const result = await write(runtime, async (repository, { now }) => {
    const stored = await repository.entries.byId(id);
    await restoreZoneBefore(repository, id);
    return repository.entries.save(stored ? [tombstone(stored, now)] : []);
  });
  if (result.ok) showToast(runtime, { text: runtime.store.getState().t('entries.deleted') });
  return result;
}
