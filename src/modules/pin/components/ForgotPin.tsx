import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';

import { useAsyncTask } from '@/components/hooks/useAsyncTask';
import { Screen } from '@/components/Screen';
import { Button, EmptyState, ErrorNotice, Notice } from '@/components/ui';
import { hasScreenLock, removePinWithDevice, requestPinReset } from '@/state/actions/pin';
import { useRuntime, useStoreState } from '@/state/hooks';
import type { AppRuntime } from '@/state/store/runtime';

import { PendingReset } from './PendingReset';

export function ForgotPin({ onBack }: { onBack: () => void }) {
  const runtime = useRuntime();
  const { t, settings } = useStoreState('t', 'settings');
  const [hasDeviceLock, setHasDeviceLock] = useState<boolean>();
  const [hasFailed, setHasFailed] = useState(false);
  const { run } = useAsyncTask();

  useEffect(() => {
    void hasScreenLock(runtime).then(setHasDeviceLock);
  }, [runtime]);

  const tryTo = (action: (runtime: AppRuntime) => Promise<boolean>) =>
    run(async () => setHasFailed(!(await action(runtime))));

  const footer = (
    <>
      {hasDeviceLock && (
        <Button label={t('pin.useDevice')} onPress={() => tryTo(removePinWithDevice)} />
      )}
      {settings.pinResetRequestedAt === null && (
        <Button
          variant="outline"
          label={t('pin.requestReset')}
          onPress={() => tryTo(requestPinReset)}
        />
      )}
      <Button variant="plain" label={t('common.back')} onPress={onBack} />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState icon={Lock} title={t('pin.forgot')} text={t('pin.forgotText')} />
      {hasDeviceLock === false && <Notice text={t('pin.noDeviceLock')} />}
      <PendingReset />
      <ErrorNotice text={hasFailed ? t('pin.stillSet') : undefined} />
    </Screen>
  );
}
