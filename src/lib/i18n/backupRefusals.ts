import { BACKUP_VERSION } from '@/domain/backup/backup';
import type { BackupRefusal, RecordPlace } from '@/domain/backup/read';
import { fields } from '@/domain/fields';
import type { FieldName } from '@/domain/forms/parse';
import { LIMITS } from '@/domain/limits';
import { ORIGINS } from '@/domain/records';
import { THEME_CHOICES } from '@/domain/settings';

import { describeRule } from './fieldProblems';
import type { Translate } from './translate';

export const BACKUP_MEGABYTES = LIMITS.backupBytes / 1024 / 1024;

const TIMESTAMPS = ['startUtc', 'createdAt', 'updatedAt', 'deletedAt', 'exportedAt'];

export function explainBackupRefusal(t: Translate, refusal: BackupRefusal): string {
  switch (refusal.kind) {
    case 'tooLarge':
      return t('backupFile.tooLarge', { megabytes: BACKUP_MEGABYTES });
    case 'newerVersion':
      return t('backupFile.newerVersion', { version: refusal.version });
    case 'badField': {
      const { field, place } = refusal;
      const record = place ? nameRecord(t, place) : t('backupFile.file');
      return `${t('backupFile.badField', { record, field })} ${ruleOf(t, field)}`.trim();
    }
    case 'notRecord':
    case 'repeatedId':
    case 'unknownWorkplace':
      return t(`backupFile.${refusal.kind}`, { record: nameRecord(t, refusal.place) });
    default:
      return t(`backupFile.${refusal.kind}`);
  }
}

function nameRecord(t: Translate, { list, position, id }: RecordPlace): string {
  const record = t(`backupFile.${list}`, { position });
  return id === null ? record : `${record} (${id})`;
}

function ruleOf(t: Translate, field: string): string {
  if (TIMESTAMPS.includes(field)) return t('backupFile.timestamp');
  if (field === 'endUtc') return t('backupFile.end', { hours: LIMITS.entryHours });
  if (field === 'origin') return t('backupFile.oneOf', { choices: ORIGINS.join(', ') });
  if (field === 'theme') return t('backupFile.oneOf', { choices: THEME_CHOICES.join(', ') });
  if (field === 'version') return t('backupFile.version', { version: BACKUP_VERSION });
  if (field === 'earlierRates') return t('backupFile.earlierRates');
  if (field === 'name') return describeRule(t, 'workplaceName');
  return field in fields ? describeRule(t, field as FieldName) : '';
}
