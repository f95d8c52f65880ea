import { timelineOf } from '../entries/timeline';
import {
  isFinished,
  type Entry,
  type FinishedEntry,
  type Template,
  type Workplace,
} from '../records';
import { addDays } from '../time/calendar';
import type { Instant } from '../time/instant';
import { dayAt, startOfDay, type ZonedNow } from '../time/zone';

export const HABIT_WEEKS = 8;
/** How many of a workplace's last entries a suggested start or a median length is drawn from. */
export const LAST_ENTRIES_COUNT = 20;

/** What habits are worked out from. Its size does not grow with the years. */
export interface History extends ZonedNow {
  workplaces: Workplace[];
  templates: Template[];
  /** Earliest first, with none deleted. They cover at least the last eight weeks. */
  recent: Entry[];
  /** By workplace id, for each workplace that has entries. */
  lastEntries: Map<string, LastEntries>;
}

/** A workplace's last entries, however long ago they were. Both lists are newest first. */
export interface LastEntries {
  /** Enough entries for `usualLength` to find 20 finished ones. */
  times: Pick<Entry, 'start' | 'end'>[];
  /** At least the last 20 starts on today's weekday, and the last 20 on yesterday's. */
  weekdayStarts: Instant[];
}

/** The history of records that are all in memory, such as those of a backup. */
export function historyOf(
  {
    workplaces,
    templates,
    entries,
  }: Pick<History, 'workplaces' | 'templates'> & { entries: Entry[] },
  { now, zone }: ZonedNow,
): History {
  const timeline = timelineOf(entries);
  const lastEntries = new Map<string, LastEntries>();
  for (const id of new Set(timeline.map((entry) => entry.workplaceId))) {
    const own = timeline.filter((entry) => entry.workplaceId === id);
    // On average, this many hold 20 for each weekday.
    const times = own.slice(-7 * LAST_ENTRIES_COUNT).reverse();
    lastEntries.set(id, { times, weekdayStarts: times.map(({ start }) => start) });
  }
  const since = weeksAgo(HABIT_WEEKS, { now, zone });
  const recent = timeline.filter(({ end }) => end === null || end > since);
  return { now, zone, workplaces, templates, recent, lastEntries };
}

/** The midnight that began the same weekday, that many weeks ago. */
export function weeksAgo(weeks: number, { now, zone }: ZonedNow): Instant {
  return startOfDay(addDays(dayAt(now, zone), -7 * weeks), zone);
}

/** The finished entries that started in the last eight weeks, earliest first. */
export function recentlyFinished(
  history: Pick<History, 'recent' | 'now' | 'zone'>,
): FinishedEntry[] {
  const since = weeksAgo(HABIT_WEEKS, history);
  return history.recent.filter(isFinished).filter((entry) => entry.start >= since);
}

/** When the workplace's last entry started, or 0 if it has none. */
export function lastUsedAt(workplaceId: string, { lastEntries }: History): Instant {
  return lastEntries.get(workplaceId)?.times[0]?.start ?? 0;
}
