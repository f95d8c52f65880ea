import { screen } from '@testing-library/react-native';

import { onWard, pressStop, running } from './onWard';
import {
  aPhoneWith,
  control,
  killUntil,
  launchWithReplay,
  leaveUntil,
  openApp,
  pressInNotification,
  setClock,
  tap,
} from './user';
import { at } from '../builders';

describe('on return after a Stop in the background', () => {
  async function stopAndReturn() {
    const { phone } = await onWard();
    await leaveUntil(phone, '2026-10-23T15:05');
    await pressStop(phone);
    await leaveUntil(phone, '2026-10-23T20:00');
    await openApp(phone);
  }

  it('Home is right', async () => {
    await stopAndReturn();

    expect(screen.getByText('7 h 35 min / 320 h')).toBeOnTheScreen();
    expect(control('Start')).toBeEnabled();
  });

  it('there is no Undo', async () => {
    await stopAndReturn();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

it('stops once, at the first time, however often the press is delivered', async () => {
  const { phone, entries } = await onWard();
  await leaveUntil(phone, '2026-10-23T15:05');

  await pressStop(phone);
  await launchWithReplay(phone, '2026-10-23T20:00');

  expect(await entries()).toMatchObject([{ end: at('2026-10-23T15:05') }]);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('answers with a toast and its Undo while the app is in front', async () => {
  const { phone, entries } = await onWard();
  await setClock(phone, '2026-10-23T15:05');

  await pressStop(phone);
  await tap('Undo');

  expect(await entries()).toMatchObject([{ end: null }]);
  expect(phone.notifications.titles).toEqual(['Ward A']);
});

it('stops from the stop reminder', async () => {
  const { phone, entries } = await onWard();
  await killUntil(phone, '2026-10-23T15:40');

  await pressInNotification(phone, 'Still working?', 'Stop');

  expect(await entries()).toMatchObject([{ end: at('2026-10-23T15:40'), origin: 'live' }]);
});

it('opens the app and works where the task cannot be registered', async () => {
  const { phone, entries } = await aPhoneWith('2026-10-23T08:00', { entries: [running] });
  phone.responses.canRegisterTasks = false;
  await openApp(phone);
  await killUntil(phone, '2026-10-23T15:05');

  await pressStop(phone);

  expect(phone.app.isInFront).toBe(true);
  expect(await entries()).toMatchObject([{ end: at('2026-10-23T15:05') }]);
});

it('asks on return when the work finished, after a Stop past 72 h', async () => {
  const { phone } = await onWard();
  await leaveUntil(phone, '2026-10-27T09:00');

  await pressStop(phone);
  await openApp(phone);

  expect(screen.getByText('When did you finish?')).toBeOnTheScreen();
});

describe('a Stop that could not be saved', () => {
  async function afterFailedStop() {
    const { phone, entries } = await onWard();
    await killUntil(phone, '2026-10-23T15:05');
    phone.sqlite.failNextWrite();
    await pressStop(phone);
    return { phone, entries };
  }

  it('stops nothing when a later launch replays it', async () => {
    const { phone, entries } = await afterFailedStop();

    await launchWithReplay(phone, '2026-10-23T20:00');

    expect(await entries()).toEqual([running]);
  });

  it('can be pressed again', async () => {
    const { phone, entries } = await afterFailedStop();

    await killUntil(phone, '2026-10-23T15:06');
    await pressStop(phone);

    expect(await entries()).toMatchObject([{ end: at('2026-10-23T15:06') }]);
  });
});

it.each([
  ['past 72 h', '2026-10-27T09:00', '2026-10-27T10:00'],
  ['with the clock set back', '2026-10-22T12:00', '2026-10-23T12:00'],
])('only opens Home when a later launch replays a Stop %s', async (_, pressedAt, launchedAt) => {
  const { phone, entries } = await onWard();
  await killUntil(phone, pressedAt);
  await pressStop(phone);

  await launchWithReplay(phone, launchedAt);

  expect(await entries()).toEqual([running]);
  expect(control('Stop')).toBeOnTheScreen();
});
