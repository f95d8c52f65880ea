import { daysToEnd, type ClockTimes, type EndHints } from './entries/endDay';
import { isDeleted, type Template } from './records';
import {
  addDays,
  addMinutes,
  daysApart,
  minuteOfDay,
  MINUTES_PER_DAY,
  type ClockTime,
  type Day,
} from './time/calendar';
import { MINUTE, type Instant, type Span } from './time/instant';
import { dayAt, wallClockToInstant, type Zone } from './time/zone';

export type TemplateHours = Pick<Template, 'startTime' | 'durationMin'>;

/** A template's hours on one day. */
export interface Shift extends Span {
  template: Template;
}

/** A template's hours as a form shows them. */
export interface FromTo extends ClockTimes {
  /** 0 when the work ends on the day that it starts. */
  daysLater: number;
}

/** A placeholder date, for when only the time of day matters. */
export const ANY_DAY = '2000-01-01';

export function asFromTo({ startTime, durationMin }: TemplateHours): FromTo {
  const end = addMinutes({ day: ANY_DAY, time: startTime }, durationMin);
  return { from: startTime, to: end.time, daysLater: daysApart(ANY_DAY, end.day) };
}

export function asTemplateHours({ from, to, daysLater }: FromTo): TemplateHours {
  const durationMin = daysLater * MINUTES_PER_DAY + minuteOfDay(to) - minuteOfDay(from);
  return { startTime: from, durationMin };
}

/** The end's day follows the new time. `hints` is null once the user has picked that day. */
export function withTime(
  hours: FromTo,
  edge: keyof ClockTimes,
  time: ClockTime,
  hints: EndHints | null,
): FromTo {
  const changed = { ...hours, [edge]: time };
  return hints ? { ...changed, daysLater: daysToEnd(changed, hints) } : changed;
}

/** The hints of a form that opens on stored hours. */
export function storedEndHints(hours: FromTo): EndHints {
  return { expectedMinutes: asTemplateHours(hours).durationMin, storedDaysLater: hours.daysLater };
}

/** A workplace's templates, earliest first. */
export function templatesAt(workplaceId: string, templates: Template[]): Template[] {
  return templates
    .filter((template) => template.workplaceId === workplaceId && !isDeleted(template))
    .sort((a, b) => a.startTime.localeCompare(b.startTime) || a.durationMin - b.durationMin);
}

/** Templates follow the wall clock, as rosters do: 08:00 to 08:00 may be 23, 24 or 25 hours. */
export function shiftOn(day: Day, hours: TemplateHours, zone: Zone): Span {
  const from = { day, time: hours.startTime };
  const start = wallClockToInstant(from, zone);
  const end = wallClockToInstant(addMinutes(from, hours.durationMin), zone);
  // A start in the missing hour moves forward, and can pass the end of a very short shift.
  return { start, end: end > start ? end : start + hours.durationMin * MINUTE };
}

/** When the template starts on the day before the instant, on its day, and on the day after. */
export function startsAround(
  instant: Instant,
  { startTime }: TemplateHours,
  zone: Zone,
): Instant[] {
  const today = dayAt(instant, zone);
  const days = [addDays(today, -1), today, addDays(today, 1)];
  return days.map((day) => wallClockToInstant({ day, time: startTime }, zone));
}
