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
  const [hasForgotten, setHasForgotten] = useState(false);

  // The screens beneath must get neither the back button nor the keyboard.
  useBackButton(() => (hasForgotten ? setHasForgotten(false) : leaveApp(runtime)));
  useEffect(() => Keyboard.dismiss(), []);

  if (hasForgotten) return <ForgotPin onBack={() => setHasForgotten(false)} />;
  return (
    <Screen
      footer={
        <Button
          variant="plain"
          size="small"
          label={t('pin.forgot')}
          onPress={() => setHasForgotten(true)}
        />
      }
    >
      <PendingReset />
      <PinCheck prompt={t('pin.enter')} onPassed={() => unlock(runtime)} />
    </Screen>
  );
}
