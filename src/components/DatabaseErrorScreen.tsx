import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useApp, useTranslate } from '@/state/hooks';
import { launch } from '@/state/store/launch';

import { useTask } from './hooks/useAsyncTask';
import { Screen } from './Screen';
import { Button, EmptyState } from './ui';

export function DatabaseTrouble({ cause }: { cause: 'unreadable' | 'fromNewerVersion' }) {
  const app = useApp();
  const t = useTranslate();
  const { run, isBusy } = useTask();
  const retry = (
    <Button label={t('common.tryAgain')} isBusy={isBusy} onPress={() => run(() => launch(app))} />
  );
  return (
    <Screen footer={cause === 'unreadable' && retry}>
      <EmptyState
        glyph={CircleAlert}
        title={t(`trouble.${cause}Title`)}
        text={t(`trouble.${cause}Text`)}
      />
    </Screen>
  );
}
