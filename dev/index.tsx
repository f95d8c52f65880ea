import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';

import { App } from '@/App';
import { expoCrypto } from '@/lib/device/crypto';
import { storedFlags } from '@/lib/device/flags';
import { appStatePresence } from '@/lib/device/presence';
import type { Services } from '@/lib/device/services';

import { withDemoData } from './demo';
import {
  browserClock,
  browserDialogs,
  escapeKey,
  fixedLocator,
  localPinVault,
} from './standIns/basics';
import { BrowserPicker } from './standIns/BrowserPicker';
import { browserFiles } from './standIns/files';
import { createStripNotifier } from './standIns/notifier';

const nothing = () => Promise.resolve();

const services: Services = {
  openDatabase: () => openDatabaseAsync('doba.db'),
  languageTags: () => navigator.languages,
  logFailure: console.warn,
  appSwitcher: { setPreviewHidden: nothing },
  backButton: escapeKey,
  clock: browserClock,
  crypto: expoCrypto,
  deviceAuth: {
    isAvailable: () => Promise.resolve(true),
    authenticate: (prompt) => Promise.resolve(window.confirm(prompt)),
  },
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
const chosen = isDemo ? withDemoData(services) : services;

registerRootComponent(() => <App services={chosen} />);
