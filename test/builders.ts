import type { Entry, Template, Workplace } from '@/domain/records';
import { HOUR } from '@/domain/time/instant';
import { wallClockToInstant } from '@/domain/time/zone';

export const WARSAW = 'Europe/Warsaw';

/** `2026-10-05T07:30` on Warsaw's clocks. Seconds may follow, or an offset such as `+01:00`. */
export function at(text: string): number {
  if (/(Z|[+-]\d\d:\d\d)$/.test(text)) return Date.parse(text);
  const clock = { day: text.slice(0, 10), time: text.slice(11, 16) };
  return wallClockToInstant(clock, WARSAW) + Number(text.slice(17)) * 1000;
}

let lastId = 0;

export function newId(): string {
  lastId += 1;
  return `00000000-0000-4000-8000-${String(lastId).padStart(12, '0')}`;
}

/** What the rules take as the present: it serves as a `ZonedNow` and as a `WriteContext`. */
export function inWarsawAt(text: string) {
  return { now: at(text), zone: WARSAW, newId };
}

const LONG_AGO = Date.parse('2023-01-02T08:00Z');

export function aWorkplace(fields: Partial<Workplace> = {}): Workplace {
  return {
    id: newId(),
    name: 'Ward A',
    color: '#2563EB',
    hourlyRate: null,
    earlierRates: null,
    lat: null,
    lon: null,
    radiusM: 300,
    createdAt: LONG_AGO,
    updatedAt: LONG_AGO,
    deletedAt: null,
    ...fields,
  };
}

/** Templates and entries belong to this workplace unless a test says otherwise. */
export const WARD = aWorkplace();
export const CLINIC = aWorkplace({ name: 'Clinic', color: '#D97706' });

export function aTemplate(fields: Partial<Template> = {}): Template {
  return {
    id: newId(),
    workplaceId: WARD.id,
    label: 'Day',
    startTime: '07:30',
    durationMin: 455,
    updatedAt: LONG_AGO,
    deletedAt: null,
    ...fields,
  };
}

export const WARD_DAY = aTemplate();
export const NIGHT_DUTY = aTemplate({ label: 'Night duty', startTime: '15:05', durationMin: 985 });
export const FULL_DUTY = aTemplate({ label: '24 h duty', startTime: '08:00', durationMin: 1440 });

type Time = string | number;
type EntryOutline = Partial<Omit<Entry, 'start' | 'end'>> & { start: Time; end?: Time };

const instantOf = (time: Time) => (typeof time === 'string' ? at(time) : time);

/** An entry with no `end` is running. */
export function anEntry({ start, end, ...fields }: EntryOutline): Entry {
  return {
    id: newId(),
    workplaceId: WARD.id,
    start: instantOf(start),
    end: end === undefined ? null : instantOf(end),
    origin: 'live',
    note: '',
    createdAt: instantOf(start),
    updatedAt: instantOf(end ?? start),
    deletedAt: null,
    ...fields,
  };
}

/** An entry of that many hours. */
export function aShift(start: string, hours: number, { id }: Workplace = WARD): Entry {
  return anEntry({ workplaceId: id, start, end: at(start) + hours * HOUR });
}
