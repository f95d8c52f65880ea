import {
  isDeleted,
  workplaceOf,
  type Entry,
  type Template,
  type Workplace,
} from '@/domain/records';
import type { TemplateHours } from '@/domain/templates';
import type { ZonedNow } from '@/domain/time/zone';

import { formatEntryTimes, formatHours } from './dates';
import { formatDuration } from './durations';
import type { Translate } from './translate';

export interface EntryContext extends ZonedNow {
  workplaces: Workplace[];
}

/** Marks a deleted workplace, because a new one may have the same name. */
export function nameWorkplace(t: Translate, workplace: Workplace): string {
  return isDeleted(workplace)
    ? t('common.deletedWorkplace', { name: workplace.name })
    : workplace.name;
}

/** "08:00–08:00, 24 h". The length tells a 24 h template from a 48 h one. */
export function describeHours(hours: TemplateHours): string {
  return `${formatHours(hours)}, ${formatDuration(hours.durationMin)}`;
}

/** "Day 07:30–15:05, 7 h 35 min" */
export function nameTemplate(template: TemplateHours & Pick<Template, 'label'>): string {
  return `${template.label} ${describeHours(template)}`.trim();
}

/** The chosen workplace's name, or "All workplaces". */
export function nameWorkplaceOrAll(t: Translate, workplace: Workplace | null): string {
  return workplace ? nameWorkplace(t, workplace) : t('common.allWorkplaces');
}

/** "Ward A, Wed 21 Oct 07:30–15:05" */
export function nameEntry(t: Translate, entry: Entry, context: EntryContext): string {
  return `${workplaceOf(entry, context.workplaces).name}, ${formatEntryTimes(t, entry, context)}`;
}
