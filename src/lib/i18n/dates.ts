import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Entry } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import { asFromTo, type TemplateHours } from '@/domain/templates';
import { daysApart, daysFromTo, firstDayOf, type Day, type Month } from '@/domain/time/calendar';
import type { Instant } from '@/domain/time/instant';
import { dayAt, possibleInstants, wallClockAt, type Zone, type ZonedNow } from '@/domain/time/zone';

import { LANGUAGES } from './languages';
import type { Translate } from './translate';

const DAY_STYLES = {
  /** Sat */
  weekday: 'EEE',
  /** Sat 24 Oct */
  short: 'EEE d MMM',
  /** Sat 24 Oct 2026 */
  shortWithYear: 'EEE d MMM yyyy',
  /** Saturday 24 October */
  long: 'EEEE d MMMM',
  /** Saturday 24 October 2026 */
  longWithYear: 'EEEE d MMMM yyyy',
  /** 24 October 2026 */
  date: 'd MMMM yyyy',
};

const MONDAY_TO_SUNDAY = daysFromTo('2024-01-01', '2024-01-07');

function formatAs(t: Translate, day: Day, pattern: string): string {
  // date-fns writes and reads the same local noon, so the engine's own zone cancels out.
  return format(parseISO(`${day}T12:00`), pattern, { locale: LANGUAGES[t.language].dateLocale });
}

/** Polish writes days and months in lower case, except at the start of a heading. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatDay(t: Translate, day: Day, style: keyof typeof DAY_STYLES): string {
  return formatAs(t, day, DAY_STYLES[style]);
}

/** "Sat 24 Oct" or "Saturday 24 October", with the year when it is not this one. */
export function formatNearDay(
  t: Translate,
  day: Day,
  { now, zone }: ZonedNow,
  style: 'short' | 'long' = 'short',
): string {
  const isThisYear = day.slice(0, 4) === dayAt(now, zone).slice(0, 4);
  return formatDay(t, day, isThisYear ? style : `${style}WithYear`);
}

/** "October 2026" */
export function formatMonth(t: Translate, month: Month): string {
  return capitalize(formatAs(t, firstDayOf(month), 'LLLL yyyy'));
}

/** "October" */
export function formatMonthName(t: Translate, month: Month): string {
  return capitalize(formatAs(t, firstDayOf(month), 'LLLL'));
}

export function weekdayNames(t: Translate): string[] {
  return MONDAY_TO_SUNDAY.map((day) => formatDay(t, day, 'weekday'));
}

/** "07:30", or "02:30 summer time" for a reading that happens twice. */
export function formatTime(t: Translate, instant: Instant, zone: Zone): string {
  const clock = wallClockAt(instant, zone);
  const [first, second] = possibleInstants(clock, zone);
  if (second === undefined) return clock.time;
  return t(instant === first ? 'time.summer' : 'time.winter', { time: clock.time });
}

/** "Sat", with the date once the weekday alone could mean two days. */
export function formatWeekday(t: Translate, day: Day, zonedNow: ZonedNow): string {
  const isThisWeek = Math.abs(daysApart(day, dayAt(zonedNow.now, zonedNow.zone))) < 7;
  return isThisWeek ? formatDay(t, day, 'weekday') : formatNearDay(t, day, zonedNow);
}

/** "Sat 08:00" */
export function formatDayAndTime(t: Translate, instant: Instant, zonedNow: ZonedNow): string {
  const { zone } = zonedNow;
  return `${formatWeekday(t, dayAt(instant, zone), zonedNow)} ${formatTime(t, instant, zone)}`;
}

/** "Wed 21 Oct 07:30–15:05", or "Sat 24 Oct 08:00 – Sun 25 Oct 08:00" past midnight. */
export function formatEntryTimes(
  t: Translate,
  { start, end }: Pick<Entry, 'start' | 'end'>,
  zonedNow: ZonedNow,
): string {
  const { zone } = zonedNow;
  const dated = (instant: Instant) =>
    `${formatNearDay(t, dayAt(instant, zone), zonedNow)} ${formatTime(t, instant, zone)}`;

  if (end === null) return `${dated(start)} – ${t('time.running')}`;
  if (dayAt(start, zone) === dayAt(end, zone)) return `${dated(start)}–${formatTime(t, end, zone)}`;
  return `${dated(start)} – ${dated(end)}`;
}

/** "New York" for `America/New_York`. Only Warsaw has a translation. */
export function nameZone(t: Translate, zone: Zone): string {
  if (zone === 'Europe/Warsaw') return t('time.warsaw');
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "07:30–15:05" */
export function formatHours(hours: TemplateHours): string {
  const { from, to } = asFromTo(hours);
  return `${from}–${to}`;
}

export function describeLastBackup(t: Translate, { lastBackupAt }: Settings, zone: Zone): string {
  if (lastBackupAt === null) return t('backup.never');
  return t('backup.last', { date: formatDay(t, dayAt(lastBackupAt, zone), 'date') });
}
