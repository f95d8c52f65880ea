import { useNavigation } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';

import { Button, Notice } from '@/components/ui';
import { isBackupDue } from '@/domain/backup/reminder';
import { dismissBackupBanner } from '@/state/actions/backup';
import { useApp, useAppState, useMoment, useTranslate } from '@/state/hooks';

export function BackupBanner() {
  const app = useApp();
  const t = useTranslate();
  const navigation = useNavigation();
  const isDue = isBackupDue(useAppState('settings', 'firstStart'), useMoment());
  if (!isDue) return null;

  return (
    <Notice glyph={DatabaseBackup} text={t('backup.due')}>
      <Button
        variant="plain"
        size="small"
        label={t('backup.dismiss')}
        onPress={() => dismissBackupBanner(app)}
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
