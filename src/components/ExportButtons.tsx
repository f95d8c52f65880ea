import FolderDown from 'lucide-react-native/icons/folder-down';
import Share2 from 'lucide-react-native/icons/share-2';
import { Platform } from 'react-native';

import type { ExportMethod } from '@/state/actions/exporting';
import { useStoreState } from '@/state/hooks';

import { Button, Text } from './ui';

interface Props {
  saveLabel?: string;
  shareLabel?: string;
  onExport: (method: ExportMethod) => void;
}

/** Android's share sheet has no dependable "save to files", so Save stands beside Share. */
export function ExportButtons({ saveLabel, shareLabel, onExport }: Props) {
  const { t, exporting } = useStoreState('t', 'exporting');
  return (
    <>
      {Platform.OS === 'android' && (
        <Text variant="caption" color="muted">
          {t('common.whereToSave')}
        </Text>
      )}
      <Button
        variant="outline"
        icon={FolderDown}
        label={saveLabel ?? t('common.saveToFolder')}
        disabled={exporting !== null}
        isBusy={exporting === 'save'}
        onPress={() => onExport('save')}
      />
      <Button
        icon={Share2}
        label={shareLabel ?? t('common.share')}
        disabled={exporting !== null}
        isBusy={exporting === 'share'}
        onPress={() => onExport('share')}
      />
    </>
  );
}
