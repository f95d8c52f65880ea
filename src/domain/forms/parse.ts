import * as v from 'valibot';

import { fields } from '../fields';
import type { Position } from '../recognition';
import { accept, refuse, type Result } from '../result';
import type { ClockTime } from '../time/calendar';

// Values as people type or paste them.

export type FieldName = keyof typeof fields;

export type FieldProblem =
  | { kind: 'required' }
  | { kind: 'ambiguousNumber' }
  | { kind: 'notCoordinates' }
  | { kind: 'nameTaken' }
  | { kind: 'addressTyped' | 'searching' }
  | { kind: 'breaksRule'; field: FieldName };

export type Parsed<Value> = Result<Value, FieldProblem>;

export function problemOf(parsed: Parsed<unknown>): FieldProblem | undefined {
  return parsed.ok ? undefined : parsed.refusal;
}

export function checkField<Name extends FieldName>(
  field: Name,
  value: unknown,
): Parsed<v.InferOutput<(typeof fields)[Name]>> {
  const parsed = v.safeParse(fields[field], value);
  return parsed.success ? accept(parsed.output) : refuse({ kind: 'breaksRule', field });
}

export function readRequiredText<Name extends FieldName>(
  field: Name,
  typed: string,
): ReturnType<typeof checkField<Name>> {
  return typed.trim() === '' ? refuse({ kind: 'required' }) : checkField(field, typed);
}

/** What may follow the number in each field. */
const UNITS = {
  hourlyRate: /(,-)?\s*(pln|z[łl]\.?)?\s*((\/|za|an|per)\s*(h|hr|hour|godz\.?|godzin[aę]))?$/i,
  monthlyLimitH: /\s*(h|hours?|godz\.?|godziny?)$/i,
  radiusM: /\s*m$/i,
};
/** 1,200 is twelve hundred in English, and a little over one in Polish. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_FORMATS = [
  /^(\d+)(?:[.,](\d*))?$/, // 1200,50
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 1 200,50
  /^(\d{1,3}(?:,\d{3})+)\.(\d+)$/, // 1,200.50
  /^(\d{1,3}(?:\.\d{3})+),(\d+)$/, // 1.200,50
];

export function readNumber(field: keyof typeof UNITS, typed: string): Parsed<number> {
  const text = typed.trim().replace(/\s+/g, ' ').replace(UNITS[field], '');
  if (AMBIGUOUS.test(text)) return refuse({ kind: 'ambiguousNumber' });

  const [, whole, fraction = ''] =
    NUMBER_FORMATS.map((format) => format.exec(text)).find(Boolean) ?? [];
  if (whole === undefined) return refuse({ kind: 'breaksRule', field });
  return checkField(field, Number(`${whole.replace(/\D/g, '')}.${fraction}`));
}

/** Reads `07:30`, `7.30`, `730` or `7`. */
export function readClockTime(typed: string): ClockTime | null {
  const [, hours = '', minutes = '00'] = /^(\d{1,2})(?:[:.,]?(\d\d))?$/.exec(typed.trim()) ?? [];
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  return hours !== '' && v.is(fields.startTime, time) ? time : null;
}

/** An end may also be `24:00`, the midnight at which its day ends. */
export function readEndTime(typed: string): ClockTime | null {
  return /^24([:.,]?00)?$/.test(typed.trim()) ? '24:00' : readClockTime(typed);
}

/** A comma between a whole number and a digit is a decimal comma, so `52,21` is one number. */
const DEGREES = String.raw`[-−+]?\d+(?:[.,]\d+|(?!,\d))(?: ?°)?`;
/** Something must stand between the two, or `52°13` and `52.2-21.0` would be read as a pair. */
const COORDINATES = new RegExp(`^(${DEGREES}(?: ?[NS])?)(?: ?[,;] ?| )(${DEGREES}(?: ?[EW])?)$`);

/** Reads `52.2297, 21.0122`, also with decimal commas, degree signs and N, S, E or W. */
export function readCoordinates(typed: string): Parsed<Position> {
  const text = typed
    .toUpperCase()
    .replace(/[\s()]+/g, ' ')
    .trim();
  const [, first, second] = COORDINATES.exec(text) ?? [];
  // With a degree sign on the first number alone, the second is its minutes.
  if (!first || !second || (first.endsWith('°') && !second.includes('°'))) {
    return refuse({ kind: 'notCoordinates' });
  }
  const lat = checkField('lat', signedDegrees(first));
  const lon = checkField('lon', signedDegrees(second));
  if (!lat.ok) return lat;
  return lon.ok ? accept({ lat: lat.value, lon: lon.value }) : lon;
}

function signedDegrees(text: string): number {
  const degrees = Number(text.replace(',', '.').replace(/[^\d.]/g, ''));
  return /[-−SW]/.test(text) ? -degrees : degrees;
}
