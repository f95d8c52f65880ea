import { limitWarning } from '@/lib/i18n/limit';
import { useStoreState } from '@/state/hooks';

import { Notice } from './ui';

export function LimitBanner({ minutes }: { minutes: number }) {
  const { t, settings } = useStoreState('t', 'settings');
  const warning = limitWarning(t, minutes, settings.monthlyLimitH);
  return warning && <Notice {...warning} />;
}
