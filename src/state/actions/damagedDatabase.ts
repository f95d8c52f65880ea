import { wasAwayTooLong } from '@/domain/pin';
import type { Settings } from '@/domain/settings';
import type { Instant } from '@/domain/time/instant';
import { unlessDamaged } from '@/lib/storage/damage';
import type { Salvage } from '@/lib/storage/repository';

import { makeBackupFile } from './backup';
import { confirm } from './confirm';
import { ExportError, exportFile, type ExportMethod } from './exporting';
import { authenticate } from './pin';
import { launch } from '../store/launch';
import { tryOrLog, waitForUser, type AppRuntime } from '../store/runtime';
import { showToast } from '../store/toast';

/** Backs up what could be read of a damaged database. */
export async function exportSalvage(
  runtime: AppRuntime,
  salvage: Salvage,
  method: ExportMethod,
): Promise<void> {
  const { clock } = runtime.services;
  let checkedAt: Instant | undefined;

  /** Runs again once a folder is picked, because the picker may have been left open. */
  async function checkOwner() {
    await waitForUser(runtime);
    if (checkedAt !== undefined && !wasAwayTooLong(checkedAt, clock.now())) return;
    if (!(await mayExport(runtime))) {
      throw new ExportError(runtime.store.getState().t('errors.needsScreenLock'));
    }
    checkedAt = clock.now();
  }

  async function makeFile() {
    await checkOwner();
    return makeBackupFile(runtime, salvage, salvage.isComplete ? '' : '-incomplete');
  }

  await exportFile(runtime, method, makeFile, checkOwner);
}

/** With a PIN, takes the file from under a share sheet that was left open, as the lock would. */
export async function withdrawSalvage(runtime: AppRuntime): Promise<void> {
  const { pinSet } = await readSettingsToKeep(runtime);
  if (pinSet) await runtime.services.files.withdrawShared();
}

/** Asks first. The guide then opens on a new database, to restore a backup or start empty. */
export async function setDatabaseAside(runtime: AppRuntime): Promise<void> {
  const { database, queryClient, services, store } = runtime;
  const { t } = store.getState();
  const isSure = await confirm(runtime, {
    title: t('errors.setAsideTitle'),
    message: t('errors.setAsideMessage'),
    yes: t('errors.setAside'),
    no: t('common.cancel'),
    isDestructive: true,
  });
  if (!isSure) return;

  // This closes every screen, so none is left holding the old file's records.
  store.setState({ status: 'opening', sheet: null, toast: null, pendingScreen: null });
  try {
    const settings = await readSettingsToKeep(runtime);
    const newName = `damaged-${services.clock.now()}.db`;
    await database.replaceFile(() => services.databaseFile.setAside(newName), settings);
    await tryOrLog(runtime, () => services.flags.clear('onboardingDone'));
  } catch (error) {
    services.logFailure(error);
    showToast(runtime, { text: t('errors.notSetAside'), isError: true, staysOnNextScreen: true });
  }
  queryClient.clear();
  await launch(runtime);
}

/** The PIN lock needs a database that opens. Without one, the phone's screen lock takes its place. */
async function mayExport(runtime: AppRuntime): Promise<boolean> {
  if (runtime.store.getState().status === 'ready') return true;
  const { pinSet } = await readSettingsToKeep(runtime);
  return !pinSet || (await authenticate(runtime)) === 'passed';
}

/** If the settings are damaged too, secure storage tells whether a PIN was set. */
async function readSettingsToKeep(runtime: AppRuntime): Promise<Partial<Settings>> {
  const stored = await unlessDamaged(runtime.database.read(({ settings }) => settings.read()));
  if (stored) return { ...stored, lastBackupAt: null };

  // Null means no PIN. Undefined means that secure storage failed, and there may be one.
  const secret = await tryOrLog(runtime, () => runtime.services.pinVault.read());
  return { pinSet: secret !== null };
}
