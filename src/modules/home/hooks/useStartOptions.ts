import { startOptions, type StartOptions } from '@/domain/work/startOptions';
import { useAppState, useMoment } from '@/state/hooks';

export function useStartOptions(): StartOptions[] {
  return startOptions(useAppState('workplaces', 'templates', 'histories', 'latest'), useMoment());
}
