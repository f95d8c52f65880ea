import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useStoreState } from '@/state/hooks';

const PAUSE_MS = 600;

const TapPauseContext = createContext(false);

/**
 * When work starts or stops, Stop, Undo or Start takes the place under the user's finger. Such
 * buttons are disabled for a moment, so that a double tap does one thing.
 */
export function TapPauseProvider({ children }: { children: ReactNode }) {
  const runningId = useStoreState('running').running?.id;
  const [earlierRunningId, setEarlierRunningId] = useState(runningId);

  useEffect(() => {
    const timer = setTimeout(() => setEarlierRunningId(runningId), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [runningId]);

  return <TapPauseContext value={runningId !== earlierRunningId}>{children}</TapPauseContext>;
}

export function useAreTapsPaused(): boolean {
  return use(TapPauseContext);
}
