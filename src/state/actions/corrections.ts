import { updateRecord, type Entry } from '@/domain/records';
import { accept, refuse } from '@/domain/result';
import { minutesIn, type Instant } from '@/domain/time/instant';
import { formatUnbrokenDuration } from '@/lib/i18n/durations';

import { changeSettings } from './settings';
import type { WorkChange } from './undo';
import type { WorkRefusal } from './work';
import { showResult } from './workResults';
import type { AppRuntime } from '../store/runtime';
import { write } from '../store/write';

// One-tap corrections to a Stop that came too early or too late.

/** Sets a stopped entry running again. */
export async function resumeWork(runtime: AppRuntime, entry: Entry): Promise<void> {
  const result = await saveCorrection(runtime, entry, { end: null });
  showResult(runtime, result, runtime.store.getState().t('work.resumed'));
}

/** Moves the end of an entry that was stopped far too late back to one of its usual ends. */
export async function correctLateStop(
  runtime: AppRuntime,
  entry: Entry,
  end: Instant,
): Promise<void> {
  const result = await saveCorrection(runtime, entry, { end, origin: 'edited' });
  const duration = formatUnbrokenDuration(minutesIn({ start: entry.start, end }));
  showResult(runtime, result, runtime.store.getState().t('work.corrected', { duration }));
}

/** The user says that the entry really was that long. */
export async function confirmLateStop(runtime: AppRuntime, entry: Entry): Promise<void> {
  const { lateStops } = runtime.store.getState().settings;
  await changeSettings(runtime, { lateStops: lateStops.filter((end) => end !== entry.end) });
}

function saveCorrection(runtime: AppRuntime, entry: Entry, changes: Partial<Entry>) {
  const { zone } = runtime.store.getState();
  return write<WorkChange, WorkRefusal>(runtime, async (repository, { now }) => {
    if (await repository.entries.hasChanged(entry)) return refuse({ kind: 'outdated' });

    const saved = await repository.entries.save([updateRecord(entry, changes, now)]);
    return saved.ok ? accept({ before: entry, saved: saved.value, zone }) : saved;
  });
}
