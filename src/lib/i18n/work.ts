import type { Entry } from '@/domain/records';
import type { Instant, Span } from '@/domain/time/instant';
import { dayAt, daysAgo, type ZonedNow } from '@/domain/time/zone';

import { formatDayAndTime, formatTime, formatWeekday } from './dates';
import type { Translate } from './translate';

// Times as Home says them, with the day only where it is not today.

/** "07:30", or "Sat 08:00" */
export function formatRecentTime(t: Translate, instant: Instant, zonedNow: ZonedNow): string {
  return daysAgo(instant, zonedNow) === 0
    ? formatTime(t, instant, zonedNow.zone)
    : formatDayAndTime(t, instant, zonedNow);
}

/** "Yesterday 07:30–15:05", or "Fri 07:30 – Mon 07:25" */
export function formatRecentSpan(t: Translate, { start, end }: Span, zonedNow: ZonedNow): string {
  const { zone } = zonedNow;
  const days = daysAgo(start, zonedNow);
  if (days !== daysAgo(end, zonedNow)) {
    return `${formatDayAndTime(t, start, zonedNow)} – ${formatDayAndTime(t, end, zonedNow)}`;
  }
  const times = `${formatTime(t, start, zone)}–${formatTime(t, end, zone)}`;
  if (days === 0) return `${t('time.today')} ${times}`;
  if (days === 1) return `${t('time.yesterday')} ${times}`;
  return `${formatWeekday(t, dayAt(start, zone), zonedNow)} ${times}`;
}

/** "now", "from 07:30", "from 20:00 yesterday" or "from 15:05 on Fri" */
export function describeStart(t: Translate, from: Instant | undefined, zonedNow: ZonedNow): string {
  if (from === undefined) return t('work.now');
  const time = formatTime(t, from, zonedNow.zone);
  const days = daysAgo(from, zonedNow);
  if (days === 0) return t('work.from', { time });
  if (days === 1) return t('work.fromYesterday', { time });
  return t('work.fromDay', { time, day: formatWeekday(t, dayAt(from, zonedNow.zone), zonedNow) });
}

/** "Ended at 15:05?", or "Ended at 15:05 on Fri?" */
export function askEndedAt(t: Translate, end: Instant, zonedNow: ZonedNow): string {
  const time = formatTime(t, end, zonedNow.zone);
  if (daysAgo(end, zonedNow) === 0) return t('work.endedAt', { time });
  return t('work.endedOn', { time, day: formatWeekday(t, dayAt(end, zonedNow.zone), zonedNow) });
}

export function explainClockSetBack(t: Translate, running: Entry, zonedNow: ZonedNow): string {
  return t('work.clockSetBack', { time: formatDayAndTime(t, running.start, zonedNow) });
}
