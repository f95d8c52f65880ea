import { screen } from '@testing-library/react-native';

import { at } from '@test/builders';
import { SimulatedFailure } from '@test/failures';
import { aPhoneWithPin, PIN } from '@test/pin';
import { control, enterPin, openAppOn, reopenApp, tap } from '@test/screens';

const NOW = '2026-10-05T12:00';
const DEVICE_LOCK = 'Use the phone’s screen lock';

async function locked(screenLock, settings) {
  const phone = await aPhoneWithPin({ settings });
  phone.deviceAuth.screenLock = screenLock;
  return openAppOn(phone, NOW);
}

const hasPin = async (phone) => (await phone.stored()).settings.pinSet;

it.each([
  ['passes', false],
  ['fails', true],
])(
  'removes a forgotten PIN only when device authentication passes: it %s',
  async (screenLock, isStillSet) => {
    const phone = await locked(screenLock);

    await tap('Forgot PIN');
    await tap(DEVICE_LOCK);

    expect(await hasPin(phone)).toBe(isStillSet);
  },
);

describe('a pending reset', () => {
  const withReset = () => locked('none', { pinResetRequestedAt: at(NOW) });

  it('shows when it ends', async () => {
    await withReset();

    expect(screen.getByRole('alert')).toHaveTextContent(/removed on Tue 12:00/);
  });

  it('does nothing a minute early', async () => {
    const phone = await withReset();

    await reopenApp(phone, '2026-10-06T11:59');

    expect(await hasPin(phone)).toBe(true);
  });

  it('is cancelled by the right PIN', async () => {
    const phone = await withReset();

    await enterPin(PIN);
    await reopenApp(phone, '2026-10-07T12:00');

    expect(await hasPin(phone)).toBe(true);
  });

  it('cannot be restarted', async () => {
    await withReset();

    await tap('Forgot PIN');

    expect(screen.queryByRole('button', { name: 'Reset in 24 hours' })).toBeNull();
  });

  it('works when secure storage fails', async () => {
    const phone = await withReset();
    jest
      .spyOn(phone.services.pinVault, 'clear')
      .mockRejectedValue(new SimulatedFailure('Keystore'));

    await reopenApp(phone, '2026-10-06T12:00');

    expect(control('Start')).toBeOnTheScreen();
  });
});

describe.each([
  ['throws', () => Promise.reject(new SimulatedFailure('Keystore'))],
  ['has lost the PIN', () => Promise.resolve(null)],
])('when secure storage %s', (_, read) => {
  async function tryPin() {
    const phone = await locked('passes');
    phone.services.pinVault.read = read;
    await enterPin(PIN);
    return phone;
  }

  it('the lock stays and says why', async () => {
    await tryPin();

    expect(screen.getByText(/secure storage cannot be read/)).toBeOnTheScreen();
  });

  it('device authentication unlocks without dropping the PIN', async () => {
    const phone = await tryPin();

    await tap(DEVICE_LOCK);

    expect(control('Start')).toBeOnTheScreen();
    expect(await hasPin(phone)).toBe(true);
  });
});
