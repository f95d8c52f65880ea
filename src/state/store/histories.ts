import { withoutDeleted, type Workplace } from '@/domain/records';
import { addDays, weekdayOf, type ClockTime, type Day } from '@/domain/time/calendar';
import { HOUR } from '@/domain/time/instant';
import {
  dayAt,
  spanOfDay,
  wallClockAt,
  wallClockToInstant,
  type Zone,
  type ZonedNow,
} from '@/domain/time/zone';
import { HISTORY_LENGTH, mostFrequent, type History } from '@/domain/work/history';
import { AFTER_EVERYTHING } from '@/lib/storage/entryTable';
import type { Repository } from '@/lib/storage/repository';

/** One for each workplace that has entries. */
export async function readHistories(
  repository: Repository,
  workplaces: Workplace[],
  { now, zone }: ZonedNow,
): Promise<Map<string, History>> {
  const today = dayAt(now, zone);
  const kept = new Set(withoutDeleted(workplaces).map(({ id }) => id));
  const histories = new Map<string, History>();

  for (const { workplaceId, lastStart } of await repository.entries.lastStarts()) {
    const days = kept.has(workplaceId) ? [today, addDays(today, -1)] : [];
    const suggestedStarts = [];
    for (const day of days) {
      const time = mostFrequent(await readWeekdayStarts(repository, workplaceId, day, zone));
      if (time) suggestedStarts.push(wallClockToInstant({ day, time }, zone));
    }
    histories.set(workplaceId, { lastUsedAt: lastStart, suggestedStarts });
  }
  return histories;
}

/** The workplace's latest start times on the same day of the week as `day`, newest first. */
async function readWeekdayStarts(
  repository: Repository,
  workplaceId: string,
  day: Day,
  zone: Zone,
): Promise<ClockTime[]> {
  // The index knows UTC hours, and a local day covers other ones in winter than in summer. So it
  // is asked for an hour more on each side, and starts from the neighbouring days are dropped here.
  const { start, end } = spanOfDay(day, zone);
  const hours = { start: start - HOUR, end: end + HOUR };
  const weekday = weekdayOf(day);
  const times: ClockTime[] = [];

  let before: number | undefined = AFTER_EVERYTHING;
  while (before !== undefined && times.length < HISTORY_LENGTH) {
    const starts = await repository.entries.weeklyStarts(workplaceId, hours, {
      before,
      limit: HISTORY_LENGTH,
    });
    for (const clock of starts.map((instant) => wallClockAt(instant, zone))) {
      if (weekdayOf(clock.day) === weekday) times.push(clock.time);
    }
    before = starts[HISTORY_LENGTH - 1];
  }
  return times.slice(0, HISTORY_LENGTH);
}
