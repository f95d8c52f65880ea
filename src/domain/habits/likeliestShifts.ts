import { lastUsedAt, weeksAgo, type History } from './history';
import { likeEntries } from './likeEntries';
import { templateOf } from './usualEnds';
import { LIKELIEST_WEEKS, likeliestWorkplaces } from './usualStarts';
import type { Template } from '../records';
import { shiftOn, templatesAt, type TemplateHours } from '../templates';
import type { Day } from '../time/calendar';
import { minutesIn, type Span } from '../time/instant';
import { timeAt } from '../time/zone';

const OFFICE_HOURS: TemplateHours = { startTime: '08:00', durationMin: 480 };

export interface WorkplaceShift extends Span {
  workplaceId: string;
  /** Left out at a workplace that has no templates. */
  template?: Template;
}

/**
 * The shifts that could start on a day, at one workplace or at all that are in use. The one that was
 * worked most often on that weekday comes first. Ties go to the workplace that was used last, and
 * then to the likeliest one.
 */
export function likeliestShifts(
  day: Day,
  history: History,
  workplaceId?: string,
): WorkplaceShift[] {
  const ids = workplaceId ? [workplaceId] : likeliestWorkplaces(history).map(({ id }) => id);
  const since = weeksAgo(LIKELIEST_WEEKS, history);

  return ids
    .flatMap((id) => shiftsAt(id, day, history))
    .map((shift) => {
      const worked = likeEntries(shift.workplaceId, shift.start, history).filter(
        (entry) =>
          templateOf({ ...entry, workplaceId: shift.workplaceId }, history) === shift.template,
      );
      const onWeekday = worked.filter((entry) => entry.isSameWeekday);
      return {
        shift,
        onWeekdayLately: onWeekday.filter(({ start }) => start >= since).length,
        onWeekday: onWeekday.length,
        onAnyDay: worked.length,
        lastUsedAt: lastUsedAt(shift.workplaceId, history),
      };
    })
    .sort(
      (a, b) =>
        b.onWeekdayLately - a.onWeekdayLately ||
        b.onWeekday - a.onWeekday ||
        b.onAnyDay - a.onAnyDay ||
        b.lastUsedAt - a.lastUsedAt,
    )
    .map(({ shift }) => shift);
}

function shiftsAt(workplaceId: string, day: Day, history: History): WorkplaceShift[] {
  const { zone } = history;
  const templates = templatesAt(workplaceId, history.templates);
  return templates.length > 0
    ? templates.map((template) => ({ workplaceId, template, ...shiftOn(day, template, zone) }))
    : [{ workplaceId, ...shiftOn(day, lastHoursAt(workplaceId, history) ?? OFFICE_HOURS, zone) }];
}

function lastHoursAt(
  workplaceId: string,
  { lastEntries, zone }: History,
): TemplateHours | undefined {
  const last = lastEntries
    .get(workplaceId)
    ?.times.find((times): times is Span => times.end !== null);
  return last && { startTime: timeAt(last.start, zone), durationMin: minutesIn(last) };
}
