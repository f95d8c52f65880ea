import {
  killUntil,
  launchWithReplay,
  leaveUntil,
  openApp,
  openAppWith,
  pressInNotification,
  setClock,
  tap,
  whatUserIsTold,
} from './user';
import { anEntry, aShift, at, CLINIC, WARD } from '../builders';

const lastFriday = aShift('2026-10-16T07:30', 7);
const theEveningBefore = () =>
  openAppWith('2026-10-22T20:00', { entries: [lastFriday], settings: { remindStart: true } });
const pressStart = (phone, button = 'Start now') =>
  pressInNotification(phone, 'Starting work?', button);

it('names the workplace and the time', async () => {
  const { phone } = await theEveningBefore();

  await killUntil(phone, '2026-10-23T07:30');

  expect(phone.notifications.showing).toMatchObject([
    { body: 'Ward A, Fri 07:30. That is your usual start.', makesSound: true },
  ]);
});

it.each([
  ['Start now', '2026-10-23T07:50'],
  ['Start from that time', '2026-10-23T07:30'],
])('starts live work from a killed app with “%s”', async (button, start) => {
  const { phone, entries } = await theEveningBefore();
  await killUntil(phone, '2026-10-23T07:50');

  await pressStart(phone, button);

  expect(await entries()).toMatchObject([
    lastFriday,
    { workplaceId: WARD.id, start: at(start), end: null, origin: 'live' },
  ]);
  expect(phone.notifications.titles).toEqual(['Ward A']);
});

it('starts once, however often the press is delivered', async () => {
  const { phone, entries } = await theEveningBefore();
  await leaveUntil(phone, '2026-10-23T07:50');

  await pressStart(phone);
  await launchWithReplay(phone, '2026-10-23T09:00');

  expect(await entries()).toMatchObject([lastFriday, { start: at('2026-10-23T07:50'), end: null }]);
});

it('does not start again when the press is replayed after that work was stopped', async () => {
  const { phone, entries } = await theEveningBefore();
  await leaveUntil(phone, '2026-10-23T07:50');
  await pressStart(phone);
  await leaveUntil(phone, '2026-10-23T15:05');
  await openApp(phone);
  await tap('Stop');

  await launchWithReplay(phone, '2026-10-23T16:00');

  expect(await entries()).toMatchObject([lastFriday, { end: at('2026-10-23T15:05') }]);
});

it('does not start again when the press is replayed after Undo', async () => {
  const { phone, entries } = await theEveningBefore();
  await setClock(phone, '2026-10-23T07:50');
  await pressStart(phone);
  await tap('Undo');

  await launchWithReplay(phone, '2026-10-23T09:00');

  expect(await entries()).toEqual([lastFriday]);
});

it('starts nothing from yesterday’s reminder', async () => {
  const { phone, entries } = await theEveningBefore();
  await killUntil(phone, '2026-10-24T07:40');

  await pressStart(phone, 'Start from that time');

  expect(await entries()).toEqual([lastFriday]);
  expect(whatUserIsTold(phone)).toBe('Work was not started. That reminder is too old.');
});

// The app removes such a reminder, unless it is killed right after the change.
describe('a reminder that has outlived a change', () => {
  it('starts nothing at a deleted workplace', async () => {
    const { phone, entries, store } = await theEveningBefore();
    await killUntil(phone, '2026-10-23T07:50');
    await store({ workplaces: [{ ...WARD, deletedAt: at('2026-10-22T20:00') }] });

    await pressStart(phone);

    expect(await entries()).toEqual([lastFriday]);
    expect(whatUserIsTold(phone)).toBe('Work was not started. That workplace has been deleted.');
  });

  it('starts nothing while work runs', async () => {
    const { phone, entries, store } = await theEveningBefore();
    const duty = anEntry({ workplaceId: CLINIC.id, start: '2026-10-22T20:00' });
    await killUntil(phone, '2026-10-23T07:50');
    await store({ entries: [duty] });

    await pressStart(phone);

    expect(await entries()).toEqual([lastFriday, duty]);
    expect(whatUserIsTold(phone)).toBe('Work was not started. Other work is already running.');
  });
});
