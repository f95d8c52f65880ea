import { act, screen } from '@testing-library/react-native';

import { SECOND } from '@/domain/time/instant';
import { anEntry, at, WARD } from '@test/builders';
import { aPhoneWithPin, PIN } from '@test/pin';
import { enterPin, openApp, openAppOn, openTab, wait } from '@test/screens';

it('says after a slow unlock that a Start was refused', async () => {
  const phone = await openAppOn(await aPhoneWithPin(), '2026-10-06T07:30');
  const yesterday = { workplaceId: WARD.id, at: at('2026-10-05T07:30') };
  act(() => phone.notifier.respond({ kind: 'startNow', ...yesterday }));

  await wait(20 * SECOND);
  await enterPin(PIN);

  expect(screen.getByRole('alert')).toHaveTextContent(/Work was not started/);
});

it('leads to Home, where a late Stop is pointed out', async () => {
  const phone = await openApp('2026-10-06T07:25', {
    entries: [anEntry({ start: '2026-10-05T07:30' })],
  });
  await openTab('calendar');

  act(() => phone.notifier.respond({ kind: 'stop', key: phone.notifier.ongoing.key }));
  await wait();

  expect(screen.getByText('That is much longer than usual.')).toBeOnTheScreen();
});

it('posts a failed Stop as a notification even with the app in front', async () => {
  const phone = await openApp('2026-10-05T15:05', {
    entries: [anEntry({ start: '2026-10-05T07:30' })],
  });
  phone.sqlite.failNextWrite();

  act(() => phone.notifier.respond({ kind: 'stop', key: phone.notifier.ongoing.key }));
  await wait();

  expect(phone.notifier.result).toMatchObject({ title: 'Work was not stopped' });
});

it('still says that the entry is much longer than usual after a second Stop', async () => {
  const phone = await openApp('2026-10-06T07:25', {
    entries: [anEntry({ start: '2026-10-05T07:30' })],
  });
  const stop = { kind: 'stop', key: phone.notifier.ongoing.key };

  for (const press of [stop, stop]) {
    act(() => phone.notifier.respond(press));
    await wait();
  }

  expect(phone.notifier.result.body).toMatch(/much longer than usual/);
});
