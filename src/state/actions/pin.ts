import { pinResetAt, secondsUntilNextTry } from '@/domain/pin';
import type { Settings } from '@/domain/settings';

import { changeSettings } from './settings';
import { attempt, type App } from '../store/runtime';
import { showError, showToast } from '../store/toast';

export type PinVerdict = 'right' | 'wrong' | 'mustWait' | 'unreadable';

const CLEAN_SLATE = { pinWrongTries: 0, pinLastWrongAt: null, pinResetRequestedAt: null };

export async function setPin(app: App, pin: string): Promise<boolean> {
  const { t, settings } = app.store.getState();
  if (!(await attempt(app, () => storePin(app, pin)))) {
    showError(app, t('pin.notStored'));
    return false;
  }
  const ok = settings.pinSet || (await changeSettings(app, { pinSet: true })).ok;
  if (ok) showToast(app, { text: t('pin.saved') });
  await followPinSetting(app);
  return ok;
}

export async function removePin(app: App): Promise<boolean> {
  const { ok } = await changeSettings(app, { ...CLEAN_SLATE, pinSet: false });
  if (!ok) return false;

  const { t, toast } = app.store.getState();
  // A Stop from the notification may be waiting behind the lock to show its Undo.
  if (!toast?.undo) showToast(app, { text: t('pin.removed') });
  app.store.setState({ isLocked: false });
  await followPinSetting(app);
  return true;
}

/** Counts a wrong try. The right PIN clears that count and cancels a pending reset. */
export async function checkPin(app: App, pin: string): Promise<PinVerdict> {
  const now = app.services.clock.now();
  const { settings } = app.store.getState();
  if (secondsUntilNextTry(settings, now) > 0) return 'mustWait';

  const isRight = await attempt(app, async () => {
    const secret = await app.services.pinVault.read();
    return secret ? secret.hash === (await hashPin(app, secret.salt, pin)) : undefined;
  });
  if (isRight === undefined) return 'unreadable';

  if (isRight) await wipeSlate(app);
  else await noteTries(app, { pinWrongTries: settings.pinWrongTries + 1, pinLastWrongAt: now });
  return isRight ? 'right' : 'wrong';
}

export function unlock(app: App): void {
  app.store.setState({ isLocked: false });
}

/** Stands in for the right PIN when secure storage cannot be read. The PIN stays set. */
export async function passWithDevice(app: App): Promise<boolean> {
  const isOwner = await authenticate(app);
  if (isOwner) await wipeSlate(app);
  return isOwner;
}

export async function removePinWithDevice(app: App): Promise<boolean> {
  return (await authenticate(app)) && removePin(app);
}

/** Asking again does not restart the 24 hours. */
export async function requestPinReset(app: App): Promise<boolean> {
  const pinResetRequestedAt =
    app.store.getState().settings.pinResetRequestedAt ?? app.services.clock.now();
  return (await changeSettings(app, { pinResetRequestedAt })).ok;
}

export async function resetPinIfDue(app: App): Promise<void> {
  const resetAt = pinResetAt(app.store.getState().settings);
  if (resetAt !== null && app.services.clock.now() >= resetAt) await removePin(app);
}

export async function coverAppSwitcher(app: App): Promise<void> {
  const { pinSet } = app.store.getState().settings;
  await attempt(app, () => app.services.appSwitcher.setPreviewHidden(pinSet));
}

/** The database says whether a PIN is set. The iOS keychain can hold one from an earlier install. */
export async function followPinSetting(app: App): Promise<void> {
  if (!app.store.getState().settings.pinSet) {
    await attempt(app, () => app.services.pinVault.clear());
  }
  await coverAppSwitcher(app);
}

/** Secure storage can fail silently, so a PIN that cannot be read back gives way to the old one. */
async function storePin(app: App, pin: string): Promise<boolean> {
  const { crypto, pinVault } = app.services;
  const readSecret = () => attempt(app, () => pinVault.read());
  const old = await readSecret();
  const salt = await crypto.newSalt();
  const hash = await hashPin(app, salt, pin);

  await pinVault.write({ salt, hash });
  if ((await readSecret())?.hash === hash) return true;
  if (old) await pinVault.write(old);
  return false;
}

function hashPin(app: App, salt: string, pin: string): Promise<string> {
  return app.services.crypto.sha256(`${salt}:${pin}`);
}

function authenticate(app: App): Promise<boolean> {
  const { t } = app.store.getState();
  return app.services.deviceAuth.authenticate(t('pin.devicePrompt'), t('common.cancel'));
}

async function wipeSlate(app: App): Promise<void> {
  const { pinWrongTries, pinResetRequestedAt } = app.store.getState().settings;
  if (pinWrongTries > 0 || pinResetRequestedAt !== null) await noteTries(app, CLEAN_SLATE);
}

/** Kept in memory too, so that a full disk does not allow endless tries. */
async function noteTries(app: App, changes: Partial<Settings>): Promise<void> {
  app.store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  await changeSettings(app, changes);
}
