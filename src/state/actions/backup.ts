import { readBackup } from '@/domain/backup/read';
import { backupFileName, writeBackup } from '@/domain/backup/write';
import type { ExportedFile } from '@/lib/device/files';

import { confirm } from './confirm';
import { exportFile, type ExportMethod } from './exporting';
import { changeSettings } from './settings';
import { readZonedNow, type AppRuntime } from '../store/runtime';

export async function exportBackup(runtime: AppRuntime, method: ExportMethod): Promise<void> {
  const outcome = await exportFile(runtime, method, () => makeBackupFile(runtime));
  const isMade = outcome === 'saved' || (outcome === 'shared' && (await askIfSent(runtime)));
  if (isMade) await changeSettings(runtime, { lastBackupAt: runtime.services.clock.now() });
}

export async function dismissBackupBanner(runtime: AppRuntime): Promise<void> {
  await changeSettings(runtime, { backupBannerDismissedAt: runtime.services.clock.now() });
}

async function makeBackupFile(runtime: AppRuntime): Promise<ExportedFile> {
  const { database, services } = runtime;
  const zonedNow = readZonedNow(runtime);
  const text = writeBackup(
    await database.read((repository) => repository.everything()),
    zonedNow.now,
  );
  const file = await services.files.writeText(backupFileName(zonedNow), 'application/json', text);

  const readBack = readBackup(await services.files.read(file));
  if (!readBack.ok) throw new Error(`The new backup cannot be read back: ${readBack.refusal.kind}`);
  return file;
}

function askIfSent(runtime: AppRuntime): Promise<boolean> {
  const { t } = runtime.store.getState();
  return confirm(runtime, {
    title: t('backup.sentTitle'),
    message: t('backup.sentMessage'),
    yes: t('backup.sentYes'),
    no: t('backup.sentNo'),
  });
}
