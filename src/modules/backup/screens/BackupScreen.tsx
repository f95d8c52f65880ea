import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import { ExportButtons } from '@/components/ExportButtons';
import { BackHeader } from '@/components/Header';
import { useBackupPicker } from '@/components/hooks/useBackupPicker';
import { Screen } from '@/components/Screen';
import { Button, Card, ErrorNotice, Text } from '@/components/ui';
import { describeLastBackup } from '@/lib/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { exportBackup } from '@/state/actions/backup';
import { setRestore } from '@/state/actions/restore';
import { useRuntime, useStoreState } from '@/state/hooks';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const runtime = useRuntime();
  const { t, settings, zone } = useStoreState('t', 'settings', 'zone');
  const picker = useBackupPicker((backup) => {
    setRestore(runtime, { backup });
    navigation.navigate('Restore');
  });

  return (
    <Screen
      header={<BackHeader title={t('backup.title')} />}
      footer={
        <ExportButtons
          saveLabel={t('backup.save')}
          shareLabel={t('backup.share')}
          onExport={(method) => exportBackup(runtime, method)}
        />
      }
    >
      <Card>
        <Text variant="strong">{describeLastBackup(t, settings, zone)}</Text>
        <Text variant="small" color="muted">
          {t('backup.why')}
        </Text>
        <Text variant="small" color="muted">
          {t('backup.contents')}
        </Text>
      </Card>
      <Card>
        <ErrorNotice text={picker.error} />
        <Button
          variant="tinted"
          icon={ArchiveRestore}
          label={t('restore.title')}
          isBusy={picker.isBusy}
          onPress={picker.pick}
        />
        <Text variant="small" color="muted">
          {t('restore.hint')}
        </Text>
      </Card>
    </Screen>
  );
}
