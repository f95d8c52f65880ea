import { readBackup } from '@/domain/backup/read';
import { backupFileName, writeBackup } from '@/domain/backup/write';
import type { ExportedFile } from '@/lib/device/files';

import { confirm } from './confirm';
import { exportFile } from './exporting';
import { changeSettings } from './settings';
import { readMoment, type App } from '../store/runtime';
import type { Delivery } from '../store/state';

export async function exportBackup(app: App, delivery: Delivery): Promise<void> {
  const outcome = await exportFile(app, delivery, () => makeBackupFile(app));
  const isMade = outcome === 'saved' || (outcome === 'shared' && (await askIfSent(app)));
  if (isMade) await changeSettings(app, { lastBackupAt: app.services.clock.now() });
}

export async function dismissBackupBanner(app: App): Promise<void> {
  await changeSettings(app, { backupBannerDismissedAt: app.services.clock.now() });
}

async function makeBackupFile({ database, services }: App): Promise<ExportedFile> {
  const moment = readMoment(services);
  const text = writeBackup(
    await database.read((repository) => repository.everything()),
    moment.now,
  );
  const file = await services.files.writeText(backupFileName(moment), 'application/json', text);

  const readBack = readBackup(await services.files.read(file));
  if (!readBack.ok) throw new Error(`The new backup cannot be read back: ${readBack.refusal.kind}`);
  return file;
}

function askIfSent(app: App): Promise<boolean> {
  const { t } = app.store.getState();
  return confirm(app, {
    title: t('backup.sentTitle'),
    message: t('backup.sentMessage'),
    yes: t('backup.sentYes'),
    no: t('backup.sentNo'),
  });
}
