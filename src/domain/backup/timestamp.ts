import type { Instant } from '../time/instant';

/** The one form that every engine's `Date.parse` reads alike, and that Doba itself writes. */
const STANDARD =
  /^\d{4}-(?:0[1-9]|1[0-2])-\d\dT(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}(?:Z|[+-][01]\d:[0-5]\d)$/;
const LOOSE = /^(.{10})[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d{1,3})\d*)?)?(?:Z|([+-]\d\d):?(\d\d)?)$/i;

/** The instants that have a four-digit year in UTC, and so can be written in the standard form. */
const FIRST = Date.parse('0000-01-01T00:00:00.000Z');
const LAST = Date.parse('9999-12-31T23:59:59.999Z');

/**
 * Reads an ISO 8601 time that names its offset, and gives NaN for anything else. `Date.parse` alone
 * will not do: it guesses a zone where there is no offset, and on Hermes it accepts month 13.
 */
export function readTimestamp(text: string): Instant {
  const standard = STANDARD.test(text) ? text : standardise(text);
  const instant = standard && isRealDate(standard) ? Date.parse(standard) : NaN;
  return instant >= FIRST && instant <= LAST ? instant : NaN;
}

/** An edit adds at least 1 ms to a stamp, which could take it past the last one that can be read. */
export function writeTimestamp(instant: Instant | null): string | null {
  return instant === null ? null : new Date(Math.min(instant, LAST)).toISOString();
}

function standardise(text: string): string | null {
  const [, day, time, seconds = '00', fraction = '', hours = '+00', minutes = '00'] =
    LOOSE.exec(text) ?? [];
  const standard = `${day}T${time}:${seconds}.${fraction.padEnd(3, '0')}${hours}:${minutes}`;
  return STANDARD.test(standard) ? standard : null;
}

function isRealDate(text: string): boolean {
  const year = Number(text.slice(0, 4));
  const month = Number(text.slice(5, 7));
  const day = Number(text.slice(8, 10));
  return day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
}
