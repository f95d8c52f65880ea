import FolderDown from 'lucide-react-native/icons/folder-down';
import Share2 from 'lucide-react-native/icons/share-2';

import type { ExportMethod } from '@/state/actions/exporting';
import { useStoreState } from '@/state/hooks';

import { Button } from './ui';

/** Android's share sheet has no dependable "save to files", so Save stands beside Share. */
export function ExportButtons({ onExport }: { onExport: (method: ExportMethod) => void }) {
  const { t, exporting } = useStoreState('t', 'exporting');
  return (
    <>
      <Button
        variant="outline"
        icon={FolderDown}
        label={t('common.saveToFolder')}
        isBusy={exporting === 'save'}
        onPress={() => onExport('save')}
      />
      <Button
        icon={Share2}
        label={t('common.share')}
        isBusy={exporting === 'share'}
        onPress={() => onExport('share')}
      />
    </>
  );
}
