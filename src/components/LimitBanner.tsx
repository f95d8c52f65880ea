import { standingAgainstLimit } from '@/domain/monthlyLimit';
import { formatDuration } from '@/lib/i18n/durations';
import { useAppState } from '@/state/context';

import { Notice } from './ui';

export function LimitBanner({ minutes }: { minutes: number }) {
  const { t, settings } = useAppState('t', 'settings');
  const { level, minutesApart } = standingAgainstLimit(minutes, settings.monthlyLimitH);
  if (level === 'below') return null;

  const figures = {
    limit: formatDuration(settings.monthlyLimitH * 60),
    duration: formatDuration(minutesApart),
  };
  return (
    <Notice variant={level === 'near' ? 'warning' : 'danger'} text={t(`home.${level}`, figures)} />
  );
}
