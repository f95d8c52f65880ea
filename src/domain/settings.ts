import type { Instant } from './time/instant';
import type { Zone } from './time/zone';

export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface Settings {
  monthlyLimitH: number;
  theme: ThemeChoice;
  fullName: string | null;
  licenseNo: string | null;
  /** Days are counted in this zone: the phone's when work last started. Null until the first launch. */
  zone: Zone | null;
  /** The last Start's entry, and the zone that comes back if that entry is deleted. */
  lastStart: { entryId: string; zoneBefore: Zone } | null;
  notifyRunning: boolean;
  remindStart: boolean;
  remindStop: boolean;
  remindBackup: boolean;
  locationEnabled: boolean;
  lastBackupAt: Instant | null;
  backupBannerDismissedAt: Instant | null;
  /** The ends of entries that were stopped far too late, until the user confirms them. */
  lateStops: Instant[];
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
  zone: null,
  lastStart: null,
  notifyRunning: true,
  remindStart: false,
  remindStop: false,
  remindBackup: true,
  locationEnabled: false,
  lastBackupAt: null,
  backupBannerDismissedAt: null,
  lateStops: [],
  pinSet: false,
  pinWrongTries: 0,
  pinLastWrongAt: null,
  pinResetRequestedAt: null,
};
