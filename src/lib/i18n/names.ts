import { isDeleted, type Template, type Workplace } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import type { TemplateHours } from '@/domain/templates';
import { dayAt, type Zone } from '@/domain/time/zone';

import { formatDay, formatHours } from './dates';
import type { Translate } from './translate';

/** For a list to choose from, where a deleted workplace may stand beside a new one of its name. */
export function nameWorkplace(t: Translate, workplace: Workplace): string {
  return !isDeleted(workplace)
    ? workplace.name
    : t('common.deletedWorkplace', { name: workplace.name });
}

/** "Day 07:30–15:05" */
export function nameTemplate(template: TemplateHours & Pick<Template, 'label'>): string {
  return `${template.label} ${formatHours(template)}`.trim();
}

export function describeLastBackup(t: Translate, { lastBackupAt }: Settings, zone: Zone): string {
  if (lastBackupAt === null) return t('backup.never');
  return t('backup.last', { date: formatDay(t, dayAt(lastBackupAt, zone), 'date') });
}
