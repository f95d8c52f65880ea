import { lengthOf } from '../time/calendar';
import type { Instant } from '../time/instant';

const DATE = /([12]\d{3}-(?:0[1-9]|1[0-2]))-(0[1-9]|[12]\d|3[01])/;
const TIME = /((?:[01]\d|2[0-3]):[0-5]\d)(?::([0-5]\d)(?:[.,](\d{1,3})\d*)?)?/;
const OFFSET = /(?:Z|([+-][01]\d)(?::?([0-5]\d))?)/;
const TIMESTAMP = new RegExp(`^${DATE.source}[T ]${TIME.source}${OFFSET.source}$`, 'i');

/**
 * Reads an ISO 8601 time that names its offset, and gives NaN for anything else. `Date.parse` alone
 * will not do: it guesses a zone where there is no offset, and on Hermes it accepts month 13.
 */
export function readTimestamp(text: string): Instant {
  const parts = TIMESTAMP.exec(text);
  if (!parts) return NaN;

  const [
    ,
    month = '',
    day = '',
    time,
    seconds = '00',
    fraction = '',
    hours = '+00',
    minutes = '00',
  ] = parts;
  if (Number(day) > 28 && Number(day) > lengthOf(month)) return NaN;
  return Date.parse(
    `${month}-${day}T${time}:${seconds}.${fraction.padEnd(3, '0')}${hours}:${minutes}`,
  );
}

export function writeTimestamp(instant: Instant | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}
