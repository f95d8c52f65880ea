import { AppState } from 'react-native';

export interface Presence {
  /** Reports leaving and entering the foreground. Returns a function that unsubscribes. */
  subscribe(listener: (isInFront: boolean) => void): () => void;
}

export const appStatePresence: Presence = {
  subscribe(listener) {
    // A notification's button can launch the app straight into the background.
    if (AppState.currentState === 'background') listener(false);
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
