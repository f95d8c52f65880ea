import type { ComponentType } from 'react';

import type { BackButton } from './backButton';
import type { Clock } from './clock';
import type { Crypto } from './crypto';
import type { DeviceAuth } from './deviceAuth';
import type { Dialogs } from './dialogs';
import type { Display } from './display';
import type { Files } from './files';
import type { Flags } from './flags';
import type { Haptics } from './haptics';
import type { Locator } from './locator';
import type { Notifier } from './notifier';
import type { PickerProps } from './picker';
import type { PinVault } from './pinVault';
import type { Presence } from './presence';
import type { AppSwitcher } from './privacy';
import type { DatabaseFile } from './sqlite';

/** Everything that the app needs from the phone. This is its only seam. */
export interface Services {
  /** The user's languages, most wanted first, as tags such as `pl-PL`. */
  languageTags: () => readonly string[];
  /** Notes a failure that the app has handled, for a developer to find. It stays on the device. */
  logFailure: (error: unknown) => void;
  appSwitcher: AppSwitcher;
  backButton: BackButton;
  clock: Clock;
  crypto: Crypto;
  databaseFile: DatabaseFile;
  deviceAuth: DeviceAuth;
  dialogs: Dialogs;
  display: Display;
  files: Files;
  flags: Flags;
  haptics: Haptics;
  locator: Locator;
  notifier: Notifier;
  pinVault: PinVault;
  presence: Presence;
  Picker: ComponentType<PickerProps>;
}
