import type { LucideIcon } from 'lucide-react-native';

import type { Workplace } from '@/domain/records';
import type { Instant } from '@/domain/time/instant';
import { dayAt, type ZonedNow } from '@/domain/time/zone';
import { formatTime } from '@/lib/i18n/dates';
import type { Translate } from '@/lib/i18n/translate';
import { startWork, switchWork } from '@/state/actions/work';
import { useRuntime, useStoreState, useZonedNow } from '@/state/hooks';

import { WorkButton } from './WorkButton';

const ACTIONS = { start: startWork, switch: switchWork };

export type StartAction = keyof typeof ACTIONS;

interface Props {
  action: StartAction;
  workplace: Workplace;
  /** Left out for "now". */
  from?: Instant;
  icon?: LucideIcon;
  testID?: string;
}

export function OptionButton({ action, workplace, from, ...button }: Props) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const option = describeOption(t, from, useZonedNow());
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

function describeOption(t: Translate, from: Instant | undefined, { now, zone }: ZonedNow): string {
  if (from === undefined) return t('work.now');
  const isToday = dayAt(from, zone) === dayAt(now, zone);
  return t(isToday ? 'work.from' : 'work.fromYesterday', { time: formatTime(t, from, zone) });
}
