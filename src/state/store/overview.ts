import { isRunning, withoutDeleted } from '@/domain/records';
import { addDays, daysFromTo, type Day } from '@/domain/time/calendar';
import type { Span } from '@/domain/time/instant';
import { dayAt, monthAt, spanOfMonth, startOfDay, type ZonedNow } from '@/domain/time/zone';
import type { Repository } from '@/lib/storage/repository';

import { readHistories } from './histories';
import type { Overview } from './state';

const DAYS_BEFORE_TODAY = 13;

export function lastTwoWeeks(today: Day): Day[] {
  return daysFromTo(addDays(today, -DAYS_BEFORE_TODAY), today);
}

export async function readOverview(repository: Repository, zonedNow: ZonedNow): Promise<Overview> {
  const workplaces = await repository.workplaces.all();
  const latest = await repository.entries.latest();
  return {
    workplaces,
    templates: withoutDeleted(await repository.templates.all()),
    settings: await repository.settings.read(),
    latest,
    running: latest && isRunning(latest) ? latest : null,
    recent: await repository.entries.during(recentSpan(zonedNow)),
    histories: await readHistories(repository, workplaces, zonedNow),
    firstStart: await repository.entries.firstStart(),
  };
}

function recentSpan({ now, zone }: ZonedNow): Span {
  const month = spanOfMonth(monthAt(now, zone), zone);
  const twoWeeksAgo = startOfDay(addDays(dayAt(now, zone), -DAYS_BEFORE_TODAY), zone);
  return { start: Math.min(month.start, twoWeeksAgo), end: month.end };
}
