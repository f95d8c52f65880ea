import type { ExportedFile } from '@/lib/device/files';
import { isDamageError } from '@/lib/storage/damage';

import { waitForUser, type AppRuntime } from '../store/runtime';
import { showError, showToast } from '../store/toast';

export type ExportMethod = 'share' | 'save';

/** The share sheet cannot tell a cancel, so `shared` means only that it was shown. */
type ExportOutcome = 'shared' | 'saved' | 'cancelled' | 'failed';

/** A failure with a known cause. Its message is shown to the user. */
export class ExportError extends Error {}

/** Makes a file and hands it to the share sheet or the folder picker. */
export async function exportFile(
  runtime: AppRuntime,
  method: ExportMethod,
  make: () => Promise<ExportedFile>,
  // The picker can be left open above the lock, and whoever picks a folder then must unlock too.
  beforeSaving = () => waitForUser(runtime),
): Promise<ExportOutcome> {
  const { t } = runtime.store.getState();
  runtime.store.setState({ exporting: method });
  try {
    return await deliver(runtime, await make(), method, beforeSaving);
  } catch (error) {
    if (!(error instanceof ExportError)) runtime.services.logFailure(error);
    // A damaged database gets a screen of its own.
    if (!isDamageError(error)) {
      showError(runtime, error instanceof ExportError ? error.message : t('common.notExported'));
    }
    return 'failed';
  } finally {
    runtime.store.setState({ exporting: null });
  }
}

async function deliver(
  runtime: AppRuntime,
  file: ExportedFile,
  method: ExportMethod,
  beforeSaving: () => Promise<void>,
): Promise<ExportOutcome> {
  const { files } = runtime.services;
  // The system's sheets draw above the lock, and the app may have locked while the file was made.
  await waitForUser(runtime);
  if (method === 'share') {
    await files.share(file);
    return 'shared';
  }
  if (!(await files.saveToFolder(file, beforeSaving))) return 'cancelled';
  showToast(runtime, { text: runtime.store.getState().t('common.fileSaved') });
  return 'saved';
}
