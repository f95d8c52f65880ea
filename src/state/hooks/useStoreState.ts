import { createContext, use, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { ZonedNow } from '@/domain/time/zone';
import type { StartFacts } from '@/domain/work/startOptions';

import { useRuntime } from './useRuntime';
import type { StoreState } from '../store/state';

/** A hidden tab follows neither the store nor its queries. It renders afresh when it is shown. */
export const HiddenTabContext = createContext(false);

const neverSubscribe = () => () => {};

/** The named parts of the store. The component renders again only when one of them changes. */
export function useStoreState<Key extends keyof StoreState>(...keys: Key[]): Pick<StoreState, Key> {
  const { store } = useRuntime();
  const isHidden = use(HiddenTabContext);
  const pick = useShallow(
    (state: StoreState) =>
      Object.fromEntries(keys.map((key) => [key, state[key]])) as Pick<StoreState, Key>,
  );
  return useSyncExternalStore(isHidden ? neverSubscribe : store.subscribe, () =>
    pick(store.getState()),
  );
}

/** Changes once a minute. */
export function useZonedNow(): ZonedNow {
  return useStoreState('now', 'zone');
}

/** What the rules about habits and start options take. */
export function useHistory(): StartFacts {
  return useStoreState(
    'now',
    'zone',
    'phoneZone',
    'workplaces',
    'templates',
    'recent',
    'lastEntries',
    'latest',
  );
}
