import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';

import { logFailure, SimulatedFailure } from '@test/failures';

import { createExpoNotifier } from '../expoNotifier';

// The stories in test/phoneEntry cover the rest.

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: async () => [],
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const WORK = { key: 'entry@1', title: 'Ward A', body: 'since Sat 08:00' };
const notification = {
  date: 1,
  request: { identifier: 'running', content: { data: { key: WORK.key } } },
};

const notifier = createExpoNotifier(logFailure);

it('turns away a running notification that arrives after Stop', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  await notifier.showOngoing(WORK);
  await notifier.clearOngoing();

  expect(await handleNotification(notification)).toMatchObject({ shouldShowList: false });
});

it.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (permission, access) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await notifier.access()).toBe(access);
});

it('has Stop open the app in Expo Go, which runs no task even if it registers one', async () => {
  isRunningInExpoGo.mockReturnValueOnce(true);

  await notifier.prepare({ channels: {}, buttons: { stop: 'Stop' } });

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('running', [
    { identifier: 'stop', buttonTitle: 'Stop', options: { opensAppToForeground: true } },
  ]);
});

it('reports a Stop, and only once, when the handled presses cannot be stored', async () => {
  AsyncStorage.getItem.mockRejectedValue(new SimulatedFailure('Disk full'));
  AsyncStorage.setItem.mockRejectedValue(new SimulatedFailure('Disk full'));
  const listener = jest.fn();
  notifier.onResponse(listener);
  const [deliver] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  await deliver({ actionIdentifier: 'stop', notification });
  await deliver({ actionIdentifier: 'stop', notification });

  expect(listener.mock.calls).toEqual([[{ kind: 'stop', key: WORK.key }]]);
});
