import { MINUTE, type Instant } from '../time/instant';

const DATE = /([12]\d{3})-(0[1-9]|1[0-2])-(\d\d)/;
const TIME = /([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,](\d{1,3})\d*)?)?/;
const OFFSET = /(?:Z|([+-])([01]\d)(?::?([0-5]\d))?)/;
const TIMESTAMP = new RegExp(`^${DATE.source}[T ]${TIME.source}${OFFSET.source}$`, 'i');

/**
 * Reads an ISO 8601 time that names its offset, and gives NaN for anything else. `Date.parse` will
 * not do: it guesses a zone where there is no offset, and on Hermes it accepts month 13.
 */
export function readTimestamp(text: string): Instant {
  const parts = TIMESTAMP.exec(text);
  if (!parts) return NaN;

  const part = (index: number) => Number(parts[index] ?? 0);
  const milliseconds = Number((parts[7] ?? '').padEnd(3, '0'));
  const reading = Date.UTC(part(1), part(2) - 1, part(3), part(4), part(5), part(6), milliseconds);
  const isRealDate = new Date(reading).getUTCDate() === part(3);
  const offset = (parts[8] === '-' ? -1 : 1) * (part(9) * 60 + part(10)) * MINUTE;
  return isRealDate ? reading - offset : NaN;
}

export function writeTimestamp(instant: Instant | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}
