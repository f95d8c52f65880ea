import { checkBackup } from '@/domain/backup/read';
import { writeBackup } from '@/domain/backup/write';

import { at, CLINIC, WARD } from './builders';
import versionOne from './fixtures/backup-v1.json';

/** A made-up October 2026, in the first format of the backup file. */
export const OCTOBER_TEXT = JSON.stringify(versionOne);

const { exportedAt, ...october } = checkBackup(versionOne).value;
export const OCTOBER = october;

export function aBackup({ settings = {}, ...records } = {}) {
  return {
    workplaces: [WARD, CLINIC],
    templates: [],
    entries: [],
    ...records,
    settings: {
      monthlyLimitH: 320,
      fullName: null,
      licenseNo: null,
      theme: 'system',
      zone: null,
      ...settings,
    },
  };
}

export function aBackupText(contents) {
  return writeBackup(aBackup(contents), at('2026-10-10T12:00'));
}
