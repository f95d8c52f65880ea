import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useRuntime, useStoreState } from '@/state/hooks';
import { launch } from '@/state/store/launch';

import { useAsyncTask } from './hooks/useAsyncTask';
import { Screen } from './Screen';
import { Button, EmptyState } from './ui';

export function DatabaseErrorScreen({ cause }: { cause: 'unreadable' | 'fromNewerVersion' }) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const { run, isBusy } = useAsyncTask();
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
