import { screen } from '@testing-library/react-native';

import { at } from '@test/builders';
import { SimulatedFailure } from '@test/failures';
import { aPhoneWithPin, PIN } from '@test/pin';
import { control, enterPin, leaveUntil, openAppOn, reopenApp, tap } from '@test/screens';

const NOW = '2026-10-05T12:00';
const DEVICE_LOCK = 'Use the phone’s screen lock';
const RESET = 'Reset in 24 hours';

async function locked(screenLock, settings) {
  const phone = await aPhoneWithPin({ settings });
  phone.deviceAuth.screenLock = screenLock;
  return openAppOn(phone, NOW);
}

const hasPin = async (phone) => (await phone.stored()).settings.pinSet;

it.each([
  ['passes', false],
  ['refuses', true],
  ['broken', true],
])(
  'removes a forgotten PIN only when device authentication passes: %s',
  async (screenLock, isStillSet) => {
    const phone = await locked(screenLock);

    await tap('Forgot PIN');
    await tap(DEVICE_LOCK);

    expect(await hasPin(phone)).toBe(isStillSet);
  },
);

describe('the 24-hour reset', () => {
  it('is explained but not offered on a phone with a screen lock', async () => {
    await locked('passes');

    await tap('Forgot PIN');

    expect(screen.getByText(/reset the PIN in 24 hours/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: RESET })).toBeNull();
  });

  it('is not offered to someone whom the screen lock refuses', async () => {
    await locked('refuses');

    await tap('Forgot PIN');
    await tap(DEVICE_LOCK);

    expect(screen.getByRole('alert')).toHaveTextContent(/the PIN is still set/);
    expect(screen.queryByRole('button', { name: RESET })).toBeNull();
  });

  it('is offered once the screen lock’s prompt has ended in an error', async () => {
    await locked('broken');

    await tap('Forgot PIN');
    await tap(DEVICE_LOCK);

    expect(control(RESET)).toBeOnTheScreen();
  });

  it.each([
    ['2026-10-06T11:59', true],
    ['2026-10-06T12:00', false],
  ])('runs from when a clock that was years ahead is put right: %s', async (time, isStillSet) => {
    const phone = await locked('none', { pinResetRequestedAt: at('2031-01-01T12:00') });

    await reopenApp(phone, time);

    expect(await hasPin(phone)).toBe(isStillSet);
  });
});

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

  it.each([
    ['a return to the app', leaveUntil],
    ['a restart', reopenApp],
  ])('stays cancelled after a failed write and %s', async (_, comeBack) => {
    const phone = await withReset();
    phone.sqlite.failNextWrite();

    await enterPin(PIN);
    await comeBack(phone, '2026-10-07T12:00');

    expect((await phone.stored()).settings).toMatchObject({
      pinSet: true,
      pinResetRequestedAt: null,
    });
  });

  it('says so when its cancellation cannot be stored anywhere', async () => {
    const phone = await withReset();
    phone.sqlite.failNextWrite();
    jest.spyOn(phone.services.flags, 'set').mockRejectedValue(new SimulatedFailure('No space'));

    await enterPin(PIN);

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not cancel the PIN reset/);
  });

  it('cannot be restarted', async () => {
    await withReset();

    await tap('Forgot PIN');

    expect(screen.queryByRole('button', { name: RESET })).toBeNull();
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
