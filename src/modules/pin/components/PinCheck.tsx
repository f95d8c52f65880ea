import { useCallback, useState, useSyncExternalStore } from 'react';

import { Button } from '@/components/ui';
import { secondsUntilNextTry } from '@/domain/pin';
import { SECOND } from '@/domain/time/instant';
import { checkPin, passWithDevice, type PinCheckResult } from '@/state/actions/pin';
import { useRuntime, useStoreState } from '@/state/hooks';

import { PinPad } from './PinPad';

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

/** Counts down each second, but only while there is a wait and the app is in front. */
function useSecondsToWait(): number {
  const { clock } = useRuntime().services;
  const { settings, isInFront } = useStoreState('settings', 'isInFront');

  const subscribe = useCallback(
    (onSecond: () => void) => {
      const timer = setInterval(() => {
        onSecond();
        if (!isInFront || secondsUntilNextTry(settings, clock.now()) === 0) clearInterval(timer);
      }, SECOND);
      return () => clearInterval(timer);
    },
    [clock, isInFront, settings],
  );
  return useSyncExternalStore(subscribe, () => secondsUntilNextTry(settings, clock.now()));
}
