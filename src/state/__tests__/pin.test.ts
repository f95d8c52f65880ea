import { at } from '@test/builders';
import { aPhoneWithPin, PIN } from '@test/pin';
import { launchOn, setClock, wait } from '@test/story';

import { confirmDeletion } from '../actions/confirm';
import { checkPin, requestPinReset, setPin, unlock } from '../actions/pin';

const NOW = '2026-10-05T12:00';
const locked = async (settings) => launchOn(await aPhoneWithPin({ settings }), NOW);

it('stays locked after a short time away from the lock', async () => {
  const { phone, state } = await locked();

  phone.setAppInFront(false);
  phone.setAppInFront(true);

  expect(state().isLocked).toBe(true);
});

it('counts the time away from the first sign of leaving', async () => {
  const { runtime, phone, state } = await locked();
  unlock(runtime);

  phone.setAppInFront(false);
  await wait(20_000);
  phone.setAppInFront(false);
  await wait(20_000);
  phone.setAppInFront(true);

  expect(state().isLocked).toBe(true);
});

it('opens no dialog over the lock', async () => {
  const { runtime, phone } = await locked();

  void confirmDeletion(runtime, 'entries');
  await wait();

  expect(phone.questions).toEqual([]);
});

it('does not check even the right PIN during a wait', async () => {
  const { runtime } = await locked({ pinWrongTries: 5, pinLastWrongAt: at(NOW) });

  expect(await checkPin(runtime, PIN)).toBe('mustWait');
});

it('does not restart a reset that is asked for again', async () => {
  const { runtime, state } = await locked({ pinResetRequestedAt: at(NOW) });

  await setClock('2026-10-05T20:00');
  await requestPinReset(runtime);

  expect(state().settings.pinResetRequestedAt).toBe(at(NOW));
});

it('keeps the old PIN when a new one cannot be read back', async () => {
  const { runtime, phone } = await locked();
  jest
    .spyOn(phone.services.pinVault, 'read')
    .mockResolvedValueOnce(phone.pinSecret)
    .mockResolvedValueOnce(null);

  await setPin(runtime, '1111');

  expect(await checkPin(runtime, PIN)).toBe('right');
});
