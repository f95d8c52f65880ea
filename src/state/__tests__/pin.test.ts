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
  const { app, phone, state } = await locked();
  unlock(app);

  phone.setAppInFront(false);
  await wait(20_000);
  phone.setAppInFront(false);
  await wait(20_000);
  phone.setAppInFront(true);

  expect(state().isLocked).toBe(true);
});

it('opens no dialog over the lock', async () => {
  const { app, phone } = await locked();

  void confirmDeletion(app, 'entries');
  await wait();

  expect(phone.questions).toEqual([]);
});

it('does not check even the right PIN during a wait', async () => {
  const { app } = await locked({ pinWrongTries: 5, pinLastWrongAt: at(NOW) });

  expect(await checkPin(app, PIN)).toBe('mustWait');
});

it('does not restart a reset that is asked for again', async () => {
  const { app, state } = await locked({ pinResetRequestedAt: at(NOW) });

  await setClock('2026-10-05T20:00');
  await requestPinReset(app);

  expect(state().settings.pinResetRequestedAt).toBe(at(NOW));
});

it('keeps the old PIN when a new one cannot be read back', async () => {
  const { app, phone } = await locked();
  jest
    .spyOn(phone.services.pinVault, 'read')
    .mockResolvedValueOnce(phone.pinSecret)
    .mockResolvedValueOnce(null);

  await setPin(app, '1111');

  expect(await checkPin(app, PIN)).toBe('right');
});
