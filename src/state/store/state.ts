import type { Channel, NotificationAccess } from '@/lib/device/notifier';
import type { Translate } from '@/lib/i18n/translate';

import type { LaunchStatus } from './launch';
import type { Overview } from './overview';
import type { PendingScreen } from './pendingScreen';
import type { PostedToast } from './toast';
import type { ExportMethod } from '../actions/exporting';
import type { Restore } from '../actions/restore';
import type { WorkSheet } from '../actions/sheets';

export interface StoreState extends Overview {
  status: LaunchStatus;
  t: Translate;
  onboardingDone: boolean;
  isInFront: boolean;
  isLocked: boolean;
  notificationAccess: NotificationAccess;
  blockedChannels: Channel[];
  toast: PostedToast | null;
  sheet: WorkSheet | null;
  /** A screen that an action wants shown. Navigation goes there once the app is unlocked. */
  pendingScreen: PendingScreen | null;
  /** The button whose file is being made. */
  exporting: ExportMethod | null;
  restore: Restore | null;
}

export const INITIAL_STATE: Omit<StoreState, keyof Overview | 't'> = {
  status: 'opening',
  onboardingDone: false,
  isInFront: true,
  isLocked: false,
  notificationAccess: 'askable',
  blockedChannels: [],
  toast: null,
  sheet: null,
  pendingScreen: null,
  exporting: null,
  restore: null,
};
