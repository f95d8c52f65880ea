import { checkBackup } from '@/domain/backup/read';
import { writeBackup } from '@/domain/backup/write';

import { at, CLINIC, WARD } from './builders';
import withRates from './fixtures/backup-v1-with-rates.json';
import versionOne from './fixtures/backup-v1.json';

/** A made-up October 2026, in the first format of the backup file. */
export const OCTOBER_TEXT = JSON.stringify(versionOne);

const { exportedAt, ...october } = checkBackup(versionOne).value;
export const OCTOBER = october;

/** The same Ward A after a raise from November on, with the optional keys for rates and the zone. */
export const WITH_RATES_TEXT = JSON.stringify(withRates);

export function aBackup({ settings = {}, ...records } = {}) {
  return {
    exportedAt: at('2026-10-10T12:00'),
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
  const backup = aBackup(contents);
  return writeBackup(backup, backup.exportedAt);
}
