import type { Backup } from '@/domain/backup/backup';
import {
  checkBackupSize,
  readBackup,
  type BackupFile,
  type BackupRefusal,
} from '@/domain/backup/read';
import { planRestore, type RestoreMode } from '@/domain/backup/restore';
import { accept, refuse, type Result } from '@/domain/result';

import { attempt, type App } from '../store/runtime';
import type { Restore } from '../store/state';
import { withdrawUndo } from '../store/toast';
import { write } from '../store/write';

/** Lets the user pick a file, and checks it whole. Null means that they cancelled. */
export async function pickBackup(app: App): Promise<Result<BackupFile, BackupRefusal> | null> {
  const { files } = app.services;
  const result = await attempt(app, async () => {
    const file = await files.pick();
    if (!file) return null;
    const tooLarge = checkBackupSize(file.size);
    return tooLarge ? refuse(tooLarge) : readBackup(await files.read(file));
  });
  return result === undefined ? refuse({ kind: 'unreadable' }) : result;
}

/** A backup is too large to travel as a route's parameter, so the store holds it. */
export function holdRestore(app: App, restore: Restore | null): void {
  app.store.setState({ restore });
}

export async function restoreBackup(app: App, backup: Backup, mode: RestoreMode) {
  const result = await write(app, async (repository) => {
    const plan = planRestore(await repository.everything(), backup, mode);
    if (mode === 'replace') await repository.wipeRecords();
    await repository.saveRecords(plan.writes);
    await repository.settings.change(plan.settings);
    return accept(plan.summary);
  });
  if (result.ok) withdrawUndo(app);
  return result;
}
