import type { Backup } from '@/domain/backup/backup';
import { readBackup } from '@/domain/backup/read';
import { backupFileName, writeBackup } from '@/domain/backup/write';
import type { ExportedFile } from '@/lib/device/files';
import { BACKUP_MEGABYTES } from '@/lib/i18n/backupRefusals';

import { confirm } from './confirm';
import { ExportError, exportFile, type ExportMethod } from './exporting';
import { changeSettings } from './settings';
import { readZonedNow, type AppRuntime } from '../store/runtime';

export async function exportBackup(runtime: AppRuntime, method: ExportMethod): Promise<void> {
  const outcome = await exportFile(runtime, method, async () => {
    const backup = await runtime.database.read((repository) => repository.everything());
    return makeBackupFile(runtime, backup);
  });
  const isMade = outcome === 'saved' || (outcome === 'shared' && (await askIfSent(runtime)));
  if (isMade) await changeSettings(runtime, { lastBackupAt: runtime.services.clock.now() });
}

export async function dismissBackupBanner(runtime: AppRuntime): Promise<void> {
  await changeSettings(runtime, { backupBannerDismissedAt: runtime.services.clock.now() });
}

/** Writes the file and reads it back, so that only one that can be restored is offered. */
export async function makeBackupFile(
  runtime: AppRuntime,
  backup: Backup,
  nameSuffix = '',
): Promise<ExportedFile> {
  const { files } = runtime.services;
  const { t } = runtime.store.getState();
  const zonedNow = readZonedNow(runtime);
  const text = writeBackup(backup, zonedNow.now);
  const file = await files.writeText(
    backupFileName(zonedNow, nameSuffix),
    'application/json',
    text,
  );

  const readBack = readBackup(await files.read(file));
  if (readBack.ok) return file;
  if (readBack.refusal.kind === 'tooLarge') {
    throw new ExportError(t('backup.tooLarge', { megabytes: BACKUP_MEGABYTES }));
  }
  throw new Error(`The new backup cannot be read back: ${readBack.refusal.kind}`);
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
