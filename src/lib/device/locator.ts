import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { Position } from '@/domain/recognition';
import { accept, refuse, type Result } from '@/domain/result';

/** Neither method throws, and each times out 10 s after the permission prompt is answered. */
export interface Locator {
  /** Takes one fix, asking for permission if it is missing. */
  currentPosition(): Promise<Result<Position, 'denied' | 'imprecise' | 'noFix'>>;
  /** Hands the address to the phone's maps service. */
  findAddress(address: string): Promise<Result<Position, 'denied' | 'notFound'>>;
}

const TIMEOUT_MS = 10_000;
const WORST_ACCURACY_M = 1000;

export const expoLocator: Locator = {
  async currentPosition() {
    try {
      if (!(await ensurePermission())) return refuse('denied');
      const { coords } = await withTimeout(
        Location.getCurrentPositionAsync({
          // About 100 m is enough for a workplace, and comes quickly indoors, where GPS does not.
          accuracy: Location.Accuracy.Balanced,
          mayShowUserSettingsDialog: false,
        }),
      );
      // Approximate access also counts as granted, and its fix can be kilometres off.
      if ((coords.accuracy ?? 0) > WORST_ACCURACY_M) return refuse('imprecise');
      return accept({ lat: coords.latitude, lon: coords.longitude });
    } catch {
      return refuse('noFix');
    }
  },

  async findAddress(address) {
    try {
      // Only Android's geocoder needs the permission.
      if (Platform.OS === 'android' && !(await ensurePermission())) return refuse('denied');
      const [match] = await withTimeout(Location.geocodeAsync(address));
      return match ? accept({ lat: match.latitude, lon: match.longitude }) : refuse('notFound');
    } catch {
      return refuse('notFound');
    }
  },
};

/**
 * Leaves it to the system whether to show a prompt. On Android `canAskAgain` remembers the last
 * answer, so it stays false after the user chooses "Ask every time" in the phone's settings.
 */
async function ensurePermission(): Promise<boolean> {
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

function withTimeout<Value>(work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Timed out')), TIMEOUT_MS);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
