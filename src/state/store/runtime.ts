import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ZonedNow } from '@/domain/time/zone';
import type { Services } from '@/lib/device/services';
import { chooseLanguage, translators, type Translate } from '@/lib/i18n/translate';
import { createQueue, type Queue } from '@/lib/queue';
import { createDatabase, type Database } from '@/lib/storage/database';

import { INITIAL_STATE, type StoreState } from './state';

/** What every action takes as its first argument. */
export interface AppRuntime {
  services: Services;
  store: StoreApi<StoreState>;
  database: Database;
  notificationQueue: Queue;
}

export function createRuntime(services: Services): AppRuntime {
  return {
    services,
    store: createStore(() => ({
      ...INITIAL_STATE,
      ...readZonedNow(services),
      t: readLanguage(services),
    })),
    database: createDatabase(() => services.databaseFile.open()),
    notificationQueue: createQueue(),
  };
}

export function readZonedNow({ clock }: Services): ZonedNow {
  return { now: clock.now(), zone: clock.zone() };
}

export function readLanguage(services: Services): Translate {
  return translators[chooseLanguage(services.languageTags())];
}

/** For work whose failure must not stop the caller. It is logged, and the result is undefined. */
export async function tryOrLog<T>(
  runtime: AppRuntime,
  work: () => Promise<T>,
): Promise<T | undefined> {
  try {
    return await work();
  } catch (error) {
    runtime.services.logFailure(error);
    return undefined;
  }
}

export function waitUntil(
  { store }: AppRuntime,
  isMet: (state: StoreState) => boolean,
): Promise<void> {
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
export function waitForUser(runtime: AppRuntime): Promise<void> {
  return waitUntil(runtime, ({ isInFront, isLocked }) => isInFront && !isLocked);
}
