import type { Entry } from '@/domain/records';
import { nameZone } from '@/lib/i18n/dates';
import type { Repository } from '@/lib/storage/repository';

import { changeSettings } from './settings';
import type { AppRuntime } from '../store/runtime';
import { showToast } from '../store/toast';

// The zone that days are counted in.

export async function switchToPhoneZone(runtime: AppRuntime): Promise<void> {
  const { t, zone, phoneZone } = runtime.store.getState();
  const result = await changeSettings(runtime, { zone: phoneZone, lastStart: null });
  if (!result.ok) return;
  showToast(runtime, {
    text: t('time.timesAreIn', { city: nameZone(t, phoneZone) }),
    action: { label: t('work.undo'), onPress: () => changeSettings(runtime, { zone }) },
  });
}

/** Part of a write that starts this entry. */
export function takePhoneZone(
  { services, store }: AppRuntime,
  repository: Repository,
  entry: Entry,
): Promise<void> {
  const lastStart = { entryId: entry.id, zoneBefore: store.getState().zone };
  return repository.settings.change({ zone: services.clock.zone(), lastStart });
}

/** Part of a write that deletes this entry, so that a mistaken Start abroad moves no hour. */
export async function restoreZoneBefore(repository: Repository, entryId: string): Promise<void> {
  const { lastStart } = await repository.settings.read();
  if (lastStart?.entryId === entryId) {
    await repository.settings.change({ zone: lastStart.zoneBefore });
  }
}
