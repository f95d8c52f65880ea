import {
  countMonth,
  entriesAt,
  workedSpan,
  type DayCount,
  type EntrySegment,
  type WorkplaceTotal,
} from './counting';
import type { Profile } from './forms/profileForm';
import { rateIn, toGrosze } from './rates';
import { isRunning, workplaceOf, type Entry, type Origin, type Workplace } from './records';
import { addMonths, dayOfMonth, monthOf, type Day, type Month } from './time/calendar';
import type { Instant, Span } from './time/instant';
import { clockChangeIn, dayAt, type ClockChange, type Zone, type ZonedNow } from './time/zone';

const DAYS_TO_REPORT_LAST_MONTH = 10;

export interface ReportRequest {
  month: Month;
  /** Null for all workplaces. */
  workplaceId: string | null;
  profile: Profile;
}

/** One entry's part of one local day. It has no note: reports get mailed, and notes are private. */
export interface ReportRow extends Span {
  day: Day;
  workplace: Workplace;
  minutes: number;
  origin: Origin;
  endsAtMidnight: boolean;
  continues: boolean;
  isRunning: boolean;
  clockChange: ClockChange | null;
}

export interface ReportTotal {
  workplace: Workplace;
  minutes: number;
  /** That month's hourly rate in hundredths of a złoty, or null if there was none. */
  rateInGrosze: number | null;
  /** Earnings in hundredths of a złoty, or null without a rate. */
  grosze: number | null;
}

export interface Report {
  month: Month;
  /** Null for all workplaces. */
  workplace: Workplace | null;
  profile: Profile;
  zone: Zone;
  madeAt: Instant;
  rows: ReportRow[];
  totals: ReportTotal[];
  minutes: number;
  grosze: number | null;
}

/** Early in a month, the report that is due is last month's, if that month has any work. */
export function monthToReport(recent: Entry[], zonedNow: ZonedNow): Month {
  const today = dayAt(zonedNow.now, zonedNow.zone);
  const lastMonth = addMonths(monthOf(today), -1);
  const isLastMonthDue =
    dayOfMonth(today) <= DAYS_TO_REPORT_LAST_MONTH &&
    countMonth(recent, lastMonth, zonedNow).minutes > 0;
  return isLastMonthDue ? lastMonth : monthOf(today);
}

export function buildReport(
  { month, workplaceId, profile }: ReportRequest,
  { workplaces, entries }: { workplaces: Workplace[]; entries: Entry[] },
  zonedNow: ZonedNow,
): Report {
  const inScope = entriesAt(workplaceId, entries);
  const { days, workplaceTotals, minutes } = countMonth(inScope, month, zonedNow);
  const totals = (workplaceId === null ? workplaceTotals : [{ workplaceId, minutes }]).map(
    (workplaceTotal) => totalOf(workplaceTotal, workplaces, month),
  );
  const earnings = totals.flatMap((total) => total.grosze ?? []);

  return {
    month,
    workplace: workplaceId === null ? null : workplaceOf({ workplaceId }, workplaces),
    profile,
    zone: zonedNow.zone,
    madeAt: zonedNow.now,
    rows: days.flatMap((day) =>
      day.segments.map((segment) => rowOf(segment, day, workplaces, zonedNow)),
    ),
    totals,
    minutes,
    grosze: earnings.length === 0 ? null : earnings.reduce((sum, grosze) => sum + grosze),
  };
}

/** Money is rounded once for each workplace, after its minutes are summed. */
function totalOf(
  workplaceTotal: WorkplaceTotal,
  workplaces: Workplace[],
  month: Month,
): ReportTotal {
  const workplace = workplaceOf(workplaceTotal, workplaces);
  const rate = toGrosze(rateIn(month, workplace));
  const grosze = rate === null ? null : Math.round((rate * workplaceTotal.minutes) / 60);
  return { workplace, minutes: workplaceTotal.minutes, rateInGrosze: rate, grosze };
}

function rowOf(
  segment: EntrySegment,
  day: DayCount,
  workplaces: Workplace[],
  { now, zone }: ZonedNow,
): ReportRow {
  const { entry, start, end, minutes } = segment;
  return {
    day: day.day,
    workplace: workplaceOf(entry, workplaces),
    start,
    end,
    minutes,
    origin: entry.origin,
    endsAtMidnight: end === day.end,
    continues: workedSpan(entry, now).end > day.end,
    isRunning: isRunning(entry),
    clockChange: clockChangeIn(segment, zone),
  };
}
