import { startOptions, type StartOptions } from '@/domain/work/startOptions';
import { useStoreState, useZonedNow } from '@/state/hooks';

export function useStartOptions(): StartOptions[] {
  return startOptions(
    useStoreState('workplaces', 'templates', 'histories', 'latest'),
    useZonedNow(),
  );
}
