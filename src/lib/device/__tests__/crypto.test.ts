import { expoCrypto } from '../crypto';

jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (length: number) => Uint8Array.from({ length }, (_, index) => index),
}));

it('makes a salt of 16 bytes, with two hex digits for each', async () => {
  expect(await expoCrypto.newSalt()).toBe('000102030405060708090a0b0c0d0e0f');
});
