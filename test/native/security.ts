import { createHash, randomFillSync, randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

const SECURITY_LEVEL = { none: 0, passcode: 1 };

/** Secure storage, the phone's screen lock, its random numbers, and Doba's own native module. */
export class NativeSecurity {
  keychain = new Map();
  screenLock: keyof typeof SECURITY_LEVEL = 'passcode';
  isPreviewHidden = false;
  /** On Android the manifest sees to this. */
  isDatabaseInCloudBackup = Platform.OS === 'ios';

  modules() {
    return {
      ExpoSecureStore: {
        WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
        getValueWithKeyAsync: async (key) => this.keychain.get(key)?.value ?? null,
        setValueWithKeyAsync: async (value, key, options) => {
          this.keychain.set(key, { value, ...options });
        },
        deleteValueWithKeyAsync: async (key) => void this.keychain.delete(key),
      },
      ExpoLocalAuthentication: {
        getEnrolledLevelAsync: async () => SECURITY_LEVEL[this.screenLock],
        authenticateAsync: async () =>
          this.screenLock === 'none'
            ? { success: false, error: 'not_enrolled' }
            : { success: true },
      },
      ExpoCrypto: {
        randomUUID: () => randomUUID(),
        getRandomValues: randomFillSync,
        digestStringAsync: async (algorithm, text, { encoding }) =>
          createHash(algorithm).update(text).digest(encoding),
      },
      DobaPrivacy: Platform.select({
        android: { setPreviewHidden: async (isHidden) => void (this.isPreviewHidden = isHidden) },
        ios: {
          excludeDatabaseFromCloudBackup: async () => void (this.isDatabaseInCloudBackup = false),
        },
      }),
    };
  }
}
