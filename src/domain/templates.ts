import { isDeleted, type Template } from './records';
import { addDays, addMinutes, asUtc, daysApart, type ClockTime, type Day } from './time/calendar';
import { MINUTE, minutesIn, type Instant, type Span } from './time/instant';
import { dayAt, wallClockToInstant, type Zone } from './time/zone';

export type TemplateHours = Pick<Template, 'startTime' | 'durationMin'>;

/** A template's hours as a form shows them. */
export interface FromTo {
  from: ClockTime;
  to: ClockTime;
  /** 0 when the work ends on the day that it starts. */
  daysLater: number;
}

/** Stands in where only the time of day matters. */
export const ANY_DAY = '2000-01-01';

export function asFromTo({ startTime, durationMin }: TemplateHours): FromTo {
  const end = addMinutes({ day: ANY_DAY, time: startTime }, durationMin);
  return { from: startTime, to: end.time, daysLater: daysApart(ANY_DAY, end.day) };
}

export function asTemplateHours({ from, to, daysLater }: FromTo): TemplateHours {
  const start = asUtc({ day: ANY_DAY, time: from });
  const end = asUtc({ day: addDays(ANY_DAY, daysLater), time: to });
  return { startTime: from, durationMin: (end - start) / MINUTE };
}

/** The end keeps to the first day on which it can fall, unless the user has chosen another. */
export function withTime(hours: FromTo, edge: 'from' | 'to', time: ClockTime): FromTo {
  const soonest = ({ from, to }: FromTo) => (to > from ? 0 : 1);
  const changed = { ...hours, [edge]: time };
  return hours.daysLater === soonest(hours) ? { ...changed, daysLater: soonest(changed) } : changed;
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

/** The template's shifts on the day before the instant, on its day, and on the day after. */
export function shiftsAround(instant: Instant, hours: TemplateHours, zone: Zone): Span[] {
  const day = dayAt(instant, zone);
  return [addDays(day, -1), day, addDays(day, 1)].map((each) => shiftOn(each, hours, zone));
}

/** One shift for each template: those that start nearest come first, and the longest on a tie. */
export function shiftsNearest(start: Instant, templates: TemplateHours[], zone: Zone): Span[] {
  const byFit = (a: Span, b: Span) =>
    Math.abs(a.start - start) - Math.abs(b.start - start) || minutesIn(b) - minutesIn(a);
  return templates
    .flatMap((hours) => shiftsAround(start, hours, zone).sort(byFit).slice(0, 1))
    .sort(byFit);
}
