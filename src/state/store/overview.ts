import {
  isRunning,
  withoutDeleted,
  type Entry,
  type Template,
  type Workplace,
} from '@/domain/records';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { addDays, daysFromTo, type Day } from '@/domain/time/calendar';
import type { Instant, Span } from '@/domain/time/instant';
import {
  dayAt,
  monthAt,
  spanOfMonth,
  startOfDay,
  type Zone,
  type ZonedNow,
} from '@/domain/time/zone';
import type { History } from '@/domain/work/history';
import type { Clock } from '@/lib/device/clock';
import type { Repository } from '@/lib/storage/repository';

import { readHistories } from './histories';

/** The part of the database that is kept in the store. Its size does not grow with history. */
export interface Overview extends ZonedNow {
  phoneZone: Zone;
  /** Deleted ones too, because their entries still count. */
  workplaces: Workplace[];
  templates: Template[];
  settings: Settings;
  latest: Entry | null;
  running: Entry | null;
  /** The entries that touch this month or the last two weeks. */
  recent: Entry[];
  histories: Map<string, History>;
  /** The start of the oldest entry. */
  firstStart: Instant | null;
}

export function emptyOverview(clock: Clock): Overview {
  return {
    now: clock.now(),
    zone: clock.zone(),
    phoneZone: clock.zone(),
    workplaces: [],
    templates: [],
    settings: DEFAULT_SETTINGS,
    latest: null,
    running: null,
    recent: [],
    histories: new Map(),
    firstStart: null,
  };
}

const DAYS_BEFORE_TODAY = 13;

export function lastTwoWeeks(today: Day): Day[] {
  return daysFromTo(addDays(today, -DAYS_BEFORE_TODAY), today);
}

export async function readOverview(repository: Repository, clock: Clock): Promise<Overview> {
  const settings = await repository.settings.read();
  const phoneZone = clock.zone();
  const zonedNow = { now: clock.now(), zone: settings.zone ?? phoneZone };
  const workplaces = await repository.workplaces.all();
  const latest = await repository.entries.latest();
  return {
    ...zonedNow,
    phoneZone,
    workplaces,
    templates: withoutDeleted(await repository.templates.all()),
    settings,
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
