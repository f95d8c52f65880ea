import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useRuntime, useStoreState } from '@/state/hooks';
import { launch, type LaunchFailure } from '@/state/store/launch';

import { DamagedDatabaseScreen } from './DamagedDatabaseScreen';
import { useAsyncTask } from './hooks/useAsyncTask';
import { Screen } from './Screen';
import { Button, EmptyState } from './ui';

export function DatabaseErrorScreen({ cause }: { cause: LaunchFailure }) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const { run, isBusy } = useAsyncTask();
  if (cause === 'damaged') return <DamagedDatabaseScreen />;

  const retry = (
    <Button
      label={t('common.tryAgain')}
      isBusy={isBusy}
      onPress={() => run(() => launch(runtime))}
    />
  );
  return (
    <Screen footer={cause === 'unreadable' && retry}>
      <EmptyState
        icon={CircleAlert}
        title={t(`errors.${cause}Title`)}
        text={t(`errors.${cause}Text`)}
      />
    </Screen>
  );
}
