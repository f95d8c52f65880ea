import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { buttonsFor, createButtons, listenForResponses } from './notificationButtons';
import { blockedChannels, CHANNEL_IDS, createChannels } from './notificationChannels';
import type { Notifier, OngoingEntry, ResultNotification } from './notifier';

const { DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;

const RUNNING_ID = 'running';
const RESULT_ID = 'result';
const REPOST_SECONDS = 15 * 60;

const isReminder = (id: string) => id !== RUNNING_ID && id !== RESULT_ID;

export function createExpoNotifier(logFailure: (error: unknown) => void): Notifier {
  let runningKey: string | null = null;

  // In the foreground, a notification shows only after this handler answers. By then the work may
  // have stopped, and a good result is not needed once the user is in the app.
  Notifications.setNotificationHandler({
    handleNotification: ({ request: { identifier, content } }) =>
      Promise.resolve({
        shouldShowList:
          isReminder(identifier) ||
          content.data?.key === runningKey ||
          content.data?.needsAttention === true,
        shouldShowBanner: isReminder(identifier),
        shouldPlaySound: isReminder(identifier),
        shouldSetBadge: false,
      }),
  });

  return {
    blockedChannels,
    showResult,
    cancel: remove,
    clearResult: () => Notifications.dismissNotificationAsync(RESULT_ID),
    openSystemSettings: () => Linking.openSettings(),

    async prepare({ channels, buttons }) {
      await Promise.all([createChannels(channels), createButtons(buttons, logFailure)]);
    },

    async access() {
      // Android can give the status "denied" before it has asked, so the status is not used.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'askable' : 'blocked';
    },

    async requestAccess() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    async schedule(identifier, date, { title, body, target }) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, ...(target && buttonsFor(target)) },
        trigger: { type: DATE, date, channelId: CHANNEL_IDS.reminders },
      });
    },

    async reminderIds() {
      const requests = [
        ...(await Notifications.getAllScheduledNotificationsAsync()),
        ...(await presentedRequests()),
      ];
      return requests.map(({ identifier }) => identifier).filter(isReminder);
    },

    showOngoing(entry) {
      runningKey = entry.key;
      return Platform.OS === 'android' ? showOnAndroid(entry) : showOnIos(entry);
    },

    clearOngoing() {
      runningKey = null;
      return remove(RUNNING_ID);
    },

    onResponse: (listener) =>
      listenForResponses(async (response, id) => {
        await listener(response);
        // Android leaves a notification showing after one of its buttons is pressed.
        if (isReminder(id)) await Notifications.dismissNotificationAsync(id);
      }, logFailure),
  };
}

async function postRunning(
  { title, body, key }: OngoingEntry,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: RUNNING_ID,
    content: {
      title,
      body,
      ...buttonsFor({ key }),
      sound: false,
      sticky: true,
      autoDismiss: false,
      interruptionLevel: 'passive',
    },
    trigger,
  });
}

async function showOnAndroid(entry: OngoingEntry): Promise<void> {
  const channelId = CHANNEL_IDS.running;
  // Always posted anew, because each posting's Stop works only once.
  await postRunning(entry, { channelId });
  // A swipe, a reboot or an update clears it. A repeating copy outlives those and takes its place.
  await postRunning(entry, {
    type: TIME_INTERVAL,
    seconds: REPOST_SECONDS,
    repeats: true,
    channelId,
  });
}

/** iOS has no sticky notifications, so it is posted again whenever it is missing or out of date. */
async function showOnIos(entry: OngoingEntry): Promise<void> {
  const isShowing = (await presentedRequests()).some(
    ({ content }) =>
      content.data?.key === entry.key &&
      content.title === entry.title &&
      content.body === entry.body,
  );
  if (!isShowing) await postRunning(entry, null);
}

async function showResult({ title, body, needsAttention }: ResultNotification): Promise<void> {
  // On iOS every button opens the app, which shows the result itself.
  if (Platform.OS !== 'android') return;
  await Notifications.scheduleNotificationAsync({
    identifier: RESULT_ID,
    content: { title, body, sound: needsAttention, data: { needsAttention } },
    trigger: { channelId: CHANNEL_IDS.results },
  });
}

async function presentedRequests(): Promise<Notifications.NotificationRequest[]> {
  return (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request);
}

async function remove(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}
