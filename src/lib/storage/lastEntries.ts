import { LAST_ENTRIES_COUNT, type LastEntries } from '@/domain/habits/history';
import { addDays } from '@/domain/time/calendar';
import { HOUR, type Instant } from '@/domain/time/instant';
import { dayAt, startOfDay, type ZonedNow } from '@/domain/time/zone';

import type { Connection } from './connection';

const HOURS_PER_WEEK = 168;

// Two extra rows, because `usualLength` skips the running entry and the one it is asked about.
const TIMES = `
  SELECT json_group_array(json_object('start', start, 'end', "end") ORDER BY start DESC) FROM (
    SELECT start, "end" FROM entries WHERE deletedAt IS NULL AND workplaceId = workplaces.id
    ORDER BY start DESC LIMIT ${LAST_ENTRIES_COUNT + 2}
  )`;

// The last starts in each of the given hours of the week.
const WEEKDAY_STARTS = `
  SELECT json_group_array(start ORDER BY start DESC) FROM json_each(?) AS hour, entries
  WHERE entries.rowid IN (
    SELECT rowid FROM entries INDEXED BY entriesByHour
    WHERE deletedAt IS NULL AND workplaceId = workplaces.id AND hourOfWeek = hour.value
    ORDER BY start DESC LIMIT ${LAST_ENTRIES_COUNT}
  )`;

/** Reads all workplaces in one statement, because on a phone each one is a trip to native code. */
export async function readLastEntries(
  connection: Connection,
  zonedNow: ZonedNow,
): Promise<Map<string, LastEntries>> {
  const rows = await connection.getAllAsync<Record<'id' | keyof LastEntries, string>>(
    `SELECT id, (${TIMES}) AS times, (${WEEKDAY_STARTS}) AS weekdayStarts FROM workplaces`,
    [JSON.stringify(hoursOfYesterdayAndToday(zonedNow))],
  );

  const byWorkplace = new Map<string, LastEntries>();
  for (const row of rows) {
    const times = JSON.parse(row.times) as LastEntries['times'];
    const weekdayStarts = JSON.parse(row.weekdayStarts) as Instant[];
    if (times.length > 0) byWorkplace.set(row.id, { times, weekdayStarts });
  }
  return byWorkplace;
}

/** The UTC hours of the week that cover the two days, and one more at each end for summer time. */
function hoursOfYesterdayAndToday({ now, zone }: ZonedNow): number[] {
  const today = dayAt(now, zone);
  const first = Math.floor(startOfDay(addDays(today, -1), zone) / HOUR) - 1;
  const last = Math.ceil(startOfDay(addDays(today, 1), zone) / HOUR);
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) % HOURS_PER_WEEK);
}
