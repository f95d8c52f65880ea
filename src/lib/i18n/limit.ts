import { limitStatus } from '@/domain/monthlyLimit';

import { formatUnbrokenDuration } from './durations';
import type { Translate } from './translate';

/** The warning for a month's minutes, or null below 90% of the limit. */
export function limitWarning(
  t: Translate,
  minutes: number,
  limitHours: number,
  { isMonthOver = false } = {},
) {
  const { level, percent, minutesFromLimit } = limitStatus(minutes, limitHours);
  if (level === 'below') return null;

  const wording = level === 'near' && isMonthOver ? 'endedNear' : level;
  const figures = {
    percent,
    limit: formatUnbrokenDuration(limitHours * 60),
    duration: formatUnbrokenDuration(minutesFromLimit),
  };
  return {
    variant: level === 'near' ? 'warning' : 'danger',
    text: t(`home.${wording}`, figures),
  } as const;
}
