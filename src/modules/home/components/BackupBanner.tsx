import { useNavigation } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';

import { Button, Notice } from '@/components/ui';
import { dismissBackupBanner } from '@/state/actions/backup';
import { useRuntime, useStoreState } from '@/state/hooks';

export function BackupBanner() {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const navigation = useNavigation();

  return (
    <Notice icon={DatabaseBackup} text={t('backup.due')}>
      <Button
        variant="plain"
        size="small"
        label={t('backup.dismiss')}
        onPress={() => dismissBackupBanner(runtime)}
      />
      <Button
        variant="plain"
        size="small"
        label={t('backup.backUp')}
        onPress={() => navigation.navigate('Backup')}
      />
    </Notice>
  );
}
