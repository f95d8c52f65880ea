import type { Instant } from './time/instant';

export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface Settings {
  monthlyLimitH: number;
  theme: ThemeChoice;
  fullName: string | null;
  licenseNo: string | null;
  notifyRunning: boolean;
  remindStart: boolean;
  remindStop: boolean;
  remindBackup: boolean;
  locationEnabled: boolean;
  lastBackupAt: Instant | null;
  backupBannerDismissedAt: Instant | null;
  /** The PIN's salt and hash live in secure storage, never here. */
  pinSet: boolean;
  pinWrongTries: number;
  pinLastWrongAt: Instant | null;
  pinResetRequestedAt: Instant | null;
}

export const DEFAULT_SETTINGS: Settings = {
  monthlyLimitH: 320,
  theme: 'system',
  fullName: null,
  licenseNo: null,
  notifyRunning: true,
  remindStart: false,
  remindStop: false,
  remindBackup: true,
  locationEnabled: false,
  lastBackupAt: null,
  backupBannerDismissedAt: null,
  pinSet: false,
  pinWrongTries: 0,
  pinLastWrongAt: null,
  pinResetRequestedAt: null,
};
