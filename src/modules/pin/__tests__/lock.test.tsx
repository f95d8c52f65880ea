import { act, screen } from '@testing-library/react-native';

import { SECOND } from '@/domain/time/instant';
import { anEntry, at } from '@test/builders';
import { aPhoneWithPin, PIN } from '@test/pin';
import {
  enter,
  enterPin,
  field,
  killApp,
  leaveUntil,
  openAppOn,
  pressBack,
  reopenApp,
  tap,
  wait,
} from '@test/screens';

const NOW = '2026-10-05T12:00';
const running = anEntry({ start: '2026-10-05T07:30' });

const isLocked = () => screen.queryByText('Enter your PIN') !== null;
const locked = async () => openAppOn(await aPhoneWithPin({ entries: [running] }), NOW);

async function unlocked() {
  const phone = await locked();
  await enterPin(PIN);
  return phone;
}

it('hides the data at launch', async () => {
  await locked();

  expect(isLocked()).toBe(true);
  expect(screen.queryByText('Ward A')).toBeNull();
});

it('opens with the right PIN', async () => {
  await unlocked();

  expect(screen.getByText('Ward A')).toBeOnTheScreen();
});

it('says when the PIN is wrong', async () => {
  await locked();

  await enterPin('0000');

  expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
});

it.each([
  ['stays open after 29 s away', 29, false],
  ['locks after 31 s away', 31, true],
  ['locks when the clock was set back while away', -5, true],
])('%s', async (_, seconds, expected) => {
  const phone = await unlocked();

  await leaveUntil(phone, Date.now() + seconds * SECOND);

  expect(isLocked()).toBe(expected);
});

it('covers the app when it leaves the foreground', async () => {
  const phone = await unlocked();

  act(() => phone.setAppInFront(false));

  expect(screen.getByTestId('cover')).toBeOnTheScreen();
});

it('lands on the lock after a tap on the notification', async () => {
  const phone = await locked();

  act(() => phone.notifier.respond({ kind: 'tap' }));
  await wait();

  expect(isLocked()).toBe(true);
});

it('does not offer the morning’s Undo after unlocking in the afternoon', async () => {
  const phone = await openAppOn(await aPhoneWithPin(), '2026-10-05T07:30');
  await enterPin(PIN);
  await tap('Start Ward A now');

  await leaveUntil(phone, '2026-10-05T15:05');
  await enterPin(PIN);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

describe('over a half-filled editor', () => {
  async function lockOverEditor() {
    const phone = await unlocked();
    await tap('Edit entry');
    enter('Note', 'Busy');
    await leaveUntil(phone, '2026-10-05T13:00');
    return phone;
  }

  it('Android’s back button leaves the app and reaches no screen', async () => {
    const phone = await lockOverEditor();

    await pressBack();

    expect(isLocked()).toBe(true);
    expect(phone).toMatchObject({ hasLeftApp: true, questions: [] });
  });

  it('the editor is still there after unlocking', async () => {
    await lockOverEditor();

    await enterPin(PIN);

    expect(field('Note')).toHaveDisplayValue('Busy');
  });
});

it('ignores a yes to a dialog that was left open over the lock', async () => {
  const phone = await unlocked();
  let answer;
  phone.saysYes = new Promise((resolve) => (answer = resolve));
  await tap('Edit entry');
  await tap('Delete entry');

  await leaveUntil(phone, '2026-10-05T13:00');
  answer(true);
  await wait();

  expect(await phone.entries()).toEqual([running]);
});

describe('the notification’s Stop', () => {
  async function stopFromKilledApp(time) {
    const phone = await locked();
    killApp();
    phone.notifier.respond({ kind: 'stop', key: phone.notifier.ongoing.key });
    return openAppOn(phone, time);
  }

  it('is saved before any PIN', async () => {
    const phone = await stopFromKilledApp('2026-10-05T15:05');

    expect(await phone.entries()).toMatchObject([{ end: at('2026-10-05T15:05') }]);
  });

  it.each([
    [2, 1],
    [20, 0],
  ])('has an Undo only for five seconds: unlocked after %i s', async (seconds, buttons) => {
    await stopFromKilledApp('2026-10-05T15:05');

    await wait(seconds * SECOND);
    await enterPin(PIN);

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(buttons);
  });

  it('has no Undo at the next day’s unlock', async () => {
    const phone = await stopFromKilledApp('2026-10-05T15:05');

    await leaveUntil(phone, '2026-10-06T07:30');
    await enterPin(PIN);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('asks its question past 72 h after unlocking', async () => {
    await stopFromKilledApp('2026-10-09T15:05');

    await enterPin(PIN);

    expect(screen.getByText('When did you finish?')).toBeOnTheScreen();
  });
});

describe('after five wrong tries', () => {
  async function failFiveTimes() {
    const phone = await locked();
    for (let tries = 0; tries < 5; tries += 1) await enterPin('0000');
    return phone;
  }

  it('the wait survives a restart', async () => {
    const phone = await failFiveTimes();

    await reopenApp(phone, '2026-10-05T12:00:20');
    await enterPin(PIN);

    expect(screen.getByText(/Too many wrong tries/)).toBeOnTheScreen();
  });

  it('the right PIN works again after 30 s', async () => {
    await failFiveTimes();

    await wait(30 * SECOND);
    await enterPin(PIN);

    expect(isLocked()).toBe(false);
  });
});
