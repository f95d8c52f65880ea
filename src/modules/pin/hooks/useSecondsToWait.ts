import { useCallback, useSyncExternalStore } from 'react';

import { SECOND } from '@/domain/time/instant';
import { secondsToWait } from '@/state/actions/pin';
import { useRuntime, useStoreState } from '@/state/hooks';

/** Counts down each second, but only while there is a wait and the app is in front. */
export function useSecondsToWait(): number {
  const runtime = useRuntime();
  const { settings, isInFront } = useStoreState('settings', 'isInFront');

  const subscribe = useCallback(
    (onSecond: () => void) => {
      if (!isInFront || settings.pinLastWrongAt === null) return () => {};
      const timer = setInterval(() => {
        onSecond();
        if (secondsToWait(runtime) === 0) clearInterval(timer);
      }, SECOND);
      return () => clearInterval(timer);
    },
    [isInFront, runtime, settings.pinLastWrongAt],
  );
  return useSyncExternalStore(subscribe, () => secondsToWait(runtime));
}
