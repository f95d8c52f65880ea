import type { Backup } from '@/domain/backup/backup';
import {
  checkBackupSize,
  readBackup,
  type BackupFile,
  type BackupRefusal,
} from '@/domain/backup/read';
import { planRestore, type RestoreMode, type RestoreSummary } from '@/domain/backup/restore';
import { accept, refuse, type Result } from '@/domain/result';

import { tryOrLog, type AppRuntime } from '../store/runtime';
import { write } from '../store/write';

/** What the Restore screen shows: a file that waits for a yes, or what restoring it did. */
export type Restore = { backup: BackupFile } | { outcome: RestoreSummary };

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

export function restoreBackup(runtime: AppRuntime, backup: Backup, mode: RestoreMode) {
  return write(runtime, async (repository) => {
    const plan = planRestore(await repository.everything(), backup, mode);
    if (mode === 'replace') await repository.wipeRecords();
    await repository.saveRecords(plan.writes);
    await repository.settings.change(plan.settings);
    return accept(plan.summary);
  });
}
