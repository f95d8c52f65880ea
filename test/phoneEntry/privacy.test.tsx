import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { control, enterPin, installAndFinishGuide, PIN, restartApp, setPin, tap } from './user';

async function aLockedApp() {
  const phone = await installAndFinishGuide('2026-10-23T07:30');
  await tap('Start Ward A now');
  await setPin();
  await restartApp(phone);
  return phone;
}

it('opens for the right PIN, and not for a wrong one', async () => {
  await aLockedApp();

  await enterPin('1357');
  expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();

  await enterPin(PIN);
  expect(control('Stop')).toBeOnTheScreen();
});

it('removes a forgotten PIN with the phone’s passcode, and keeps the work', async () => {
  const phone = await aLockedApp();

  await tap('Forgot PIN');
  await tap('Use the phone’s screen lock');
  await restartApp(phone);

  expect(control('Stop')).toBeOnTheScreen();
  expect(phone.security.keychain.size).toBe(0);
});

it('stores only a salt and a hash of the PIN, for this device only', async () => {
  const { security } = await aLockedApp();

  expect([...security.keychain.values()]).toEqual([
    {
      value: expect.stringMatching(/^{"salt":"[\da-f]{32}","hash":"[\da-f]{64}"}$/),
      keychainAccessible: 'this device only',
    },
  ]);
});

if (Platform.OS === 'android') {
  it('hides a locked app from the app switcher', async () => {
    const { security } = await aLockedApp();

    expect(security.isPreviewHidden).toBe(true);
  });
} else {
  it('keeps the database out of iCloud', async () => {
    const { security } = await installAndFinishGuide('2026-10-23T07:30');

    expect(security.isDatabaseInCloudBackup).toBe(false);
  });
}
