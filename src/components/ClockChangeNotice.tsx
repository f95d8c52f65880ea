import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';

import type { Span } from '@/domain/time/instant';
import { clockChangeIn, type Zone } from '@/domain/time/zone';
import { explainClockChange } from '@/lib/i18n/durations';
import { useStoreState } from '@/state/hooks';

import { Notice } from './ui';

export function ClockChangeNotice({ span, zone }: { span: Span; zone: Zone }) {
  const { t } = useStoreState('t');
  const change = clockChangeIn(span, zone);
  return change && <Notice icon={RotateCcwClock} text={explainClockChange(t, change)} />;
}
