import { Alert } from 'react-native';

import { at, WARSAW } from '../builders';
import { AppProcess } from './appProcess';
import { NativeFiles } from './files';
import { NativeLocation } from './location';
import { NativeResponses } from './notificationResponses';
import { NativeNotifications } from './notifications';
import { NativeSecurity } from './security';
import { openMemorySqlite } from '../fakes/sqlite';

/**
 * Everything native that index.ts runs on. Doba's device code and the libraries' JavaScript are the
 * real ones. The phone keeps its state when the app is killed.
 */
export class NativePhone {
  app = new AppProcess(() => this.modules());
  notifications = new NativeNotifications(this.app);
  responses = new NativeResponses(this.app, this.notifications);
  files = new NativeFiles();
  location = new NativeLocation();
  security = new NativeSecurity();
  asyncStorage = new Map<string, string>();

  constructor(public sqlite) {
    jest.doMock('expo-sqlite', () => ({ openDatabaseAsync: async () => this.sqlite.connection }));
    jest.doMock('@react-native-async-storage/async-storage', () => ({
      getItem: async (key) => this.asyncStorage.get(key) ?? null,
      setItem: async (key, value) => void this.asyncStorage.set(key, value),
    }));
    // The user agrees to every question.
    jest.spyOn(Alert, 'alert').mockImplementation((_, __, buttons) => buttons.at(-1).onPress());
  }

  /** The user's own files stay, and so does the keychain, as on iOS. */
  async reinstallApp() {
    this.app.kill();
    this.asyncStorage.clear();
    this.sqlite = await openMemorySqlite();
  }

  private modules() {
    const parts = [this.notifications, this.responses, this.files, this.location, this.security];
    return Object.assign(...parts.map((part) => part.modules()), {
      ExpoLocalization: {
        getLocales: () => [{ languageTag: 'en-GB' }],
        getCalendars: () => [{ timeZone: WARSAW }],
      },
    });
  }
}

/** Doba has just been installed on it, and has not been opened. */
export async function aNativePhone(time: string) {
  const sqlite = await openMemorySqlite();
  jest.useFakeTimers({ now: at(time) });
  return new NativePhone(sqlite);
}
