import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Moment } from '@/domain/time/zone';
import type { Services } from '@/lib/device/services';
import { chooseLanguage, translators, type Translate } from '@/lib/i18n/translate';
import { createQueue, type Queue } from '@/lib/queue';
import { createDatabase, type Database } from '@/lib/storage/database';

import { INITIAL_STATE, type AppState } from './state';

/** What every action takes as its first argument. */
export interface App {
  services: Services;
  store: StoreApi<AppState>;
  database: Database;
  notificationQueue: Queue;
}

export function createApp(services: Services): App {
  return {
    services,
    store: createStore(() => ({
      ...INITIAL_STATE,
      ...readMoment(services),
      t: readLanguage(services),
    })),
    database: createDatabase(services.openDatabase),
    notificationQueue: createQueue(),
  };
}

export function readMoment({ clock }: Services): Moment {
  return { now: clock.now(), zone: clock.zone() };
}

export function readLanguage(services: Services): Translate {
  return translators[chooseLanguage(services.languageTags())];
}

/** For work whose failure must not stop the caller. It is logged, and the result is undefined. */
export async function attempt<T>(app: App, work: () => Promise<T>): Promise<T | undefined> {
  try {
    return await work();
  } catch (error) {
    app.services.logFailure(error);
    return undefined;
  }
}

export function waitUntil({ store }: App, isMet: (state: AppState) => boolean): Promise<void> {
  return new Promise((resolve) => {
    if (isMet(store.getState())) return resolve();
    const unsubscribe = store.subscribe((state) => {
      if (!isMet(state)) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Until the app is in front and unlocked. */
export function waitForUser(app: App): Promise<void> {
  return waitUntil(app, ({ isInFront, isLocked }) => isInFront && !isLocked);
}
