import { pinResetAt, secondsUntilNextTry } from '@/domain/pin';
import type { Settings } from '@/domain/settings';
import type { DeviceAuthResult } from '@/lib/device/deviceAuth';

import { changeSettings } from './settings';
import { tryOrLog, type AppRuntime } from '../store/runtime';
import { showError, showToast } from '../store/toast';

export type PinCheckResult = 'right' | 'wrong' | 'mustWait' | 'unreadable';

const NO_WRONG_TRIES = { pinWrongTries: 0, pinLastWrongAt: null };
const NO_RESET = { pinResetRequestedAt: null };

export async function setPin(runtime: AppRuntime, pin: string): Promise<boolean> {
  const { t, settings } = runtime.store.getState();
  if (!(await tryOrLog(runtime, () => storePin(runtime, pin)))) {
    showError(runtime, t('pin.notStored'));
    return false;
  }
  const ok = settings.pinSet || (await changeSettings(runtime, { pinSet: true })).ok;
  if (ok) showToast(runtime, { text: t('pin.saved') });
  await applyPinSetting(runtime);
  return ok;
}

export async function removePin(runtime: AppRuntime): Promise<boolean> {
  const { ok } = await changeSettings(runtime, { ...NO_WRONG_TRIES, ...NO_RESET, pinSet: false });
  if (!ok) return false;

  showToast(runtime, { text: runtime.store.getState().t('pin.removed') });
  runtime.store.setState({ isLocked: false });
  await applyPinSetting(runtime);
  return true;
}

/** Counts a wrong try. The right PIN clears that count and cancels a pending reset. */
export async function checkPin(runtime: AppRuntime, pin: string): Promise<PinCheckResult> {
  const now = runtime.services.clock.now();
  const { settings } = runtime.store.getState();
  if (secondsToWait(runtime) > 0) return 'mustWait';

  const isRight = await tryOrLog(runtime, async () => {
    const secret = await runtime.services.pinVault.read();
    return secret ? secret.hash === (await hashPin(runtime, secret.salt, pin)) : undefined;
  });
  if (isRight === undefined) return 'unreadable';

  if (isRight) await clearTriesAndReset(runtime);
  else await saveTries(runtime, { pinWrongTries: settings.pinWrongTries + 1, pinLastWrongAt: now });
  return isRight ? 'right' : 'wrong';
}

/** How long the user has to wait after too many wrong tries. */
export function secondsToWait({ services, store }: AppRuntime): number {
  return secondsUntilNextTry(store.getState().settings, services.clock.now());
}

export function hasScreenLock(runtime: AppRuntime): Promise<boolean> {
  return runtime.services.deviceAuth.hasScreenLock();
}

export function leaveApp(runtime: AppRuntime): void {
  runtime.services.backButton.leaveApp();
}

export function unlock(runtime: AppRuntime): void {
  runtime.store.setState({ isLocked: false });
}

/** Replaces the PIN check when secure storage cannot be read. The PIN stays set. */
export async function checkScreenLock(runtime: AppRuntime): Promise<boolean> {
  const isOwner = (await authenticate(runtime)) === 'passed';
  if (isOwner) await clearTriesAndReset(runtime);
  return isOwner;
}

export function authenticate(runtime: AppRuntime): Promise<DeviceAuthResult> {
  const { t } = runtime.store.getState();
  return runtime.services.deviceAuth.authenticate(t('pin.devicePrompt'), t('common.cancel'));
}

/** Asking again does not restart the 24 hours. */
export async function requestPinReset(runtime: AppRuntime): Promise<boolean> {
  const pinResetRequestedAt =
    runtime.store.getState().settings.pinResetRequestedAt ?? runtime.services.clock.now();
  return (await changeSettings(runtime, { pinResetRequestedAt })).ok;
}

export async function resetPinIfDue(runtime: AppRuntime): Promise<void> {
  const { clock, flags } = runtime.services;
  const requestedAt = runtime.store.getState().settings.pinResetRequestedAt;
  if (requestedAt === null) return;

  const now = clock.now();
  if (await tryOrLog(runtime, () => flags.isSet(`pinResetCancelled:${requestedAt}`))) {
    await cancelPinReset(runtime);
  } else if (now < requestedAt) {
    // The clock was ahead when the reset was requested, so the 24 hours start now.
    await changeSettings(runtime, { pinResetRequestedAt: now });
  } else if (now >= pinResetAt(requestedAt)) {
    await removePin(runtime);
  }
}

export async function syncAppSwitcherPreview(runtime: AppRuntime): Promise<void> {
  const { pinSet } = runtime.store.getState().settings;
  await tryOrLog(runtime, () => runtime.services.appSwitcher.setPreviewHidden(pinSet));
}

/** Deletes the hash if no PIN is set, because the iOS keychain can hold one from an earlier install. */
export async function applyPinSetting(runtime: AppRuntime): Promise<void> {
  if (!runtime.store.getState().settings.pinSet) {
    await tryOrLog(runtime, () => runtime.services.pinVault.clear());
  }
  await syncAppSwitcherPreview(runtime);
}

/** Secure storage can fail silently, so the old PIN is put back if the new one cannot be read. */
async function storePin(runtime: AppRuntime, pin: string): Promise<boolean> {
  const { crypto, pinVault } = runtime.services;
  const readSecret = () => tryOrLog(runtime, () => pinVault.read());
  const old = await readSecret();
  const salt = await crypto.newSalt();
  const hash = await hashPin(runtime, salt, pin);

  await pinVault.write({ salt, hash });
  if ((await readSecret())?.hash === hash) return true;
  if (old) await pinVault.write(old);
  return false;
}

function hashPin(runtime: AppRuntime, salt: string, pin: string): Promise<string> {
  return runtime.services.crypto.sha256(`${salt}:${pin}`);
}

async function clearTriesAndReset(runtime: AppRuntime): Promise<void> {
  if (runtime.store.getState().settings.pinWrongTries > 0) await saveTries(runtime, NO_WRONG_TRIES);
  await cancelPinReset(runtime);
}

/** If the database cannot be written, a flag marks the request that it still holds as cancelled. */
async function cancelPinReset(runtime: AppRuntime): Promise<void> {
  const { t, settings } = runtime.store.getState();
  if (settings.pinResetRequestedAt === null) return;
  if ((await changeSettings(runtime, NO_RESET)).ok) return;

  try {
    await runtime.services.flags.set(`pinResetCancelled:${settings.pinResetRequestedAt}`);
    changeSettingsInMemory(runtime, NO_RESET);
  } catch (error) {
    runtime.services.logFailure(error);
    showError(runtime, t('pin.resetNotCancelled'));
  }
}

/** Kept in memory too, so that a full disk does not allow endless tries. */
async function saveTries(runtime: AppRuntime, changes: Partial<Settings>): Promise<void> {
  changeSettingsInMemory(runtime, changes);
  await changeSettings(runtime, changes);
}

function changeSettingsInMemory(runtime: AppRuntime, changes: Partial<Settings>): void {
  runtime.store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}
