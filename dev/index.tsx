import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { expoCrypto } from '@/lib/device/crypto';
import { storedFlags } from '@/lib/device/flags';
import { appStatePresence } from '@/lib/device/presence';
import type { Services } from '@/lib/device/services';
import { startLifecycle } from '@/state/store/lifecycle';
import { createRuntime } from '@/state/store/runtime';

import { withDemoData } from './demo';
import {
  browserClock,
  browserDialogs,
  escapeKey,
  fixedLocator,
  localPinVault,
} from './standIns/basics';
import { BrowserPicker } from './standIns/BrowserPicker';
import { browserDatabaseFile } from './standIns/databaseFile';
import { browserDeviceAuth } from './standIns/deviceAuth';
import { browserFiles } from './standIns/files';
import { createStripNotifier } from './standIns/notifier';

const nothing = () => Promise.resolve();

const services: Services = {
  languageTags: () => navigator.languages,
  logFailure: console.warn,
  appSwitcher: { setPreviewHidden: nothing },
  backButton: escapeKey,
  clock: browserClock,
  crypto: expoCrypto,
  databaseFile: browserDatabaseFile('doba.db'),
  deviceAuth: browserDeviceAuth,
  dialogs: browserDialogs,
  display: { setTheme() {}, hideSplash() {}, announce() {} },
  files: browserFiles,
  flags: storedFlags,
  haptics: { tick: nothing },
  locator: fixedLocator,
  notifier: createStripNotifier(),
  pinVault: localPinVault,
  presence: appStatePresence,
  Picker: BrowserPicker,
};

const isDemo = new URLSearchParams(location.search).has('demo');
const runtime = createRuntime(isDemo ? withDemoData(services) : services);

startLifecycle(runtime);
registerRootComponent(() => <App runtime={runtime} />);
