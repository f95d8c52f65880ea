import * as SecureStore from 'expo-secure-store';

import { securePinVault } from '../pinVault';

const mockItems = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(async (key: string) => mockItems.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => mockItems.set(key, value)),
  deleteItemAsync: jest.fn(async (key: string) => mockItems.delete(key)),
}));

const secret = { salt: '0a1b', hash: '2c3d' };

beforeEach(() => mockItems.clear());

it('reads back what was written', async () => {
  await securePinVault.write(secret);

  expect(await securePinVault.read()).toEqual(secret);
});

it('holds nothing once cleared', async () => {
  await securePinVault.write(secret);
  await securePinVault.clear();

  expect(await securePinVault.read()).toBeNull();
});

it('keeps the secret from moving to another device', async () => {
  await securePinVault.write(secret);

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('pin', expect.any(String), {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

it('does not take a failing store for "no PIN"', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keystore is locked'));

  await expect(securePinVault.read()).rejects.toThrow('Keystore is locked');
});

it('does not take a damaged secret for "no PIN"', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValueOnce('{"salt":"0a1b"}');

  await expect(securePinVault.read()).rejects.toThrow();
});
