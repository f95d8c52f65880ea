import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { StartReminder } from '@/domain/startReminders';

import type {
  NotificationAction,
  NotificationButton,
  NotificationResponse,
  StopTarget,
} from './notifier';
import { createQueue } from '../queue';

type LogFailure = (error: unknown) => void;

const BUTTON_TASK = 'notification-button';
const CATEGORIES: Record<string, NotificationButton[]> = {
  running: ['stop'],
  start: ['startNow', 'startFrom'],
};

const HANDLED_KEY = 'handledNotifications';
const HANDLED_LIMIT = 10;

const actionSchema = v.variant('kind', [
  v.object({ kind: v.literal('stop'), key: v.string() }),
  v.object({
    kind: v.picklist(['startNow', 'startFrom']),
    workplaceId: v.string(),
    at: v.number(),
  }),
]);

/** The part of a notification's content that gives it its buttons. */
export function buttonsFor(target: StopTarget | StartReminder) {
  return { categoryIdentifier: 'key' in target ? 'running' : 'start', data: { ...target } };
}

export async function createButtons(
  titles: Record<NotificationButton, string>,
  logFailure: LogFailure,
): Promise<void> {
  // Without the task, a killed app runs no JavaScript unless the button opens it.
  const opensAppToForeground = !(await registerTask().catch(logFailure));
  for (const [category, buttons] of Object.entries(CATEGORIES)) {
    await Notifications.setNotificationCategoryAsync(
      category,
      buttons.map((identifier) => ({
        identifier,
        buttonTitle: titles[identifier],
        options: { opensAppToForeground },
      })),
    );
  }
}

async function registerTask(): Promise<boolean> {
  // iOS may suspend the app before a task has run, and Expo Go runs none.
  if (Platform.OS !== 'android' || isRunningInExpoGo()) return false;
  await Notifications.registerTaskAsync(BUTTON_TASK);
  return true;
}

/** Call it while the bundle loads: expo-task-manager unregisters a task that is not defined by then. */
export function listenForResponses(
  listener: (response: NotificationResponse, notificationId: string) => Promise<void>,
  logFailure: LogFailure,
): () => void {
  // The task may get a press that the listener is still handling. The queue makes it wait for that.
  const enqueue = createQueue();
  const markHandled = createHandledList(logFailure);

  async function deliver(response: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    await enqueue(async () => {
      const action = readAction(response);
      if (action && !(await markHandled(response.notification))) return;
      await listener(action ?? { kind: 'tap' }, response.notification.request.identifier);
    }).catch(logFailure);
  }

  defineTask<Notifications.NotificationResponse>(BUTTON_TASK, ({ data }) => deliver(data));
  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  const atLaunch = Notifications.getLastNotificationResponse();
  if (atLaunch) void deliver(atLaunch);
  return () => subscription.remove();
}

function readAction(response: Notifications.NotificationResponse): NotificationAction | null {
  const content: { data?: object; dataString?: string } = response.notification.request.content;
  // The library parses the data for the listener, but not for the task.
  const data = content.data ?? (JSON.parse(content.dataString ?? '{}') as object);
  const parsed = v.safeParse(actionSchema, { ...data, kind: response.actionIdentifier });
  return parsed.success ? parsed.output : null;
}

/**
 * Returns a function that notes a pressed notification, and answers false if it was already noted.
 * The list outlives the app, because a later launch can be handed the same press again. It is kept
 * out of the database, so that it also holds an action that the database failed to save.
 */
function createHandledList(logFailure: LogFailure) {
  let handled: string[] | undefined;

  return async ({ request, date }: Notifications.Notification): Promise<boolean> => {
    const id = `${request.identifier}/${date}`;
    handled ??= (await AsyncStorage.getItem(HANDLED_KEY).catch(logFailure))?.split('\n') ?? [];
    if (handled.includes(id)) return false;

    handled = [id, ...handled].slice(0, HANDLED_LIMIT);
    await AsyncStorage.setItem(HANDLED_KEY, handled.join('\n')).catch(logFailure);
    return true;
  };
}
