import { HABIT_WEEKS, weeksAgo, type History } from '@/domain/habits/history';
import { isRunning, withoutDeleted, type Entry } from '@/domain/records';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Instant, Span } from '@/domain/time/instant';
import { monthAt, spanOfMonth, type Zone, type ZonedNow } from '@/domain/time/zone';
import type { Clock } from '@/lib/device/clock';
import type { Repository } from '@/lib/storage/repository';

/** The part of the database that is kept in the store. Its size does not grow with history. */
export interface Overview extends History {
  phoneZone: Zone;
  settings: Settings;
  latest: Entry | null;
  running: Entry | null;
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
    lastEntries: new Map(),
    firstStart: null,
  };
}

export async function readOverview(repository: Repository, clock: Clock): Promise<Overview> {
  const settings = await repository.settings.read();
  const phoneZone = clock.zone();
  const zonedNow = { now: clock.now(), zone: settings.zone ?? phoneZone };
  const latest = await repository.entries.latest();
  return {
    ...zonedNow,
    phoneZone,
    workplaces: await repository.workplaces.all(),
    templates: withoutDeleted(await repository.templates.all()),
    settings,
    latest,
    running: latest && isRunning(latest) ? latest : null,
    recent: await repository.entries.during(recentSpan(zonedNow)),
    lastEntries: await repository.lastEntries(zonedNow),
    firstStart: await repository.entries.firstStart(),
  };
}

/** The weeks that habits are drawn from, and the rest of this month for Home's total. */
function recentSpan(zonedNow: ZonedNow): Span {
  const { now, zone } = zonedNow;
  return { start: weeksAgo(HABIT_WEEKS, zonedNow), end: spanOfMonth(monthAt(now, zone), zone).end };
}
