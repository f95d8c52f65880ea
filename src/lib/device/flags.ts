import AsyncStorage from '@react-native-async-storage/async-storage';

type Flag = 'onboardingDone';

export interface Flags {
  isSet(flag: Flag): Promise<boolean>;
  set(flag: Flag): Promise<void>;
}

export const storedFlags: Flags = {
  isSet: async (flag) => (await AsyncStorage.getItem(flag)) === 'true',
  set: (flag) => AsyncStorage.setItem(flag, 'true'),
};
