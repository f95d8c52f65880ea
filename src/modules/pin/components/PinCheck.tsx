import { useState } from 'react';

import { Button } from '@/components/ui';
import { checkPin, passWithDevice, type PinCheckResult } from '@/state/actions/pin';
import { useRuntime, useStoreState } from '@/state/hooks';

import { PinPad } from './PinPad';
import { useSecondsToWait } from '../hooks/useSecondsToWait';

/** Asks for the current PIN, or for the phone's own lock when the PIN cannot be checked. */
export function PinCheck({ prompt, onPassed }: { prompt: string; onPassed: () => void }) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const [verdict, setVerdict] = useState<PinCheckResult>();
  const seconds = useSecondsToWait();

  async function check(pin: string) {
    const answer = await checkPin(runtime, pin);
    setVerdict(answer);
    if (answer === 'right') onPassed();
  }

  async function askDevice() {
    if (await passWithDevice(runtime)) onPassed();
  }

  const refusal = verdict === 'wrong' || verdict === 'unreadable' ? t(`pin.${verdict}`) : undefined;
  return (
    <PinPad
      prompt={prompt}
      error={refusal}
      waitText={seconds > 0 ? t('pin.wait', { seconds }) : undefined}
      onSubmit={check}
    >
      {verdict === 'unreadable' && <Button label={t('pin.useDevice')} onPress={askDevice} />}
    </PinPad>
  );
}
