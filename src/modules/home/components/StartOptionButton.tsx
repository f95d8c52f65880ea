import type { LucideIcon } from 'lucide-react-native';

import type { Workplace } from '@/domain/records';
import type { Instant } from '@/domain/time/instant';
import { describeStart } from '@/lib/i18n/work';
import { startWork, switchWork } from '@/state/actions/work';
import { useRuntime, useStoreState, useZonedNow } from '@/state/hooks';

import { WorkButton } from './WorkButton';

const ACTIONS = { start: startWork, switch: switchWork };

export type StartOrSwitch = keyof typeof ACTIONS;

interface Props {
  action: StartOrSwitch;
  workplace: Workplace;
  /** Left out for "now". */
  from?: Instant;
  icon?: LucideIcon;
  testID?: string;
}

export function StartOptionButton({ action, workplace, from, ...button }: Props) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const option = describeStart(t, from, useZonedNow());
  return (
    <WorkButton
      {...button}
      variant="tinted"
      size="small"
      label={option}
      aria-label={t(`work.${action}Option`, { workplace: workplace.name, option })}
      onPress={() => ACTIONS[action](runtime, workplace.id, from)}
    />
  );
}
