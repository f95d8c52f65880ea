import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Instant } from '@/domain/time/instant';

/** A PIN reset is known by the time at which it was requested. */
type Flag = 'onboardingDone' | `pinResetCancelled:${Instant}`;

export interface Flags {
  isSet(flag: Flag): Promise<boolean>;
  set(flag: Flag): Promise<void>;
  clear(flag: Flag): Promise<void>;
}

export const storedFlags: Flags = {
  isSet: async (flag) => (await AsyncStorage.getItem(flag)) === 'true',
  set: (flag) => AsyncStorage.setItem(flag, 'true'),
  clear: (flag) => AsyncStorage.removeItem(flag),
};
