import { AppState } from 'react-native';

export interface Presence {
  /** Tells when the app leaves the foreground and when it returns. The result unsubscribes. */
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
