import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { expoDeviceAuth } from '../deviceAuth';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

it('finds the lock of a phone with only a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);

  expect(await expoDeviceAuth.hasScreenLock()).toBe(true);
});

it('says when the phone has no lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await expoDeviceAuth.hasScreenLock()).toBe(false);
});

it('assumes a lock when the phone cannot say', async () => {
  jest.mocked(getEnrolledLevelAsync).mockRejectedValue(new Error('Unavailable'));

  expect(await expoDeviceAuth.hasScreenLock()).toBe(true);
});

it('lets in a user whom the phone recognises', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await expoDeviceAuth.authenticate('Unlock Doba', 'Cancel')).toBe('passed');
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock Doba',
    cancelLabel: 'Cancel',
  });
});

it.each([
  'user_cancel',
  'app_cancel',
  'system_cancel',
  'user_fallback',
  'timeout',
  'authentication_failed',
  'lockout',
  'unknown: -1004, User interaction is required',
])('takes %s as a refusal', async (error) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await expoDeviceAuth.authenticate('Unlock Doba', 'Cancel')).toBe('refused');
});

it.each(['not_enrolled', 'passcode_not_set', 'not_available'])(
  'takes %s as an error',
  async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await expoDeviceAuth.authenticate('Unlock Doba', 'Cancel')).toBe('error');
  },
);

it('takes a prompt that throws as an error', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('No activity'));

  expect(await expoDeviceAuth.authenticate('Unlock Doba', 'Cancel')).toBe('error');
});
