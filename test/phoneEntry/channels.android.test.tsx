import { onWard, pressStop, running } from './onWard';
import { aPhoneWith, control, killUntil, leaveUntil, openApp, tap } from './user';
import { at } from '../builders';
import { IMPORTANCE } from '../native/notifications';

it('posts the running notification where the lock screen shows it, with no alert', async () => {
  const { phone } = await onWard();

  expect(phone.notifications.showing).toMatchObject([
    {
      sticky: true,
      channel: { importance: IMPORTANCE.default, sound: null, enableVibrate: false },
    },
  ]);
});

it('brings the running notification back after a swipe, with the app killed', async () => {
  const { phone } = await onWard();
  phone.notifications.dismiss('running');

  await killUntil(phone, '2026-10-23T08:16');

  expect(phone.notifications.titles).toEqual(['Ward A']);
});

it('gives a reminder a banner and a vibration', async () => {
  const { phone } = await onWard();

  await killUntil(phone, '2026-10-23T15:35');

  expect(phone.notifications.showing.at(-1)).toMatchObject({
    body: 'Ward A, since Fri 07:30. That is longer than usual.',
    channel: { name: 'Reminders', importance: IMPORTANCE.high, enableVibrate: true },
  });
});

it('shows off only the switches of a blocked channel', async () => {
  const { phone } = await onWard();
  await tap('Settings');

  await leaveUntil(phone, '2026-10-23T08:01');
  phone.notifications.blockChannel('Reminders');
  await openApp(phone);

  expect(control('Reminder to stop')).not.toBeChecked();
  expect(control('While work runs')).toBeChecked();
  expect(control('Open system settings')).toBeOnTheScreen();
});

describe('after an update from 1.0.0 with work running', () => {
  async function justUpdated() {
    const { phone, entries } = await aPhoneWith('2026-10-23T08:00', {
      entries: [running],
      settings: { remindStop: true },
    });
    const { notifications } = phone;

    notifications.channels.set('running', {
      id: 'running',
      name: 'Running work',
      importance: IMPORTANCE.low,
    });
    notifications.channels.set('reminders', {
      id: 'reminders',
      name: 'Reminders',
      importance: IMPORTANCE.default,
    });
    notifications.categories.set('running', [
      { identifier: 'stop', buttonTitle: 'Stop', options: { opensAppToForeground: true } },
    ]);
    notifications.schedule({
      identifier: 'running',
      content: {
        title: 'Ward A',
        categoryIdentifier: 'running',
        data: { key: `${running.id}@${running.updatedAt}` },
      },
      trigger: { type: 'channel', channelId: 'running' },
    });
    const timestamp = at('2026-10-23T15:35');
    notifications.schedule({
      identifier: `stop-${timestamp}`,
      content: { title: 'Still working?' },
      trigger: { type: 'date', timestamp, channelId: 'reminders' },
    });
    return { phone, entries };
  }

  it('obeys the Stop that was posted before', async () => {
    const { phone, entries } = await justUpdated();
    await killUntil(phone, '2026-10-23T15:05');

    await pressStop(phone);

    expect(await entries()).toMatchObject([{ end: at('2026-10-23T15:05') }]);
    expect(phone.notifications.showing).toEqual([]);
  });

  it('moves the notifications to the new channels, and deletes the old ones', async () => {
    const { phone } = await justUpdated();

    await openApp(phone);
    await killUntil(phone, '2026-10-23T15:35');

    expect(phone.notifications.showing).toMatchObject([
      { title: 'Ward A', channel: { importance: IMPORTANCE.default } },
      { title: 'Still working?', channel: { importance: IMPORTANCE.high } },
    ]);
    expect(phone.notifications.channels.size).toBe(3);
  });

  it('keeps a channel blocked that the user had blocked', async () => {
    const { phone } = await justUpdated();
    phone.notifications.blockChannel('Running work');

    await openApp(phone);

    expect(phone.notifications.showing).toEqual([]);
  });
});
