import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationResponse, Notifier, NotifierLabels, OngoingEntry } from './notifier';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

/** The id of the running notification, of its Android channel and of its category. */
const RUNNING = 'running';
const REMINDERS_CHANNEL = 'reminders';
const STOP_ACTION = 'stop';
const REPOST_SECONDS = 15 * 60;

export function createExpoNotifier(): Notifier {
  let wantedKey: string | null = null;

  // In the foreground, a notification shows only after this handler answers. A Stop can come in
  // between, so the handler turns away a running notification that is no longer wanted.
  Notifications.setNotificationHandler({
    handleNotification({ request }) {
      const isReminder = request.identifier !== RUNNING;
      return Promise.resolve({
        shouldShowList: isReminder || request.content.data?.key === wantedKey,
        shouldShowBanner: isReminder,
        shouldPlaySound: isReminder,
        shouldSetBadge: false,
      });
    },
  });

  return {
    prepare,
    cancel: remove,
    onResponse,
    openSystemSettings: () => Linking.openSettings(),

    async access() {
      // Android can give the status "denied" before it has asked, so the status is not used.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'askable' : 'blocked';
    },

    async requestAccess() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    async schedule(identifier, date, text) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { ...text, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: REMINDERS_CHANNEL },
      });
    },

    async reminderIds() {
      const requests = [
        ...(await Notifications.getAllScheduledNotificationsAsync()),
        ...(await showing()),
      ];
      return requests.map(({ identifier }) => identifier).filter((id) => id !== RUNNING);
    },

    showOngoing(entry) {
      wantedKey = entry.key;
      return Platform.OS === 'android' ? showOnAndroid(entry) : showOnIos(entry);
    },

    clearOngoing() {
      wantedKey = null;
      return remove(RUNNING);
    },
  };
}

async function prepare(labels: NotifierLabels): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(RUNNING, {
      name: labels.runningChannel,
      importance: AndroidImportance.LOW,
      showBadge: false,
    });
    await Notifications.setNotificationChannelAsync(REMINDERS_CHANNEL, {
      name: labels.remindersChannel,
      importance: AndroidImportance.DEFAULT,
    });
  }
  await Notifications.setNotificationCategoryAsync(RUNNING, [
    // A killed app runs no JavaScript unless the action opens it.
    {
      identifier: STOP_ACTION,
      buttonTitle: labels.stopAction,
      options: { opensAppToForeground: true },
    },
  ]);
}

async function postRunning(
  { key, title, body }: OngoingEntry,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: RUNNING,
    content: {
      title,
      body,
      data: { key },
      categoryIdentifier: RUNNING,
      sound: false,
      sticky: true,
      autoDismiss: false,
      interruptionLevel: 'passive',
    },
    trigger,
  });
}

async function showOnAndroid(entry: OngoingEntry): Promise<void> {
  await postRunning(entry, { channelId: RUNNING });
  // A swipe, a reboot or an update clears it. A repeating copy outlives those and takes its place.
  await postRunning(entry, {
    type: SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: REPOST_SECONDS,
    repeats: true,
    channelId: RUNNING,
  });
}

/** iOS has no sticky notifications, so it is posted again whenever it is missing or out of date. */
async function showOnIos(entry: OngoingEntry): Promise<void> {
  const isShowing = (await showing()).some(
    ({ content }) =>
      content.data?.key === entry.key &&
      content.title === entry.title &&
      content.body === entry.body,
  );
  if (!isShowing) await postRunning(entry, null);
}

async function showing(): Promise<Notifications.NotificationRequest[]> {
  return (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request);
}

async function remove(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

function onResponse(listener: (response: NotificationResponse) => void): () => void {
  function deliver({ actionIdentifier, notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    const key = notification.request.content.data?.key;
    const isStop = actionIdentifier === STOP_ACTION && typeof key === 'string';
    listener(isStop ? { kind: 'stop', key } : { kind: 'tap' });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  const atLaunch = Notifications.getLastNotificationResponse();
  if (atLaunch) deliver(atLaunch);
  return () => subscription.remove();
}
