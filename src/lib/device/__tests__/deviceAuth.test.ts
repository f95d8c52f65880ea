import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { expoDeviceAuth } from '../deviceAuth';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

it('is available on a phone with only a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);

  expect(await expoDeviceAuth.isAvailable()).toBe(true);
});

it('is not available on a phone with no lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await expoDeviceAuth.isAvailable()).toBe(false);
});

it('is not available when the phone cannot say', async () => {
  jest.mocked(getEnrolledLevelAsync).mockRejectedValue(new Error('Unavailable'));

  expect(await expoDeviceAuth.isAvailable()).toBe(false);
});

it('lets in a user whom the phone recognises', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await expoDeviceAuth.authenticate('Unlock Doba', 'Cancel')).toBe(true);
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock Doba',
    cancelLabel: 'Cancel',
  });
});

it('keeps out a user who cancels', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await expoDeviceAuth.authenticate('Unlock Doba', 'Cancel')).toBe(false);
});

it('keeps the user out when the prompt fails', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('No activity'));

  expect(await expoDeviceAuth.authenticate('Unlock Doba', 'Cancel')).toBe(false);
});
