import type { Profile } from '@/domain/forms/profileForm';
import { accept } from '@/domain/result';
import type { Settings } from '@/domain/settings';

import { attempt, type App } from '../store/runtime';
import { write } from '../store/write';

export function changeSettings(app: App, changes: Partial<Settings>) {
  return write(app, async ({ settings }) => accept(await settings.change(changes)));
}

export function saveProfile(app: App, { fullName, licenseNo }: Profile) {
  return changeSettings(app, { fullName: fullName || null, licenseNo: licenseNo || null });
}

/** If the flag is not saved, the guide's last step merely shows once more. */
export async function finishGuide(app: App): Promise<void> {
  await attempt(app, () => app.services.flags.set('onboardingDone'));
  app.store.setState({ onboardingDone: true });
}
