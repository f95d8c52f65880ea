import { isDeleted, type Template, type Workplace } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import type { TemplateHours } from '@/domain/templates';
import { dayAt, type Zone } from '@/domain/time/zone';

import { formatDay, formatHours } from './dates';
import { formatDuration } from './durations';
import type { Translate } from './translate';

/** Marks a deleted workplace, because a new one may have the same name. */
export function nameWorkplace(t: Translate, workplace: Workplace): string {
  return !isDeleted(workplace)
    ? workplace.name
    : t('common.deletedWorkplace', { name: workplace.name });
}

/** "08:00–08:00, 24 h". The length tells a 24 h template from a 48 h one. */
export function describeHours(hours: TemplateHours): string {
  return `${formatHours(hours)}, ${formatDuration(hours.durationMin)}`;
}

/** "Day 07:30–15:05, 7 h 35 min" */
export function nameTemplate(template: TemplateHours & Pick<Template, 'label'>): string {
  return `${template.label} ${describeHours(template)}`.trim();
}

export function describeLastBackup(t: Translate, { lastBackupAt }: Settings, zone: Zone): string {
  if (lastBackupAt === null) return t('backup.never');
  return t('backup.last', { date: formatDay(t, dayAt(lastBackupAt, zone), 'date') });
}
