import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Moment } from '@/domain/time/zone';
import type { Translate } from '@/lib/i18n/translate';

import type { App } from '../store/runtime';
import type { AppState } from '../store/state';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('This component must be inside <App>');
  return app;
}

/** The named parts of the store. The component renders again only when one of them changes. */
export function useAppState<Key extends keyof AppState>(...keys: Key[]): Pick<AppState, Key> {
  const pick = (state: AppState) =>
    Object.fromEntries(keys.map((key) => [key, state[key]])) as Pick<AppState, Key>;
  return useStore(useApp().store, useShallow(pick));
}

export function useTranslate(): Translate {
  return useAppState('t').t;
}

/** Follows the minute. */
export function useMoment(): Moment {
  return useAppState('now', 'zone');
}
