import { Sheet } from '@/components/Sheet';
import { closeSheet } from '@/state/actions/work';
import { useApp, useAppState } from '@/state/hooks';

import type { StartAction } from './OptionButton';
import { OptionsCard } from './OptionsCard';
import { RecognitionSlot } from './RecognitionSlot';
import { useStartOptions } from '../hooks/useStartOptions';

export function StartSheet({ action }: { action: StartAction }) {
  const app = useApp();
  const { t, settings } = useAppState('t', 'settings');
  const allOptions = useStartOptions();
  return (
    <Sheet
      title={t(action === 'start' ? 'work.startWork' : 'work.switchTo')}
      onClose={() => closeSheet(app)}
    >
      {action === 'start' && settings.locationEnabled && (
        <RecognitionSlot allOptions={allOptions} />
      )}
      {allOptions.map((options) => (
        <OptionsCard key={options.workplace.id} action={action} options={options} />
      ))}
    </Sheet>
  );
}
