import { tzOffset } from '@date-fns/tz/tzOffset';

import { DAY, MINUTE, type Instant } from './instant';

/** An IANA name, such as `Europe/Warsaw`. */
export type Zone = string;

/** How many milliseconds the zone's clocks are ahead of UTC at that instant. */
export function offsetAt(instant: Instant, zone: Zone): number {
  const utcDay = Math.floor(instant / DAY);
  const before = offsetAtUtcMidnight(utcDay, zone);
  const after = offsetAtUtcMidnight(utcDay + 1, zone);
  return before === after ? before : lookUpOffset(instant, zone);
}

// A look-up goes through Intl, which is slow on a phone, so each day is looked up only once.
const knownOffsets = new Map<Zone, Map<number, number>>();

function offsetAtUtcMidnight(utcDay: number, zone: Zone): number {
  const known = knownOffsets.get(zone)?.get(utcDay);
  if (known !== undefined) return known;

  const offset = lookUpOffset(utcDay * DAY, zone);
  const days = knownOffsets.get(zone) ?? new Map<number, number>();
  knownOffsets.set(zone, days.set(utcDay, offset));
  return offset;
}

function lookUpOffset(instant: Instant, zone: Zone): number {
  const date = new Date(instant);
  const fromIntl = tzOffset(zone, date);
  // Where the engine's Intl falls short, its own zone is the best answer left.
  const minutes = Number.isNaN(fromIntl) ? -date.getTimezoneOffset() : fromIntl;
  return Math.round(minutes) * MINUTE;
}
