import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Square from 'lucide-react-native/icons/square';

import { openSheet } from '@/state/actions/sheets';
import { stopWork } from '@/state/actions/work';
import { useRuntime, useStoreState } from '@/state/hooks';

import { WorkButton } from './WorkButton';

export function StopActions() {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  return (
    <>
      <WorkButton
        variant="outline"
        size="small"
        icon={ArrowLeftRight}
        label={t('work.switchTo')}
        onPress={() => openSheet(runtime, { kind: 'switch' })}
      />
      <WorkButton
        testID="stop"
        variant="danger"
        size="huge"
        icon={Square}
        label={t('work.stop')}
        onPress={() => stopWork(runtime)}
      />
    </>
  );
}
