import type { Profile } from '@/domain/forms/profileForm';
import { accept } from '@/domain/result';
import type { Settings } from '@/domain/settings';

import { tryOrLog, type AppRuntime } from '../store/runtime';
import { write } from '../store/write';

export function changeSettings(runtime: AppRuntime, changes: Partial<Settings>) {
  return write(runtime, async ({ settings }) => accept(await settings.change(changes)));
}

export function saveProfile(runtime: AppRuntime, { fullName, licenseNo }: Profile) {
  return changeSettings(runtime, { fullName: fullName || null, licenseNo: licenseNo || null });
}

export async function openSystemSettings(runtime: AppRuntime): Promise<void> {
  await tryOrLog(runtime, () => runtime.services.notifier.openSystemSettings());
}
