import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, Appearance } from 'react-native';

import type { ThemeChoice } from '@/domain/settings';

export interface Display {
  /** Makes the system's own parts follow the app's theme: pickers, alerts and the keyboard. */
  setTheme(theme: ThemeChoice): void;
  hideSplash(): void;
  /** Queues the text for the screen reader. */
  announce(text: string): void;
}

export const nativeDisplay: Display = {
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  hideSplash: () => SplashScreen.hide(),
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
};
