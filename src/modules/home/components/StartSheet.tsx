import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Sheet } from '@/components/Sheet';
import { Button } from '@/components/ui';
import { likeliestWorkplaces } from '@/domain/habits/usualStarts';
import { closeSheet } from '@/state/actions/sheets';
import { useHistory, useRuntime, useStoreState } from '@/state/hooks';

import { RecognitionSlot } from './RecognitionSlot';
import type { StartOrSwitch } from './StartOptionButton';
import { StartOptionsCard } from './StartOptionsCard';

export function StartSheet({ action }: { action: StartOrSwitch }) {
  const runtime = useRuntime();
  const { t, settings } = useStoreState('t', 'settings');
  const navigation = useNavigation();
  const history = useHistory();
  // The order is fixed while the sheet is open, so that no row moves under a finger.
  const [workplaces] = useState(() => likeliestWorkplaces(history));

  function addWorkplace() {
    closeSheet(runtime);
    navigation.navigate('Workplace', { workplaceId: null });
  }

  return (
    <Sheet
      title={t(action === 'start' ? 'work.startWork' : 'work.switchTo')}
      onClose={() => closeSheet(runtime)}
    >
      {action === 'start' && settings.locationEnabled && <RecognitionSlot />}
      {workplaces.map((workplace) => (
        <StartOptionsCard key={workplace.id} action={action} workplace={workplace} />
      ))}
      <Button
        variant="plain"
        size="small"
        icon={Plus}
        label={t('common.addWorkplace')}
        onPress={addWorkplace}
      />
    </Sheet>
  );
}
