import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

/** `refused`: the prompt was cancelled or turned the user away. `error`: the prompt did not work. */
export type DeviceAuthResult = 'passed' | 'refused' | 'error';

/** The phone's screen lock: biometrics or the device passcode. Neither method throws. */
export interface DeviceAuth {
  hasScreenLock(): Promise<boolean>;
  authenticate(prompt: string, cancelLabel: string): Promise<DeviceAuthResult>;
}

/** Anyone who holds the phone can cause these, so they do not mean that the prompt is broken. */
const REFUSALS: LocalAuthenticationError[] = [
  'user_cancel',
  'app_cancel',
  'system_cancel',
  'user_fallback',
  'timeout',
  'authentication_failed',
  'lockout',
];

export const expoDeviceAuth: DeviceAuth = {
  async hasScreenLock() {
    try {
      // `isEnrolledAsync` would overlook a phone that has only a passcode.
      return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
    } catch {
      // Assume a lock. If there is none, the prompt ends in an error.
      return true;
    }
  },

  async authenticate(prompt, cancelLabel) {
    try {
      const result = await authenticateAsync({ promptMessage: prompt, cancelLabel });
      if (result.success) return 'passed';
      return REFUSALS.includes(result.error) ? 'refused' : 'error';
    } catch {
      return 'error';
    }
  },
};
