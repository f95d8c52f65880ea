import { limitWarning } from '@/lib/i18n/limit';
import { useStoreState } from '@/state/hooks';

import { Notice } from './ui';

export function LimitBanner({ minutes, isMonthOver }: { minutes: number; isMonthOver?: boolean }) {
  const { t, settings } = useStoreState('t', 'settings');
  const warning = limitWarning(t, minutes, settings.monthlyLimitH, { isMonthOver });
  return warning && <Notice {...warning} />;
}
