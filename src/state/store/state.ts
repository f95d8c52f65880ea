import type { BackupFile } from '@/domain/backup/read';
import type { RestoreSummary } from '@/domain/backup/restore';
import type { Entry, Template, Workplace } from '@/domain/records';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Instant } from '@/domain/time/instant';
import type { ZonedNow } from '@/domain/time/zone';
import type { EndRequest } from '@/domain/work/ending';
import type { History } from '@/domain/work/history';
import type { StartRequest } from '@/domain/work/starting';
import type { NotificationAccess } from '@/lib/device/notifier';
import type { Translate } from '@/lib/i18n/translate';

/** The part of the database that is kept in memory. Its size does not grow with history. */
export interface Overview {
  /** Deleted ones too, because their entries still count. */
  workplaces: Workplace[];
  templates: Template[];
  settings: Settings;
  latest: Entry | null;
  running: Entry | null;
  /** The entries that touch this month or the last two weeks. */
  recent: Entry[];
  histories: Map<string, History>;
  firstStart: Instant | null;
}

/** A request to end one running entry, and for a Switch, to start the next. */
export interface StopRequest extends EndRequest {
  entryId: string;
  next?: StartRequest;
}

/** What a Start, Stop or Switch did, which is all that Undo needs. */
export interface WorkChange {
  wasRunning: Entry | null;
  saved: Entry[];
}

export interface Toast {
  text: string;
  isError?: boolean;
  undo?: WorkChange;
  /** An entry that the toast offers to open. */
  entry?: Entry;
}

type WorkSheet =
  { kind: 'start' } | { kind: 'switch' } | { kind: 'finish'; running: Entry; ending: StopRequest };

export type PendingScreen = { screen: 'Home' } | { screen: 'Entry'; entry: Entry };

/** What the Restore screen shows: a file that waits for a yes, or what restoring it did. */
export type Restore = { backup: BackupFile } | { outcome: RestoreSummary };

export type ExportMethod = 'share' | 'save';

export interface StoreState extends Overview, ZonedNow {
  status: 'opening' | 'ready' | 'unreadable' | 'fromNewerVersion';
  t: Translate;
  /** Goes up with each write, so that screens with a query of their own read again. */
  revision: number;
  onboardingDone: boolean;
  isInFront: boolean;
  isLocked: boolean;
  notificationAccess: NotificationAccess;
  /** While this is above zero, Start, Stop, Switch and Undo ignore taps. */
  tapHolds: number;
  toast: (Toast & { postedAt: Instant }) | null;
  sheet: WorkSheet | null;
  /** A screen that an action wants shown. Navigation goes there once the app is unlocked. */
  pendingScreen: PendingScreen | null;
  /** The button whose file is being made. */
  exporting: ExportMethod | null;
  restore: Restore | null;
}

export const INITIAL_STATE: Omit<StoreState, keyof ZonedNow | 't'> = {
  workplaces: [],
  templates: [],
  settings: DEFAULT_SETTINGS,
  latest: null,
  running: null,
  recent: [],
  histories: new Map(),
  firstStart: null,
  status: 'opening',
  revision: 0,
  onboardingDone: false,
  isInFront: true,
  isLocked: false,
  notificationAccess: 'askable',
  tapHolds: 0,
  toast: null,
  sheet: null,
  pendingScreen: null,
  exporting: null,
  restore: null,
};
