import {
  differs,
  revise,
  tombstone,
  type Stamper,
  type StoredRecord,
  type Template,
  type Workplace,
} from './records';
import type { Instant } from './time/instant';

export type WorkplaceFields = Omit<Workplace, keyof StoredRecord | 'createdAt'>;

export type TemplateFields = Pick<Template, 'label' | 'startTime' | 'durationMin'> & {
  /** Null until the template is saved. */
  id: string | null;
};

export function addWorkplace(fields: WorkplaceFields, { now, newId }: Stamper): Workplace {
  return { ...fields, id: newId(), createdAt: now, updatedAt: now, deletedAt: null };
}

/** An unchanged record keeps its stamp, so that it cannot beat a real change in a merge. */
export function reviseIfChanged<T extends StoredRecord>(
  record: T,
  wanted: Partial<T>,
  now: Instant,
): T {
  return differs<Partial<T>>(record, wanted) ? revise<T>(record, wanted, now) : record;
}

/** The records that turn a workplace's `stored` templates into the `wanted` ones. */
export function reviseTemplates(
  workplaceId: string,
  stored: Template[],
  wanted: TemplateFields[],
  { now, newId }: Stamper,
): Template[] {
  const kept = wanted.map(({ id, label, startTime, durationMin }) => {
    const fields = { label, startTime, durationMin };
    const existing = stored.find((template) => template.id === id);
    return existing
      ? reviseIfChanged(existing, fields, now)
      : { ...fields, id: newId(), workplaceId, updatedAt: now, deletedAt: null };
  });
  const dropped = stored.filter((template) => !wanted.some(({ id }) => id === template.id));
  return [...kept, ...dropped.map((template) => tombstone(template, now))];
}
