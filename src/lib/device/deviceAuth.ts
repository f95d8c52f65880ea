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

/** These mean that the prompt cannot work. Whoever holds the phone can cause the other errors. */
const BROKEN_PROMPT: LocalAuthenticationError[] = [
  'not_enrolled',
  'not_available',
  'passcode_not_set',
  'no_space',
  'invalid_context',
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
      return BROKEN_PROMPT.includes(result.error) ? 'error' : 'refused';
    } catch {
      return 'error';
    }
  },
};
