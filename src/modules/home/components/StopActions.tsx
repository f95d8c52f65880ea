import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Square from 'lucide-react-native/icons/square';

import { openSheet, stopWork } from '@/state/actions/work';
import { useApp, useTranslate } from '@/state/hooks';

import { WorkButton } from './WorkButton';

export function StopActions() {
  const app = useApp();
  const t = useTranslate();
  return (
    <>
      <WorkButton
        testID="switch"
        variant="outline"
        glyph={ArrowLeftRight}
        label={t('work.switchTo')}
        onPress={() => openSheet(app, 'switch')}
      />
      <WorkButton
        testID="stop"
        variant="danger"
        size="huge"
        glyph={Square}
        label={t('work.stop')}
        onPress={() => stopWork(app)}
      />
    </>
  );
}
