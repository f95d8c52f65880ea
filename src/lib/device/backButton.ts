import { BackHandler } from 'react-native';

/** Android's back button or gesture. */
export interface BackButton {
  /** Only the latest listener gets the press. Returns a function that unsubscribes. */
  intercept(listener: () => void): () => void;
  leaveApp(): void;
}

export const hardwareBackButton: BackButton = {
  intercept(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  leaveApp: () => BackHandler.exitApp(),
};
