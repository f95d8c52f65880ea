import * as SecureStore from 'expo-secure-store';
import * as v from 'valibot';

export interface PinSecret {
  salt: string;
  hash: string;
}

/** Each method throws when secure storage fails, and `read` also when the secret is damaged. */
export interface PinVault {
  read(): Promise<PinSecret | null>;
  write(secret: PinSecret): Promise<void>;
  clear(): Promise<void>;
}

/** One item holds both parts, so a failed write cannot pair a new salt with an old hash. */
const KEY = 'pin';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const secretSchema = v.object({ salt: v.string(), hash: v.string() });

export const securePinVault: PinVault = {
  async read() {
    const stored = await SecureStore.getItemAsync(KEY, OPTIONS);
    return stored === null ? null : v.parse(secretSchema, JSON.parse(stored));
  },
  write: (secret) => SecureStore.setItemAsync(KEY, JSON.stringify(secret), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
