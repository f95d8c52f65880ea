import { LAST_ENTRIES_COUNT, lastUsedAt, weeksAgo, type History } from './history';
import { withoutDeleted, type Workplace } from '../records';
import { mostFrequent } from '../statistics';
import { startsAround, templatesAt } from '../templates';
import { likeEntries } from './likeEntries';
import { addDays, addMinutes, midnightOf, weekdayOf } from '../time/calendar';
import { MINUTE, type Instant } from '../time/instant';
import { dayAt, timeOfDayAt, wallClockToInstant, weekdayAt } from '../time/zone';

export const LIKELIEST_WEEKS = 3;

/** The starts of the workplace's templates on the days around an instant, latest first. */
export function templateStarts(
  workplaceId: string,
  around: Instant,
  { templates, zone }: History,
): Instant[] {
  return templatesAt(workplaceId, templates)
    .flatMap((template) => startsAround(around, template, zone))
    .sort((a, b) => b - a);
}

/** For today and yesterday: the most frequent of the workplace's last 20 starts on that weekday. */
export function suggestedStarts(
  workplaceId: string,
  { lastEntries, now, zone }: History,
): Instant[] {
  const starts = lastEntries.get(workplaceId)?.weekdayStarts ?? [];
  const today = dayAt(now, zone);
  return [today, addDays(today, -1)].flatMap((day) => {
    const weekday = weekdayOf(day);
    const timeOfDay = mostFrequent(
      starts
        .filter((start) => weekdayAt(start, zone) === weekday)
        .slice(0, LAST_ENTRIES_COUNT)
        .map((start) => timeOfDayAt(start, zone)),
    );
    if (timeOfDay === undefined) return [];
    return [wallClockToInstant(addMinutes(midnightOf(day), timeOfDay / MINUTE), zone)];
  });
}

/** Template times around now, then the suggestions from history. */
export function usualStarts(workplaceId: string, history: History): Instant[] {
  return [
    ...templateStarts(workplaceId, history.now, history),
    ...suggestedStarts(workplaceId, history),
  ];
}

/** The workplaces in use. The one where work is likeliest to start now comes first. */
export function likeliestWorkplaces(history: History): Workplace[] {
  const { now } = history;
  const since = weeksAgo(LIKELIEST_WEEKS, history);

  return withoutDeleted(history.workplaces)
    .map((workplace) => {
      const like = likeEntries(workplace.id, now, history).filter(({ start }) => start >= since);
      const distances = usualStarts(workplace.id, history).map((start) => Math.abs(start - now));
      return {
        workplace,
        onThisWeekday: like.filter((entry) => entry.isSameWeekday).length,
        onAnyDay: like.length,
        distanceToUsualStart: Math.min(Number.MAX_SAFE_INTEGER, ...distances),
        lastUsedAt: lastUsedAt(workplace.id, history),
      };
    })
    .sort(
      (a, b) =>
        b.onThisWeekday - a.onThisWeekday ||
        b.onAnyDay - a.onAnyDay ||
        a.distanceToUsualStart - b.distanceToUsualStart ||
        b.lastUsedAt - a.lastUsedAt,
    )
    .map(({ workplace }) => workplace);
}
