import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

export interface Crypto {
  /** A random UUID. */
  newId: () => string;
  /** Random bytes, in hex. */
  newSalt: () => Promise<string>;
  /** The digest of the text's UTF-8, in hex. */
  sha256: (text: string) => Promise<string>;
}

const SALT_BYTES = 16;

export const expoCrypto: Crypto = {
  newId: randomUUID,
  async newSalt() {
    const bytes = await getRandomBytesAsync(SALT_BYTES);
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
