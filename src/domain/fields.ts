import * as v from 'valibot';

import { LIMITS } from './limits';

const text = (min: number, max: number) =>
  v.pipe(v.string(), v.trim(), v.minLength(min), v.maxLength(max));
const between = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const wholeUpTo = (max: number) => v.pipe(between(1, max), v.integer());
const isWholeGrosze = (amount: number) => Number(amount.toFixed(2)) === amount;

/** Each field's rule, declared once for the forms and the backup reader. */
export const fields = {
  workplaceName: text(1, LIMITS.workplaceNameLength),
  color: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i)),
  hourlyRate: v.pipe(between(0, LIMITS.hourlyRate), v.check(isWholeGrosze)),
  lat: between(-LIMITS.latitude, LIMITS.latitude),
  lon: between(-LIMITS.longitude, LIMITS.longitude),
  radiusM: wholeUpTo(LIMITS.radiusM),
  templateLabel: text(0, LIMITS.templateLabelLength),
  startTime: v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
  durationMin: wholeUpTo(LIMITS.templateMinutes),
  note: v.pipe(v.string(), v.maxLength(LIMITS.noteLength)),
  monthlyLimitH: wholeUpTo(LIMITS.monthlyLimitHours),
  fullName: text(0, LIMITS.fullNameLength),
  licenseNo: text(0, LIMITS.licenseNoLength),
};
