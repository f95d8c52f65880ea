import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useBackButton } from '@/components/hooks/useBackButton';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui';
import { leaveApp, unlock } from '@/state/actions/pin';
import { useRuntime, useStoreState } from '@/state/hooks';

import { ForgotPin } from '../components/ForgotPin';
import { PendingReset } from '../components/PendingReset';
import { PinCheck } from '../components/PinCheck';

export function PinLock() {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const [showsForgotPin, setShowsForgotPin] = useState(false);

  // Keep the back button from the screens beneath, and close their keyboard.
  useBackButton(() => (showsForgotPin ? setShowsForgotPin(false) : leaveApp(runtime)));
  useEffect(() => Keyboard.dismiss(), []);

  if (showsForgotPin) return <ForgotPin onBack={() => setShowsForgotPin(false)} />;
  return (
    <Screen
      footer={
        <Button
          variant="plain"
          size="small"
          label={t('pin.forgot')}
          onPress={() => setShowsForgotPin(true)}
        />
      }
    >
      <PendingReset />
      <PinCheck prompt={t('pin.enter')} onPassed={() => unlock(runtime)} />
    </Screen>
  );
}
