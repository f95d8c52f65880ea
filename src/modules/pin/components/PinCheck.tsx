import { useState } from 'react';

import { Button } from '@/components/ui';
import { checkPin, checkScreenLock, type PinCheckResult } from '@/state/actions/pin';
import { useRuntime, useStoreState } from '@/state/hooks';

import { PinPad } from './PinPad';
import { useSecondsToWait } from '../hooks/useSecondsToWait';

/** Asks for the current PIN, or for the phone's screen lock when the PIN cannot be checked. */
export function PinCheck({ prompt, onPassed }: { prompt: string; onPassed: () => void }) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const [lastResult, setLastResult] = useState<PinCheckResult>();
  const seconds = useSecondsToWait();

  async function check(pin: string) {
    const result = await checkPin(runtime, pin);
    setLastResult(result);
    if (result === 'right') onPassed();
  }

  async function askDevice() {
    if (await checkScreenLock(runtime)) onPassed();
  }

  const refusal =
    lastResult === 'wrong' || lastResult === 'unreadable' ? t(`pin.${lastResult}`) : undefined;
  return (
    <PinPad
      prompt={prompt}
      error={refusal}
      waitText={seconds > 0 ? t('pin.wait', { seconds }) : undefined}
      onSubmit={check}
    >
      {lastResult === 'unreadable' && <Button label={t('pin.useDevice')} onPress={askDevice} />}
    </PinPad>
  );
}
