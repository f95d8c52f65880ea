import { nameZone } from '@/lib/i18n/dates';
import type { Repository } from '@/lib/storage/repository';

import { changeSettings } from './settings';
import type { AppRuntime } from '../store/runtime';
import { showToast } from '../store/toast';

// The zone that days are counted in.

export async function switchToPhoneZone(runtime: AppRuntime): Promise<void> {
  const { t, zone, phoneZone } = runtime.store.getState();
  const result = await changeSettings(runtime, { zone: phoneZone });
  if (!result.ok) return;
  showToast(runtime, {
    text: t('time.timesAreIn', { city: nameZone(t, phoneZone) }),
    action: { label: t('work.undo'), onPress: () => changeSettings(runtime, { zone }) },
  });
}

/** Part of a write that starts work. */
export function takePhoneZone(
  { services, store }: AppRuntime,
  repository: Repository,
): Promise<void> {
  return repository.settings.change({
    zone: services.clock.zone(),
    zoneBeforeStart: store.getState().zone,
  });
}

/** Part of a write that discards running work, so that a mistaken Start abroad moves no hour. */
export async function restoreZoneBeforeStart(repository: Repository): Promise<void> {
  const { zoneBeforeStart } = await repository.settings.read();
  if (zoneBeforeStart) await repository.settings.change({ zone: zoneBeforeStart });
}
