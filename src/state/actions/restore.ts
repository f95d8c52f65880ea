import type { RestoreMode } from '@/domain/backup/backup';
import {
  checkBackupSize,
  readBackup,
  type BackupFile,
  type BackupRefusal,
} from '@/domain/backup/read';
import { planRestore, type RestoreSummary } from '@/domain/backup/restore';
import { fitsInBackup } from '@/domain/backup/write';
import { accept, refuse, type Result } from '@/domain/result';
import type { Instant } from '@/domain/time/instant';
import { BACKUP_MEGABYTES } from '@/lib/i18n/backupRefusals';

import { tryOrLog, type AppRuntime } from '../store/runtime';
import { showError } from '../store/toast';
import { write } from '../store/write';

export interface RestoreOutcome {
  summary: RestoreSummary;
  exportedAt: Instant;
  restoredAt: Instant;
}

/** What the Restore screen shows: a file to preview, or what restoring it did. */
export type Restore = { backup: BackupFile } | { outcome: RestoreOutcome };

/** Lets the user pick a file, and checks it whole. Null means that they cancelled. */
export async function pickBackup(
  runtime: AppRuntime,
): Promise<Result<BackupFile, BackupRefusal> | null> {
  const { files } = runtime.services;
  const result = await tryOrLog(runtime, async () => {
    const file = await files.pick();
    if (!file) return null;
    const tooLarge = checkBackupSize(file.size);
    return tooLarge ? refuse(tooLarge) : readBackup(await files.read(file));
  });
  return result === undefined ? refuse({ kind: 'unreadable' }) : result;
}

/** A backup is too large to travel as a route's parameter, so the store holds it. */
export function setRestore(runtime: AppRuntime, restore: Restore | null): void {
  runtime.store.setState({ restore });
}

export async function restoreBackup(runtime: AppRuntime, backup: BackupFile, mode: RestoreMode) {
  const { exportedAt } = backup;
  const restored = await write(runtime, async (repository, { now }) => {
    const phone = await repository.everything();
    const { writes, result, settings, summary } = planRestore(phone, backup, mode, now);
    if (!fitsInBackup({ ...result, settings: { ...phone.settings, ...settings } })) {
      return refuse({ kind: 'tooLarge' });
    }

    if (mode === 'replace') await repository.wipeRecords();
    await repository.saveRecords(writes);
    await repository.settings.change(settings);

    // A file that holds every entry counts as this phone's backup.
    if (mode === 'replace' || summary.entriesOnlyOnPhone === 0) {
      const lastBackupAt = Math.max(phone.settings.lastBackupAt ?? exportedAt, exportedAt);
      await repository.settings.change({ lastBackupAt: Math.min(lastBackupAt, now) });
    }
    return accept<RestoreOutcome>({ summary, exportedAt, restoredAt: now });
  });

  if (!restored.ok && restored.refusal.kind === 'tooLarge') {
    const { t } = runtime.store.getState();
    showError(runtime, t('restore.tooLarge', { megabytes: BACKUP_MEGABYTES }));
  }
  return restored;
}
