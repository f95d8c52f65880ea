import { screen } from '@testing-library/react-native';

import { aPhoneWithPin, PIN } from '@test/pin';
import { control, enterPin, leaveUntil, openApp, openAppOn, reopenApp, tap } from '@test/screens';

const NOW = '2026-10-05T12:00';

async function choose(action) {
  await tap('Settings');
  await tap('PIN');
  await tap(action);
}

async function setPin(first, second = first) {
  await choose('Set a PIN');
  await enterPin(first);
  await enterPin(second);
}

async function withPin(action) {
  const phone = await openAppOn(await aPhoneWithPin(), NOW);
  await enterPin(PIN);
  await choose(action);
  return phone;
}

it('sets a PIN that then opens the lock', async () => {
  const phone = await openApp(NOW);

  await setPin('135790');
  await reopenApp(phone, NOW);
  await enterPin('135790');

  expect(control('Start')).toBeOnTheScreen();
});

it('stores only a salted hash', async () => {
  const phone = await openApp(NOW);

  await setPin('135790');

  const { salt } = phone.pinSecret;
  expect(phone.pinSecret).toEqual({
    salt,
    hash: await phone.services.crypto.sha256(`${salt}:135790`),
  });
});

it('hides the app switcher’s preview once a PIN is set', async () => {
  const phone = await openApp(NOW);

  await setPin('1357');

  expect(phone.isPreviewHidden).toBe(true);
});

it('does not take three digits', async () => {
  await openApp(NOW);
  await choose('Set a PIN');

  await enterPin('135');

  expect(screen.getByText('Choose a PIN of 4 to 6 digits')).toBeOnTheScreen();
});

it('starts over when the two PINs differ', async () => {
  await openApp(NOW);

  await setPin('1357', '1358');

  expect(screen.getByText('The two PINs differ. Choose it again.')).toBeOnTheScreen();
});

it('sets no PIN that secure storage did not keep', async () => {
  const phone = await openApp(NOW);
  phone.services.pinVault.write = async () => {};

  await setPin('1357');

  expect((await phone.stored()).settings.pinSet).toBe(false);
});

it('changes the PIN after the current one', async () => {
  const phone = await withPin('Change PIN');

  for (const pin of [PIN, '1111', '1111']) await enterPin(pin);
  await reopenApp(phone, NOW);
  await enterPin('1111');

  expect(control('Start')).toBeOnTheScreen();
});

it('does not remove the PIN for a wrong one', async () => {
  const phone = await withPin('Remove PIN');

  await enterPin('0000');

  expect((await phone.stored()).settings.pinSet).toBe(true);
});

it('removes the PIN and its cover after the current one', async () => {
  const phone = await withPin('Remove PIN');

  await enterPin(PIN);

  expect(phone).toMatchObject({ pinSecret: null, isPreviewHidden: false });
});

it.each(['Change PIN', 'Remove PIN'])(
  '%s stops asking for a PIN that Forgot PIN removed',
  async (action) => {
    const phone = await withPin(action);
    phone.deviceAuth.screenLock = 'passes';

    await leaveUntil(phone, '2026-10-05T13:00');
    await tap('Forgot PIN');
    await tap('Use the phone’s screen lock');

    expect(control('Set a PIN')).toBeOnTheScreen();
  },
);

it('does not take the first six digits of a longer PIN', async () => {
  await openApp('2026-10-05T12:00');
  for (const name of ['Settings', 'PIN', 'Set a PIN']) await tap(name);

  await enterPin('12345678');

  expect(screen.getByText('Choose a PIN of 4 to 6 digits')).toBeOnTheScreen();
});
