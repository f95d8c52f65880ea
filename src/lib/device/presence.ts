import { AppState } from 'react-native';

export interface Presence {
  /** Reports leaving and entering the foreground. Returns a function that unsubscribes. */
  subscribe(listener: (isInFront: boolean) => void): () => void;
}

export const appStatePresence: Presence = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
