import {
  tombstone,
  updateIfChanged,
  withoutDeleted,
  type StoredRecord,
  type Template,
  type Workplace,
  type WriteContext,
} from './records';
import type { Instant } from './time/instant';

export type WorkplaceFields = Omit<Workplace, keyof StoredRecord | 'createdAt' | 'earlierRates'>;

export type TemplateFields = Pick<Template, 'label' | 'startTime' | 'durationMin'> & {
  /** Null until the template is saved. */
  id: string | null;
};

export function addWorkplace(fields: WorkplaceFields, { now, newId }: WriteContext): Workplace {
  return {
    ...fields,
    earlierRates: null,
    id: newId(),
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
}

/** Deleting a workplace clears its location. */
export function tombstoneWorkplace(workplace: Workplace, now: Instant): Workplace {
  return tombstone({ ...workplace, lat: null, lon: null }, now);
}

/** Letter case and spacing make no difference. */
export function isSameName(a: string, b: string): boolean {
  const plain = (name: string) => name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
  return plain(a) === plain(b);
}

/** The names that a workplace may not be given. It may always keep the one it has. */
export function takenNames(workplaces: Workplace[], edited: Workplace | undefined): string[] {
  return withoutDeleted(workplaces)
    .map(({ name }) => name)
    .filter((name) => !edited || !isSameName(name, edited.name));
}

/** The records that turn a workplace's `stored` templates into the `wanted` ones. */
export function updateTemplates(
  workplaceId: string,
  stored: Template[],
  wanted: TemplateFields[],
  { now, newId }: WriteContext,
): Template[] {
  const kept = wanted.map(({ id, label, startTime, durationMin }) => {
    const fields = { label, startTime, durationMin };
    const existing = stored.find((template) => template.id === id);
    return existing
      ? updateIfChanged(existing, fields, now)
      : { ...fields, id: newId(), workplaceId, updatedAt: now, deletedAt: null };
  });
  const dropped = stored.filter((template) => !wanted.some(({ id }) => id === template.id));
  return [...kept, ...dropped.map((template) => tombstone(template, now))];
}
