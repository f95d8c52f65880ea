import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** The phone's own lock: biometrics or the device passcode. Neither method throws. */
export interface DeviceAuth {
  isAvailable(): Promise<boolean>;
  authenticate(prompt: string, cancelLabel: string): Promise<boolean>;
}

export const expoDeviceAuth: DeviceAuth = {
  async isAvailable() {
    try {
      // `isEnrolledAsync` would overlook a phone that has only a passcode.
      return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
    } catch {
      return false;
    }
  },

  async authenticate(prompt, cancelLabel) {
    try {
      return (await authenticateAsync({ promptMessage: prompt, cancelLabel })).success;
    } catch {
      return false;
    }
  },
};
