import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ZonedNow } from '@/domain/time/zone';

import type { AppRuntime } from '../store/runtime';
import type { StoreState } from '../store/state';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('This component must be inside <App>');
  return runtime;
}

/** The named parts of the store. The component renders again only when one of them changes. */
export function useStoreState<Key extends keyof StoreState>(...keys: Key[]): Pick<StoreState, Key> {
  const pick = (state: StoreState) =>
    Object.fromEntries(keys.map((key) => [key, state[key]])) as Pick<StoreState, Key>;
  return useStore(useRuntime().store, useShallow(pick));
}

/** Follows the minute. */
export function useZonedNow(): ZonedNow {
  return useStoreState('now', 'zone');
}
