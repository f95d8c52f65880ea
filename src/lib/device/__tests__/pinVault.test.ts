import { getItemAsync } from 'expo-secure-store';

import { securePinVault } from '../pinVault';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

it('does not take a failing store for "no PIN"', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('Keystore is locked'));

  await expect(securePinVault.read()).rejects.toThrow('Keystore is locked');
});

it('does not take a damaged secret for "no PIN"', async () => {
  getItemAsync.mockResolvedValueOnce('{"salt":"0a1b"}');

  await expect(securePinVault.read()).rejects.toThrow();
});
