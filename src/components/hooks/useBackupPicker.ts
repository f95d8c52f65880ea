import { useState } from 'react';

import type { BackupFile, BackupRefusal } from '@/domain/backup/read';
import { explainBackupRefusal } from '@/lib/i18n/backupRefusals';
import { pickBackup } from '@/state/actions/restore';
import { useRuntime, useStoreState } from '@/state/hooks';

import { useAsyncTask } from './useAsyncTask';

/** Picks a backup file. A good one goes to `onPicked`, and a refused one becomes `error`. */
export function useBackupPicker(onPicked: (backup: BackupFile) => Promise<void> | void) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const { run, isBusy } = useAsyncTask();
  const [refusal, setRefusal] = useState<BackupRefusal>();

  const pick = () =>
    run(async () => {
      setRefusal(undefined);
      const picked = await pickBackup(runtime);
      if (picked?.ok) await onPicked(picked.value);
      else setRefusal(picked?.refusal);
    });

  return { pick, isBusy, error: refusal && explainBackupRefusal(t, refusal) };
}
