import { Sheet } from '@/components/Sheet';
import { closeSheet } from '@/state/actions/sheets';
import { useRuntime, useStoreState } from '@/state/hooks';

import type { StartAction } from './OptionButton';
import { OptionsCard } from './OptionsCard';
import { RecognitionSlot } from './RecognitionSlot';
import { useStartOptions } from '../hooks/useStartOptions';

export function StartSheet({ action }: { action: StartAction }) {
  const runtime = useRuntime();
  const { t, settings } = useStoreState('t', 'settings');
  const allOptions = useStartOptions();
  return (
    <Sheet
      title={t(action === 'start' ? 'work.startWork' : 'work.switchTo')}
      onClose={() => closeSheet(runtime)}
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
