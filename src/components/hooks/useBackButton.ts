import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/state/hooks';

import { useIsCovered } from '../ui';

/** Takes Android's back button while the component is on top. Null leaves it to the system. */
export function useBackButton(onBack: (() => void) | null): void {
  const { backButton } = useRuntime().services;
  const isActive = !useIsCovered() && onBack !== null;
  const goBack = useEffectEvent(() => onBack?.());

  useEffect(
    () => (isActive ? backButton.intercept(() => goBack()) : undefined),
    [backButton, isActive],
  );
}
