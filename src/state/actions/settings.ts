import type { Profile } from '@/domain/forms/profileForm';
import { accept } from '@/domain/result';
import type { Settings } from '@/domain/settings';
import { nameZone } from '@/lib/i18n/dates';

import { tryOrLog, type AppRuntime } from '../store/runtime';
import { showToast } from '../store/toast';
import { write } from '../store/write';

export function changeSettings(runtime: AppRuntime, changes: Partial<Settings>) {
  return write(runtime, async ({ settings }) => accept(await settings.change(changes)));
}

export function saveProfile(runtime: AppRuntime, { fullName, licenseNo }: Profile) {
  return changeSettings(runtime, { fullName: fullName || null, licenseNo: licenseNo || null });
}

export async function switchToPhoneZone(runtime: AppRuntime): Promise<void> {
  const { t, zone, phoneZone } = runtime.store.getState();
  const result = await changeSettings(runtime, { zone: phoneZone });
  if (!result.ok) return;
  showToast(runtime, {
    text: t('time.timesAreIn', { city: nameZone(t, phoneZone) }),
    action: { label: t('work.undo'), onPress: () => changeSettings(runtime, { zone }) },
  });
}

export async function openSystemSettings(runtime: AppRuntime): Promise<void> {
  await tryOrLog(runtime, () => runtime.services.notifier.openSystemSettings());
}
