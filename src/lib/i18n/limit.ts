import { limitStatus } from '@/domain/monthlyLimit';

import { formatUnbrokenDuration } from './durations';
import type { Translate } from './translate';

/** The warning for a month's minutes, or null below 90% of the limit. */
export function limitWarning(t: Translate, minutes: number, limitHours: number) {
  const { level, minutesApart } = limitStatus(minutes, limitHours);
  if (level === 'below') return null;

  const figures = {
    limit: formatUnbrokenDuration(limitHours * 60),
    duration: formatUnbrokenDuration(minutesApart),
  };
  return {
    variant: level === 'near' ? 'warning' : 'danger',
    text: t(`home.${level}`, figures),
  } as const;
}
