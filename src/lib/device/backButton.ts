import { BackHandler } from 'react-native';

/** Android's back button or gesture. */
export interface BackButton {
  /** The latest listener takes the press, and nothing else gets it. The result unsubscribes. */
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
