import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { hardwareBackButton } from '@/lib/device/backButton';
import { deviceClock } from '@/lib/device/clock';
import { expoCrypto } from '@/lib/device/crypto';
import { expoDeviceAuth } from '@/lib/device/deviceAuth';
import { nativeDialogs } from '@/lib/device/dialogs';
import { nativeDisplay } from '@/lib/device/display';
import { createExpoNotifier } from '@/lib/device/expoNotifier';
import { expoFiles } from '@/lib/device/files';
import { storedFlags } from '@/lib/device/flags';
import { expoHaptics } from '@/lib/device/haptics';
import { expoLocator } from '@/lib/device/locator';
import { NativePicker } from '@/lib/device/picker';
import { securePinVault } from '@/lib/device/pinVault';
import { appStatePresence } from '@/lib/device/presence';
import { nativeAppSwitcher } from '@/lib/device/privacy';
import { sqliteFile } from '@/lib/device/sqlite';
import { startLifecycle } from '@/state/store/lifecycle';
import { createRuntime } from '@/state/store/runtime';

// eslint-disable-next-line no-console -- The one place that writes to the device's log.
const logFailure = (error: unknown) => console.warn(error);

const runtime = createRuntime({
  languageTags: () => getLocales().map((locale) => locale.languageTag),
  logFailure,
  appSwitcher: nativeAppSwitcher,
  backButton: hardwareBackButton,
  clock: deviceClock,
  crypto: expoCrypto,
  databaseFile: sqliteFile,
  deviceAuth: expoDeviceAuth,
  dialogs: nativeDialogs,
  display: nativeDisplay,
  files: expoFiles,
  flags: storedFlags,
  haptics: expoHaptics,
  locator: expoLocator,
  notifier: createExpoNotifier(logFailure),
  pinVault: securePinVault,
  presence: appStatePresence,
  Picker: NativePicker,
});

void preventAutoHideAsync();
startLifecycle(runtime);
registerRootComponent(() => createElement(App, { runtime }));
