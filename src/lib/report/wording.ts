import type { Report, ReportRow, ReportTotal } from '@/domain/report';
import type { Instant } from '@/domain/time/instant';
import { possibleInstants, timeAt, wallClockAt, type Zone } from '@/domain/time/zone';

import { formatTime } from '../i18n/dates';
import { labelClockChange } from '../i18n/durations';
import { nameWorkplace, nameWorkplaceOrAll } from '../i18n/names';
import type { Translate } from '../i18n/translate';

// The wording that the PDF and the CSV share.

export type NamedTotal = Omit<ReportTotal, 'workplace'> & { name: string };

/** Each format writes the month and the time of export in its own way. */
export function headerDetails(
  t: Translate,
  report: Report,
  dates: { month: string; madeOn: string },
): [string, string][] {
  return [
    [t('profile.fullName'), report.profile.fullName],
    [t('profile.licenseNo'), report.profile.licenseNo],
    [t('report.month'), dates.month],
    [t('entries.workplace'), nameWorkplaceOrAll(t, report.workplace)],
    [t('report.zone'), report.zone],
    [t('report.madeAt'), `${dates.madeOn} ${timeAt(report.madeAt, report.zone)}`],
  ];
}

/** Each workplace's total and then the sum. A report on one workplace has only the sum. */
export function namedTotals(
  t: Translate,
  { workplace, totals, minutes, grosze }: Report,
): NamedTotal[] {
  if (workplace) return totals.map((total) => ({ ...total, name: t('report.total') }));
  return [
    ...totals.map((total) => ({ ...total, name: nameWorkplace(t, total.workplace) })),
    { name: t('report.total'), minutes, rateInGrosze: null, grosze },
  ];
}

export function endTimeOf(row: ReportRow, zone: Zone): string {
  return row.endsAtMidnight ? '24:00' : timeAt(row.end, zone);
}

export function remarksOn(t: Translate, row: ReportRow, zone: Zone): string {
  const happensTwice = (instant: Instant) =>
    possibleInstants(wallClockAt(instant, zone), zone).length > 1;
  const remarks = [
    ...[row.start, row.end].filter(happensTwice).map((instant) => formatTime(t, instant, zone)),
    row.continues && t('report.continues'),
    row.isRunning && t('time.running'),
    row.clockChange && labelClockChange(t, row.clockChange),
  ];
  return remarks.filter(Boolean).join(', ');
}

export function footnotes(t: Translate, report: Report): string[] {
  return [...(report.grosze === null ? [] : [t('report.estimate')]), t('common.disclaimer')];
}
