import * as v from 'valibot';

import { checkLength } from '../entries/editing';
import { fields } from '../fields';
import { ORIGINS, type Entry, type Template, type Workplace } from '../records';
import { THEME_CHOICES } from '../settings';
import { BACKUP_FORMAT, BACKUP_VERSION, type BackupSettings, type EntryKey } from './backup';
import { readTimestamp } from './timestamp';
import { floorToMinute, type Instant } from '../time/instant';
import { isKnownZone } from '../time/zone';

const PAIR_OR_UNSTORABLE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g;

/** SQLite does not give back a NUL or half a surrogate pair as it got them. */
const storable = v.transform((text: string) =>
  text.replace(PAIR_OR_UNSTORABLE, (match) => (match.length === 2 ? match : '\uFFFD')),
);
/** For a time that is shown, and so needs a date in every zone. */
const inCalendar = v.check((time: Instant) => time >= Date.UTC(999, 0) && time < Date.UTC(3001, 0));

export const id = v.pipe(v.string(), v.minLength(1), v.maxLength(64), storable);
const timestamp = v.pipe(v.string(), v.transform(readTimestamp), v.number());
const minute = v.pipe(timestamp, v.transform(floorToMinute));
const stamps = { updatedAt: timestamp, deletedAt: v.nullable(timestamp) };
const nullIfEmpty = v.transform((text: string) => text || null);

const earlierRates = v.pipe(
  v.array(
    v.object({
      untilMonth: v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/)),
      hourlyRate: v.nullable(fields.hourlyRate),
    }),
  ),
  v.check((rates) => new Set(rates.map((rate) => rate.untilMonth)).size === rates.length),
  v.sortItems((a, b) => a.untilMonth.localeCompare(b.untilMonth)),
);

const workplace = v.object({
  id,
  name: v.pipe(fields.workplaceName, storable),
  color: fields.color,
  hourlyRate: v.nullable(fields.hourlyRate),
  earlierRates: v.nullish(earlierRates, null),
  lat: v.nullable(fields.lat),
  lon: v.nullable(fields.lon),
  radiusM: fields.radiusM,
  createdAt: timestamp,
  ...stamps,
} satisfies Record<keyof Workplace, unknown>);

const template = v.object({
  id,
  workplaceId: id,
  label: v.pipe(fields.templateLabel, storable),
  startTime: fields.startTime,
  durationMin: fields.durationMin,
  ...stamps,
} satisfies Record<keyof Template, unknown>);

const entry = v.pipe(
  v.object({
    id,
    workplaceId: id,
    startUtc: v.pipe(minute, inCalendar),
    endUtc: v.nullable(minute),
    origin: v.picklist(ORIGINS),
    note: v.pipe(fields.note, storable),
    createdAt: timestamp,
    ...stamps,
  } satisfies Record<EntryKey, unknown>),
  v.forward(
    // No rule about times applies to a tombstone, or to work that is still running.
    v.check(
      ({ startUtc: start, endUtc: end, deletedAt }) =>
        deletedAt !== null || end === null || checkLength({ start, end }) === null,
    ),
    ['endUtc'],
  ),
  v.transform((read): Entry => {
    const {
      id,
      workplaceId,
      startUtc: start,
      endUtc: end,
      origin,
      note,
      createdAt,
      updatedAt,
      deletedAt,
    } = read;
    return { id, workplaceId, start, end, origin, note, createdAt, updatedAt, deletedAt };
  }),
);

/** What every version of the file has. */
export const envelopeSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

export const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: v.pipe(timestamp, inCalendar),
  workplaces: v.array(workplace),
  templates: v.array(template),
  entries: v.array(entry),
  settings: v.object({
    monthlyLimitH: fields.monthlyLimitH,
    fullName: v.nullable(v.pipe(fields.fullName, nullIfEmpty)),
    licenseNo: v.nullable(v.pipe(fields.licenseNo, nullIfEmpty)),
    theme: v.picklist(THEME_CHOICES),
    // With no zone, or one that this device does not know, the device's own stays in force.
    zone: v.fallback(v.nullable(v.pipe(v.string(), v.check(isKnownZone))), null),
  } satisfies Record<keyof BackupSettings, unknown>),
});
