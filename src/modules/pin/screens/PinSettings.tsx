import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { BackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Button, EmptyState } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';
import { removePin, setPin } from '@/state/actions/pin';
import { useRuntime, useStoreState } from '@/state/hooks';

import { NewPin } from '../components/NewPin';
import { PinCheck } from '../components/PinCheck';

type Step = 'menu' | 'checkToChange' | 'checkToRemove' | 'choose';

export function PinSettings({ navigation }: ScreenProps<'Pin'>) {
  const runtime = useRuntime();
  const { t, settings, isLocked } = useStoreState('t', 'settings', 'isLocked');
  const [step, setStep] = useState<Step>('menu');

  // Start over after a lock, because Forgot PIN may remove the PIN that a step asks for.
  if (isLocked && step !== 'menu') setStep('menu');

  async function leaveAfter(change: Promise<boolean>) {
    if ((await change) && navigation.isFocused()) navigation.goBack();
  }

  const menu = settings.pinSet ? (
    <>
      <Button label={t('pin.change')} onPress={() => setStep('checkToChange')} />
      <Button
        variant="plainDanger"
        label={t('pin.remove')}
        onPress={() => setStep('checkToRemove')}
      />
    </>
  ) : (
    <Button label={t('pin.set')} onPress={() => setStep('choose')} />
  );

  return (
    <Screen
      key={step}
      header={<BackHeader title={t('pin.title')} />}
      footer={step === 'menu' && menu}
    >
      {step === 'menu' && <EmptyState icon={Lock} text={t('pin.about')} />}
      {step === 'checkToChange' && (
        <PinCheck prompt={t('pin.enterCurrent')} onPassed={() => setStep('choose')} />
      )}
      {step === 'checkToRemove' && (
        <PinCheck prompt={t('pin.enterCurrent')} onPassed={() => leaveAfter(removePin(runtime))} />
      )}
      {step === 'choose' && <NewPin onChosen={(pin) => leaveAfter(setPin(runtime, pin))} />}
    </Screen>
  );
}
