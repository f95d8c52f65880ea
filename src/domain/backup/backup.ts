import type { Entry, Template, Workplace } from '../records';
import type { Settings } from '../settings';

export const BACKUP_FORMAT = 'worklog-backup';
export const BACKUP_VERSION = 1;

export interface Records {
  workplaces: Workplace[];
  templates: Template[];
  entries: Entry[];
}

/** An entry's keys in the file. */
export type EntryKey = Exclude<keyof Entry, 'start' | 'end'> | 'startUtc' | 'endUtc';

export type BackupSettings = Pick<
  Settings,
  'monthlyLimitH' | 'fullName' | 'licenseNo' | 'theme' | 'zone'
>;

/** All that a backup holds, tombstones included. */
export interface Backup extends Records {
  settings: BackupSettings;
}

export type RestoreMode = 'merge' | 'replace';
