import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { BackHeader } from '@/components/Header';
import { useAsyncTask } from '@/components/hooks/useAsyncTask';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { Button, Choice, Column, Notice, Text, useColors } from '@/components/ui';
import type { RestoreMode } from '@/domain/backup/backup';
import type { BackupFile } from '@/domain/backup/read';
import { dayAt } from '@/domain/time/zone';
import { formatDay } from '@/lib/i18n/dates';
import { restoreBackup, setRestore } from '@/state/actions/restore';
import { useRuntime, useStoreState } from '@/state/hooks';
import { useRestorePreview } from '@/state/queries';

import { ChangedRecords, Corrections, KeptRecords, NewRecords } from './Summary';

const MODES: RestoreMode[] = ['merge', 'replace'];

export function RestorePreview({ backup }: { backup: BackupFile }) {
  const runtime = useRuntime();
  const { t, zone } = useStoreState('t', 'zone');
  const colors = useColors();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const { run, isBusy } = useAsyncTask();

  // The query is off during the restore, whose write would make it plan the whole file again.
  const { data: summary, ...query } = useRestorePreview(backup, mode, !isBusy);
  const isMerge = mode === 'merge';

  const restore = () =>
    run(async () => {
      const restored = await restoreBackup(runtime, backup, mode);
      if (restored.ok) setRestore(runtime, { outcome: restored.value });
    });

  const confirmButton = (
    <Button
      variant={isMerge ? 'primary' : 'danger'}
      label={t(isMerge ? 'restore.confirmMerge' : 'restore.confirmReplace')}
      isBusy={isBusy}
      onPress={restore}
    />
  );

  return (
    <Screen header={<BackHeader title={t('restore.title')} />} footer={summary && confirmButton}>
      <Text role="heading" variant="heading">
        {t('restore.madeOn', { date: formatDay(t, dayAt(backup.exportedAt, zone), 'date') })}
      </Text>
      <Column>
        <Choice
          fill
          label={t('restore.mode')}
          options={MODES.map((value) => ({ value, label: t(`restore.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        <Text variant="small" color="muted">
          {t(`restore.${mode}Hint`)}
        </Text>
      </Column>
      <QueryError query={query} />
      {!summary && !query.isError && <ActivityIndicator size="large" color={colors.primary} />}
      {summary && !isMerge && summary.entriesOnlyOnPhone > 0 && (
        <Notice
          variant="danger"
          text={t('restore.onlyOnPhone', { count: summary.entriesOnlyOnPhone })}
        />
      )}
      {summary && (
        <>
          <NewRecords summary={summary} />
          <ChangedRecords summary={summary} />
          <Corrections summary={summary} />
          <KeptRecords summary={summary} />
        </>
      )}
    </Screen>
  );
}
