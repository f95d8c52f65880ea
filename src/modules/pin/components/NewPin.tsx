import { useState } from 'react';

import { useStoreState } from '@/state/hooks';

import { PinPad } from './PinPad';

/** Asks for a new PIN twice. */
export function NewPin({ onChosen }: { onChosen: (pin: string) => Promise<void> }) {
  const { t } = useStoreState('t');
  const [first, setFirst] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function compare(second: string) {
    setHasMismatch(second !== first);
    if (second === first) await onChosen(second);
    else setFirst(null);
  }

  return first === null ? (
    <PinPad
      prompt={t('pin.choose')}
      error={hasMismatch ? t('pin.mismatch') : undefined}
      onSubmit={setFirst}
    />
  ) : (
    <PinPad prompt={t('pin.repeat')} onSubmit={compare} />
  );
}
