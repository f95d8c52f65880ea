import { screen } from '@testing-library/react-native';

import { onWard, pressStop, running } from './onWard';
import {
  enterPin,
  killUntil,
  leaveUntil,
  openApp,
  openAppWith,
  PIN,
  pressInNotification,
  setClock,
  setPin,
  whatUserIsTold,
} from './user';
import { anEntry, aShift, at } from '../builders';
import { SimulatedFailure } from '../failures';

describe('Stop in a killed app with a PIN', () => {
  async function killedWithPin() {
    const { phone, entries } = await onWard();
    await setPin();
    await killUntil(phone, '2026-10-23T15:05');
    return { phone, entries };
  }

  it('saves the entry with no screen drawn', async () => {
    const { phone, entries } = await killedWithPin();

    await pressStop(phone);

    expect(await entries()).toMatchObject([{ end: at('2026-10-23T15:05'), origin: 'live' }]);
    expect(phone.app.hasScreen).toBe(false);
  });

  it.each([
    ['the task alone', false],
    ['both the task and the launch', true],
  ])('leaves only its silent result, when %s delivers it', async (_, handsOver) => {
    const { phone } = await killedWithPin();
    phone.responses.handsOverAtTaskLaunch = handsOver;

    await pressStop(phone);

    expect(phone.notifications.waiting).toEqual([]);
    expect(phone.notifications.showing).toMatchObject([
      {
        title: 'Stopped after 7 h 35 min',
        body: 'Ward A, Fri 23 Oct 07:30–15:05',
        makesSound: false,
      },
    ]);
  });

  it('shows the lock, and then the stopped entry, if the app is opened at once', async () => {
    const { phone } = await killedWithPin();

    phone.responses.press('Ward A', 'Stop');
    await openApp(phone);
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByText('7 h 35 min / 320 h')).toBeNull();

    await enterPin(PIN);
    expect(screen.getByText('7 h 35 min / 320 h')).toBeOnTheScreen();
  });
});

it('gives one answer when both the task and the listener deliver a Stop', async () => {
  const { phone } = await onWard();
  await leaveUntil(phone, '2026-10-23T15:05');

  await pressStop(phone);

  expect(phone.notifications.titles).toEqual(['Stopped after 7 h 35 min']);
});

it('raises no alarm when Stop is pressed on the reminder too', async () => {
  const { phone } = await onWard();
  await killUntil(phone, '2026-10-23T15:40');

  phone.responses.press('Ward A', 'Stop');
  await pressInNotification(phone, 'Still working?', 'Stop');

  expect(whatUserIsTold(phone)).toBe('Work has already stopped. Ward A, Fri 23 Oct 07:30–15:40');
});

it('says with a sound that the entry is much longer than usual', async () => {
  const { phone } = await onWard();
  await killUntil(phone, '2026-10-24T07:25');

  await pressStop(phone);

  expect(phone.notifications.showing).toMatchObject([
    {
      title: 'Stopped after 23 h 55 min',
      body: 'That is much longer than usual. Open Doba to check it.',
      makesSound: true,
    },
  ]);
});

it('says that a Stop in the first minute kept nothing', async () => {
  const { phone } = await onWard();
  await killUntil(phone, '2026-10-23T07:30:40');

  await pressStop(phone);

  expect(whatUserIsTold(phone)).toMatch(/nothing was kept/);
});

it.each([
  ['past 72 h', '2026-10-27T09:00', () => {}, /It has run for over 72 h/],
  ['with the clock set back', '2026-10-22T12:00', () => {}, /clock is earlier/],
  [
    'that cannot be saved',
    '2026-10-23T15:05',
    (sqlite) => sqlite.failNextWrite(),
    /Could not save/,
  ],
  [
    'with an unreadable database',
    '2026-10-23T15:05',
    (sqlite) =>
      jest
        .spyOn(sqlite.connection, 'getAllAsync')
        .mockRejectedValueOnce(new SimulatedFailure('at launch'))
        .mockRejectedValueOnce(new SimulatedFailure('on the second try')),
    /Could not save. Open Doba/,
  ],
])(
  'leaves the work running after a Stop %s, and says so',
  async (_, time, causeFailure, reason) => {
    const { phone, entries } = await onWard();
    await killUntil(phone, time);
    causeFailure(phone.sqlite);

    await pressStop(phone);

    expect(await entries()).toEqual([running]);
    expect(phone.notifications.titles).toEqual(
      expect.arrayContaining(['Ward A', 'Work was not stopped']),
    );
    expect(whatUserIsTold(phone)).toMatch(reason);
  },
);

it('stops the work when the database opens on a second try', async () => {
  const { phone, entries } = await onWard();
  await killUntil(phone, '2026-10-23T15:05');
  phone.sqlite.failNextRead();

  await pressStop(phone);

  expect(await entries()).toMatchObject([{ end: at('2026-10-23T15:05') }]);
});

it('removes a reminder whose button was refused, because the button is spent', async () => {
  const { phone } = await onWard();
  await killUntil(phone, '2026-10-27T09:00');

  await pressInNotification(phone, 'Still working?', 'Stop');

  expect(phone.notifications.titles).not.toContain('Still working?');
});

it('leaves a backup reminder that the user has not yet opened', async () => {
  const duty = anEntry({ start: '2026-10-31T20:00' });
  const { phone } = await openAppWith('2026-10-31T20:00', { entries: [duty] });
  await killUntil(phone, '2026-11-01T09:30');

  await pressStop(phone);

  expect(phone.notifications.titles).toContain('Time for a backup');
});

it('confirms a Start when there is no running notification to show it', async () => {
  const { phone } = await openAppWith('2026-10-22T20:00', {
    entries: [aShift('2026-10-16T07:30', 7)],
    settings: { remindStart: true },
  });
  phone.notifications.blockChannel('Running work');
  await killUntil(phone, '2026-10-23T07:50');

  await pressInNotification(phone, 'Starting work?', 'Start from that time');

  expect(whatUserIsTold(phone)).toBe('Started at 07:30. Ward A');
});

it('says in the shade that a Stop failed, when the shade covers the open app', async () => {
  const { phone } = await onWard();
  await setClock(phone, '2026-10-23T15:05');
  phone.sqlite.failNextWrite();

  await pressStop(phone);

  expect(phone.notifications.titles).toContain('Work was not stopped');
});
