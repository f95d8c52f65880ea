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
  | { kind: 'breaksRule'; field: FieldName };

export type Parsed<Value> = Result<Value, FieldProblem>;

export function problemOf(typed: Parsed<unknown>): FieldProblem | undefined {
  return typed.ok ? undefined : typed.refusal;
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

const UNIT = /\s*(pln|zł|zl|h|m)(\/h)?$/i;
/** 1,200 is twelve hundred in English, and a little over one in Polish. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const WAYS_TO_WRITE = [
  /^(\d+)(?:[.,](\d*))?$/, // 1200,50
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 1 200,50
  /^(\d{1,3}(?:,\d{3})+)\.(\d+)$/, // 1,200.50
  /^(\d{1,3}(?:\.\d{3})+),(\d+)$/, // 1.200,50
];

export function readNumber<Name extends FieldName>(
  field: Name,
  typed: string,
): ReturnType<typeof checkField<Name>> {
  const text = typed.trim().replace(UNIT, '');
  if (AMBIGUOUS.test(text)) return refuse({ kind: 'ambiguousNumber' });

  const [, whole, fraction = ''] = WAYS_TO_WRITE.map((way) => way.exec(text)).find(Boolean) ?? [];
  if (whole === undefined) return refuse({ kind: 'breaksRule', field });
  return checkField(field, Number(`${whole.replace(/\D/g, '')}.${fraction}`));
}

/** Reads `07:30`, `7.30`, `730` or `7`. */
export function readClockTime(typed: string): ClockTime | null {
  const [, hours = '', minutes = '00'] = /^(\d{1,2})(?:[:.,]?(\d\d))?$/.exec(typed.trim()) ?? [];
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  return hours !== '' && v.is(fields.startTime, time) ? time : null;
}

const DEGREES = /([-−+]?)(\d+(?:[.,]\d+)?)\s*°?\s*([NSEW]?)/g;
const ONLY_SEPARATORS = /^[\s,;()]*$/;

/** Reads `52.2297, 21.0122`, also with decimal commas, degree signs and N, S, E or W. */
export function readCoordinates(typed: string): Parsed<Position> {
  const text = typed.toUpperCase();
  const [first, second, third] = text.matchAll(DEGREES);
  if (!first || !second || third || !ONLY_SEPARATORS.test(text.replace(DEGREES, ''))) {
    return refuse({ kind: 'notCoordinates' });
  }
  const lat = checkField('lat', signedDegrees(first, 'N', 'S'));
  const lon = checkField('lon', signedDegrees(second, 'E', 'W'));
  if (!lat.ok) return lat;
  return lon.ok ? accept({ lat: lat.value, lon: lon.value }) : lon;
}

function signedDegrees(
  [, sign, digits = '', side]: RegExpMatchArray,
  plus: string,
  minus: string,
): number {
  if (side && side !== plus && side !== minus) return NaN;
  const isNegative = sign === '-' || sign === '−' || side === minus;
  return Number(digits.replace(',', '.')) * (isNegative ? -1 : 1);
}
