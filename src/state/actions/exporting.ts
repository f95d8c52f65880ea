import type { ExportedFile } from '@/lib/device/files';

import { attempt, waitForUser, type App } from '../store/runtime';
import type { Delivery } from '../store/state';
import { showError, showToast } from '../store/toast';

/** The share sheet cannot tell a cancel, so `shared` means only that it was shown. */
type ExportOutcome = 'shared' | 'saved' | 'cancelled' | 'failed';

/** Makes a file and hands it to the share sheet or the folder picker, one export at a time. */
export async function exportFile(
  app: App,
  delivery: Delivery,
  make: () => Promise<ExportedFile>,
): Promise<ExportOutcome> {
  const { t, exporting } = app.store.getState();
  if (exporting) return 'cancelled';

  app.store.setState({ exporting: delivery });
  const outcome = await attempt(app, async () => deliver(app, await make(), delivery));
  app.store.setState({ exporting: null });

  if (!outcome) showError(app, t('common.notExported'));
  return outcome ?? 'failed';
}

async function deliver(app: App, file: ExportedFile, delivery: Delivery): Promise<ExportOutcome> {
  const { files } = app.services;
  // The system's sheets draw above the lock, which may have come down while the file was made.
  await waitForUser(app);
  if (delivery === 'share') {
    await files.share(file);
    return 'shared';
  }
  // The picker can be left open above the lock, and whoever picks a folder then must unlock too.
  if (!(await files.saveToFolder(file, () => waitForUser(app)))) return 'cancelled';
  showToast(app, { text: app.store.getState().t('common.fileSaved') });
  return 'saved';
}
