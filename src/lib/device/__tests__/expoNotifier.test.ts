import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from '../expoNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 'low', DEFAULT: 'default' },
  SchedulableTriggerInputTypes: { DATE: 'date', TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const WORK = { key: 'entry@1', title: 'Ward A', body: 'since Sat 08:00' };
const LABELS = {
  runningChannel: 'Running work',
  remindersChannel: 'Reminders',
  stopAction: 'Stop',
};
const RUNNING = {
  request: {
    identifier: 'running',
    content: { title: WORK.title, body: WORK.body, data: { key: WORK.key } },
  },
};

const posted = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const askHandler = (notification) =>
  Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(notification);

let notifier;

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  notifier = createExpoNotifier();
});

it('posts the running notification as silent and sticky, with its Stop action', async () => {
  await notifier.showOngoing(WORK);

  expect(posted()[0]).toMatchObject({
    identifier: 'running',
    content: {
      ...RUNNING.request.content,
      sound: false,
      sticky: true,
      autoDismiss: false,
      categoryIdentifier: 'running',
    },
  });
});

it('has the Stop action open the app', async () => {
  await notifier.prepare(LABELS);

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('running', [
    { identifier: 'stop', buttonTitle: 'Stop', options: { opensAppToForeground: true } },
  ]);
});

it('lists the running notification in the foreground, with no banner or sound', async () => {
  await notifier.showOngoing(WORK);

  expect(await askHandler(RUNNING)).toMatchObject({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

it('turns away a running notification that arrives after Stop', async () => {
  await notifier.showOngoing(WORK);
  await notifier.clearOngoing();

  expect(await askHandler(RUNNING)).toMatchObject({ shouldShowList: false });
});

it('both cancels and dismisses the running notification', async () => {
  await notifier.clearOngoing();

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('running');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('running');
});

it('schedules a reminder for its instant', async () => {
  await notifier.schedule('stop-5', 5, { title: 'Still working?', body: '' });

  expect(posted()).toMatchObject([
    { identifier: 'stop-5', trigger: { type: 'date', date: 5, channelId: 'reminders' } },
  ]);
});

it('lists waiting and showing reminders, but not the running notification', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'start-1' },
    RUNNING.request,
  ]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'stop-2' } },
    RUNNING,
  ]);

  expect(await notifier.reminderIds()).toEqual(['start-1', 'stop-2']);
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (permission, access) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await notifier.access()).toBe(access);
});

it('reports the Stop that launched the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'stop',
    notification: RUNNING,
  });
  const listener = jest.fn();

  notifier.onResponse(listener);

  expect(listener.mock.calls).toEqual([[{ kind: 'stop', key: WORK.key }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('does not take a tap on the notification for a Stop', () => {
  const listener = jest.fn();
  notifier.onResponse(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: RUNNING,
  });

  expect(listener).toHaveBeenCalledWith({ kind: 'tap' });
});

if (Platform.OS === 'android') {
  it('gives the running notification a quiet channel', async () => {
    await notifier.prepare(LABELS);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'running',
      expect.objectContaining({ importance: 'low' }),
    );
  });

  it('posts at once, and repeats under the same id to outlive a swipe or a reboot', async () => {
    await notifier.showOngoing(WORK);

    expect(posted().map(({ identifier, trigger }) => [identifier, trigger])).toEqual([
      ['running', { channelId: 'running' }],
      ['running', { channelId: 'running', type: 'timeInterval', seconds: 900, repeats: true }],
    ]);
  });
} else {
  it('posts once, with no repeat', async () => {
    await notifier.showOngoing(WORK);

    expect(posted()).toMatchObject([{ trigger: null }]);
  });

  it('leaves a notification that is already right', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([RUNNING]);

    await notifier.showOngoing(WORK);

    expect(posted()).toEqual([]);
  });

  it('posts again when the workplace has been renamed', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([RUNNING]);

    await notifier.showOngoing({ ...WORK, title: 'Ward B' });

    expect(posted()).toMatchObject([{ content: { title: 'Ward B' } }]);
  });
}
