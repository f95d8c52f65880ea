import type { ClockChange } from '@/domain/time/zone';

import type { Translate } from './translate';

function split(total: number) {
  return { hours: Math.floor(total / 60), minutes: total % 60 };
}

/** "0 h", "36 h", "7 h 35 min" or "20 min", in both languages. It never wraps at 24 h. */
export function formatDuration(total: number): string {
  const { hours, minutes } = split(total);
  if (minutes === 0) return `${hours} h`;
  return hours === 0 ? `${minutes} min` : `${hours} h ${minutes} min`;
}

/** The same inside a sentence, where a line must not break within it. */
export function formatUnbrokenDuration(total: number): string {
  return formatDuration(total).replaceAll(' ', '\u00A0');
}

/** "7 h 35", for a calendar cell. */
export function formatShortDuration(total: number): string {
  const { hours, minutes } = split(total);
  if (hours === 0 || minutes === 0) return formatDuration(total);
  return `${hours} h ${String(minutes).padStart(2, '0')}`;
}

/** "7 hours 35 minutes", for a screen reader. */
export function speakDuration(t: Translate, total: number): string {
  const { hours, minutes } = split(total);
  const spokenHours = t('time.hours', { count: hours });
  const spokenMinutes = t('time.minutes', { count: minutes });
  if (minutes === 0) return spokenHours;
  return hours === 0 ? spokenMinutes : `${spokenHours} ${spokenMinutes}`;
}

/** "Clocks went back at 03:00. The extra hour is counted." */
export function explainClockChange(
  t: Translate,
  { direction, minutes, time }: ClockChange,
): string {
  if (minutes === 60) return t(`time.${direction}Hour`, { time });
  return t(`time.${direction}Other`, { time, duration: formatDuration(minutes) });
}

/** "clock change +1 h", for a row in a list or a report. */
export function labelClockChange(t: Translate, { direction, minutes }: ClockChange): string {
  return t(`time.${direction}Label`, { duration: formatDuration(minutes) });
}
