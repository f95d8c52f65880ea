import FolderDown from 'lucide-react-native/icons/folder-down';
import Share2 from 'lucide-react-native/icons/share-2';

import { useAppState } from '@/state/hooks';
import type { Delivery } from '@/state/store/state';

import { Button } from './ui';

/** Android's share sheet has no dependable "save to files", so Save stands beside Share. */
export function ExportButtons({ onExport }: { onExport: (delivery: Delivery) => void }) {
  const { t, exporting } = useAppState('t', 'exporting');
  return (
    <>
      <Button
        variant="outline"
        glyph={FolderDown}
        label={t('common.saveToFolder')}
        isBusy={exporting === 'save'}
        onPress={() => onExport('save')}
      />
      <Button
        glyph={Share2}
        label={t('common.share')}
        isBusy={exporting === 'share'}
        onPress={() => onExport('share')}
      />
    </>
  );
}
