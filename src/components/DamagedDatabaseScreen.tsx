import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator } from 'react-native';

import { exportSalvage, setDatabaseAside } from '@/state/actions/damagedDatabase';
import { useRuntime, useStoreState } from '@/state/hooks';
import { useSalvage } from '@/state/queries';

import { ExportButtons } from './ExportButtons';
import { useAsyncTask } from './hooks/useAsyncTask';
import { useBackButton } from './hooks/useBackButton';
import { Screen } from './Screen';
import { Button, Card, IconBadge, Text, useColors } from './ui';

/** `onClose` is given when the database still opens, so that the user can go on with it. */
export function DamagedDatabaseScreen({ onClose }: { onClose?: () => void }) {
  const runtime = useRuntime();
  const { t, exporting } = useStoreState('t', 'exporting');
  const colors = useColors();
  const { run } = useAsyncTask();
  const { data: salvage, isError } = useSalvage();
  const canBackUp = salvage !== undefined && salvage.entries.length > 0;
  useBackButton(onClose ?? null);

  return (
    <Screen
      footer={onClose && <Button variant="plain" label={t('errors.notNow')} onPress={onClose} />}
    >
      <IconBadge icon={CircleAlert} />
      <Text role="heading" variant="title">
        {t('errors.damagedTitle')}
      </Text>
      {canBackUp && (
        <Card>
          <Text variant="strong">{t('errors.backUpFirst')}</Text>
          <Text variant="small" color="muted">
            {t(salvage.isComplete ? 'errors.allReadable' : 'errors.partlyReadable')}
          </Text>
          <ExportButtons
            saveLabel={t('backup.save')}
            shareLabel={t('backup.share')}
            onExport={(method) => exportSalvage(runtime, salvage, method)}
          />
        </Card>
      )}
      {salvage || isError ? (
        <Card>
          <Text variant="strong">{t('errors.newFile')}</Text>
          <Text variant="small" color="muted">
            {t('errors.newFileText')}
          </Text>
          <Button
            variant={canBackUp ? 'tinted' : 'primary'}
            label={t('errors.setAside')}
            disabled={exporting !== null}
            onPress={() => run(() => setDatabaseAside(runtime))}
          />
        </Card>
      ) : (
        <ActivityIndicator size="large" color={colors.primary} />
      )}
    </Screen>
  );
}
