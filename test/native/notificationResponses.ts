import { Platform } from 'react-native';

import type { AppProcess } from './appProcess';
import type { NativeNotifications } from './notifications';
import { SimulatedFailure } from '../failures';

// Follows expo-notifications' ExpoHandlingDelegate.kt and EmitterModule.swift, and
// expo-task-manager's TaskService.java.

const isAndroid = Platform.OS === 'android';
const TASK_EVENT = 'TaskManager.executeTask';
const TAP = {
  identifier: 'expo.modules.notifications.actions.DEFAULT',
  options: { opensAppToForeground: true },
};

/** How a tap on a notification, or on one of its buttons, reaches the app. */
export class NativeResponses {
  canRegisterTasks = true;
  /** Whether an app that a task has started also finds the press as its last response. */
  handsOverAtTaskLaunch = false;
  private tasks = new Set<string>();
  private unfinishedTasks = 0;
  private lastResponse = null;
  private latestDelivered = null;

  constructor(
    private app: AppProcess,
    private notifications: NativeNotifications,
  ) {}

  /** Presses a button of the notification, or with no `buttonTitle`, taps the notification. */
  press(title: string, buttonTitle?: string) {
    const shown = this.notifications.showing.find((each) => each.title === title);
    const action = buttonTitle ? shown?.buttons.find((b) => b.buttonTitle === buttonTitle) : TAP;
    if (!shown || !action) throw new Error(`Nothing to press: ${title}, ${buttonTitle}`);

    const staysOnAndroid = action !== TAP || shown.autoDismiss === false;
    if (!isAndroid || !staysOnAndroid) {
      this.notifications.dismiss(shown.notification.request.identifier);
    }

    const response = { actionIdentifier: action.identifier, notification: shown.notification };
    const runsTasks = isAndroid && action !== TAP && !this.app.isInFront;
    this.deliver(response);
    if (action.options.opensAppToForeground) this.app.open();
    if (runsTasks) this.tasks.forEach((taskName) => this.runTask(taskName, response));
  }

  /** Hands the latest response over once more, as the library can at the next launch. */
  replay() {
    this.deliver(this.latestDelivered);
  }

  private deliver(response) {
    this.lastResponse = response;
    this.latestDelivered = response;
    this.app.emit('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', response);
  }

  private runTask(taskName: string, data) {
    if (!this.app.isRunning && !this.handsOverAtTaskLaunch) this.lastResponse = null;
    this.app.startWithoutScreen();
    this.unfinishedTasks += 1;
    this.app.emit('ExpoTaskManager', TASK_EVENT, {
      data,
      error: null,
      executionInfo: { taskName },
    });
  }

  modules() {
    return {
      ExpoNotificationsEmitter: {
        getLastNotificationResponse: () => this.lastResponse,
        clearLastNotificationResponse: () => void (this.lastResponse = null),
      },
      ExpoBackgroundNotificationTasksModule: {
        registerTaskAsync: async (taskName) => {
          if (!this.canRegisterTasks) {
            throw new SimulatedFailure('Background tasks are not available');
          }
          this.tasks.add(taskName);
        },
      },
      ExpoTaskManager: {
        EVENT_NAME: TASK_EVENT,
        // Android waits 2 s more. Not waiting exposes any work that the task did not await.
        notifyTaskFinishedAsync: async () => {
          this.unfinishedTasks -= 1;
          if (this.unfinishedTasks === 0 && !this.app.hasScreen) this.app.kill();
        },
      },
    };
  }
}
