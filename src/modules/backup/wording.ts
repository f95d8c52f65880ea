import type { Copies } from '@/domain/backup/changes';
import type { SkippedEntry } from '@/domain/backup/restore';
import { minutesWorked } from '@/domain/counting';
import {
  isDeleted,
  workplaceOf,
  type Entry,
  type Template,
  type Workplace,
} from '@/domain/records';
import { dayAt } from '@/domain/time/zone';
import { formatEntryTimes, formatNearDay } from '@/lib/i18n/dates';
import { formatDuration } from '@/lib/i18n/durations';
import { describeEarlierRates, formatRate } from '@/lib/i18n/money';
import { nameTemplate, nameWorkplace, type EntryContext } from '@/lib/i18n/names';
import type { Translate } from '@/lib/i18n/translate';

// Puts the rows of a restore's summary into words.

export type AnyRecord = Entry | Template | Workplace;

export interface WordingContext extends EntryContext {
  t: Translate;
}

export interface RowWording {
  color: string;
  title: string;
  /** `replaced` is struck through, before the text that takes its place. */
  lines: { label?: string; replaced?: string; text: string }[];
  /** What the phone's total gains or loses. */
  minutes?: number;
}

interface Description {
  color: string;
  title: string;
  /** The first is always shown. The others are shown only where two copies differ in them. */
  fields: { label?: string; text: string }[];
}

/** Names a record, with an optional remark below. */
export function plainRow(record: AnyRecord, context: WordingContext, remark?: string): RowWording {
  const { fields, ...heading } = describe(record, context);
  return { ...heading, lines: [...fields.slice(0, 1), ...(remark ? [{ text: remark }] : [])] };
}

export function deletedRow(record: AnyRecord, context: WordingContext): RowWording {
  return { ...plainRow(record, context), minutes: -minutesOf(record, context.now) };
}

export function changedRow(copies: Copies<AnyRecord>, context: WordingContext): RowWording {
  const { fields, ...heading } = describe(copies.winner, context);
  const losing = describe(copies.loser, context, copies.winner).fields;
  const lines = fields.flatMap((field, index) => {
    const replaced = losing[index]?.text;
    if (replaced !== field.text) return [{ ...field, replaced }];
    return index === 0 ? [field] : [];
  });
  const minutes = minutesOf(copies.winner, context.now) - minutesOf(copies.loser, context.now);
  return { ...heading, lines, minutes };
}

export function joinedRow(copies: Copies<Workplace>, context: WordingContext): RowWording {
  const { color, title, lines } = changedRow(copies, context);
  const differences = lines.filter(({ replaced }) => replaced !== undefined);
  return { color, title, lines: [{ text: context.t('restore.joined') }, ...differences] };
}

export function keptRow(copies: Copies<AnyRecord>, context: WordingContext): RowWording {
  const { t } = context;
  if (isDeleted(copies.winner)) return plainRow(copies.loser, context, t('restore.staysDeleted'));

  const { color, title, lines } = changedRow(copies, context);
  return {
    color,
    title,
    lines: lines.map(({ label, replaced, text }) => ({
      label,
      text: replaced === undefined ? text : t('restore.inBackup', { own: text, inFile: replaced }),
    })),
  };
}

export function skippedRow(
  { entry, blockedBy }: SkippedEntry,
  context: WordingContext,
): RowWording {
  const { t, workplaces } = context;
  if (!blockedBy) return plainRow(entry, context, t('restore.justStarted'));

  const text = t('restore.overlaps', {
    times: formatTimes(entry, entry, context),
    workplace: nameWorkplace(t, workplaceOf(blockedBy, workplaces)),
    otherTimes: formatTimes(blockedBy, entry, context),
  });
  return { ...plainRow(entry, context), lines: [{ text }] };
}

function isEntry(record: AnyRecord): record is Entry {
  return 'start' in record;
}

function minutesOf(record: AnyRecord, now: number): number {
  return isEntry(record) ? minutesWorked(record, now) : 0;
}

/** `inTitle` is the copy that the row's title names. */
function describe(record: AnyRecord, context: WordingContext, inTitle = record): Description {
  if (isEntry(record)) return describeEntry(record, isEntry(inTitle) ? inTitle : record, context);
  return 'name' in record ? describeWorkplace(record, context) : describeTemplate(record, context);
}

function describeEntry(entry: Entry, inTitle: Entry, context: WordingContext): Description {
  const { t, workplaces } = context;
  const workplace = workplaceOf(entry, workplaces);
  const name = nameWorkplace(t, workplace);
  return {
    color: workplace.color,
    title: `${name}, ${formatStartDay(entry, context)}`,
    fields: [
      { text: formatTimes(entry, inTitle, context) },
      { label: t('entries.workplace'), text: name },
      { label: t('entries.note'), text: entry.note || t('restore.none') },
      { label: t('restore.marker'), text: t(`entries.${entry.origin}`) },
    ],
  };
}

function describeWorkplace(workplace: Workplace, { t }: WordingContext): Description {
  const { name, color, hourlyRate, lat, lon, radiusM } = workplace;
  const none = t('restore.none');
  const earlier = describeEarlierRates(t, workplace);
  return {
    color,
    title: name,
    fields: [
      { text: t('entries.workplace') },
      { label: t('workplaces.name'), text: name },
      { label: t('restore.rate'), text: formatRate(t, hourlyRate) },
      { label: t('restore.earlierRates'), text: earlier.join(', ') || none },
      { label: t('workplaces.color'), text: color },
      { label: t('restore.location'), text: lat === null ? none : `${lat}, ${lon} (${radiusM} m)` },
    ],
  };
}

function describeTemplate(template: Template, { t, workplaces }: WordingContext): Description {
  const workplace = workplaceOf(template, workplaces);
  const name = nameWorkplace(t, workplace);
  return {
    color: workplace.color,
    title: name,
    fields: [
      { label: t('restore.template'), text: nameTemplate(template) },
      { label: t('entries.duration'), text: formatDuration(template.durationMin) },
      { label: t('entries.workplace'), text: name },
    ],
  };
}

function formatStartDay({ start }: Entry, context: WordingContext): string {
  return formatNearDay(context.t, dayAt(start, context.zone), context);
}

/** "07:30–15:05". The start's date is left out when the row's title already gives it. */
function formatTimes(entry: Entry, inTitle: Entry, context: WordingContext): string {
  const times = formatEntryTimes(context.t, entry, context);
  const titleDay = `${formatStartDay(inTitle, context)} `;
  const isTitleDay = dayAt(entry.start, context.zone) === dayAt(inTitle.start, context.zone);
  return isTitleDay ? times.replace(titleDay, '') : times;
}
