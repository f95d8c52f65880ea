import { QueryCache, QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ZonedNow } from '@/domain/time/zone';
import type { Services } from '@/lib/device/services';
import { chooseLanguage } from '@/lib/i18n/languages';
import { createTranslate } from '@/lib/i18n/translate';
import { createQueue, type Queue } from '@/lib/queue';
import { createDatabase, type Database } from '@/lib/storage/database';

import { emptyOverview } from './overview';
import { INITIAL_STATE, type StoreState } from './state';

/** What every action takes as its first argument. */
export interface AppRuntime {
  services: Services;
  store: StoreApi<StoreState>;
  database: Database;
  queryClient: QueryClient;
  notificationQueue: Queue;
}

export function createRuntime(services: Services): AppRuntime {
  return {
    services,
    store: createStore(() => ({
      ...INITIAL_STATE,
      ...emptyOverview(services.clock),
      t: createTranslate(chooseLanguage(services.languageTags())),
    })),
    database: createDatabase(() => services.databaseFile.open()),
    queryClient: new QueryClient({
      queryCache: new QueryCache({ onError: (error) => services.logFailure(error) }),
      // The queries read SQLite, so they need no network, and only a write makes them stale.
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
      },
    }),
    notificationQueue: createQueue(),
  };
}

export function readZonedNow({ services, store }: AppRuntime): ZonedNow {
  return { now: services.clock.now(), zone: store.getState().zone };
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

/** Resolves once the app is in front and unlocked. */
export function waitForUser(runtime: AppRuntime): Promise<void> {
  return waitUntil(runtime, ({ isInFront, isLocked }) => isInFront && !isLocked);
}
