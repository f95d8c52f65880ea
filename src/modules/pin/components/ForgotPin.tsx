import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';

import { useAsyncTask } from '@/components/hooks/useAsyncTask';
import { Screen } from '@/components/Screen';
import { Button, EmptyState, ErrorNotice, Notice } from '@/components/ui';
import { authenticate, hasScreenLock, removePin, requestPinReset } from '@/state/actions/pin';
import { useRuntime, useStoreState } from '@/state/hooks';

import { PendingReset } from './PendingReset';

export function ForgotPin({ onBack }: { onBack: () => void }) {
  const runtime = useRuntime();
  const { t, settings } = useStoreState('t', 'settings');
  const [screenLock, setScreenLock] = useState<'set' | 'none' | 'broken'>();
  const [hasFailed, setHasFailed] = useState(false);
  const { run } = useAsyncTask();

  useEffect(() => {
    void hasScreenLock(runtime).then((isSet) => setScreenLock(isSet ? 'set' : 'none'));
  }, [runtime]);

  async function removeWithScreenLock() {
    const result = await authenticate(runtime);
    setScreenLock(result === 'error' ? 'broken' : 'set');
    setHasFailed(result === 'passed' ? !(await removePin(runtime)) : result === 'refused');
  }

  async function requestReset() {
    setHasFailed(!(await requestPinReset(runtime)));
  }

  // Anyone who can change the phone's date can skip the 24 hours, so the reset is a last resort.
  const needsReset = screenLock === 'none' || screenLock === 'broken';
  const footer = (
    <>
      {(screenLock === 'set' || screenLock === 'broken') && (
        <Button label={t('pin.useDevice')} onPress={() => run(removeWithScreenLock)} />
      )}
      {needsReset && settings.pinResetRequestedAt === null && (
        <Button variant="outline" label={t('pin.requestReset')} onPress={() => run(requestReset)} />
      )}
      <Button variant="plain" label={t('common.back')} onPress={onBack} />
    </>
  );

  return (
    <Screen footer={footer}>
      <ErrorNotice text={hasFailed ? t('pin.stillSet') : undefined} />
      <PendingReset />
      {screenLock === 'none' && <Notice text={t('pin.noScreenLock')} />}
      {screenLock === 'broken' && <ErrorNotice text={t('pin.brokenScreenLock')} />}
      <EmptyState icon={Lock} title={t('pin.forgot')} text={t('pin.forgotText')} />
    </Screen>
  );
}
