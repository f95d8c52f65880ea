import { Platform } from 'react-native';

import type { AppProcess } from './appProcess';

// Follows expo-notifications' ExpoSchedulingDelegate.kt, ExpoPresentationDelegate.kt and
// ExpoNotificationBuilder.kt, and their counterparts in its ios folder.

const isAndroid = Platform.OS === 'android';

/** As the library numbers them. */
export const IMPORTANCE = { none: 2, low: 4, default: 5, high: 6 };
const FALLBACK_CHANNEL = { importance: IMPORTANCE.high, enableVibrate: true };

/** The notifications that the system holds for Doba. They outlive its process. */
export class NativeNotifications {
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  channels = new Map();
  categories = new Map();
  private scheduled = new Map();
  private presented = new Map();
  private awaitingHandler = new Map();

  constructor(private app: AppProcess) {}

  /** What the user sees in the shade. */
  get showing() {
    return [...this.presented.values()];
  }

  get titles() {
    return this.showing.map(({ title }) => title);
  }

  /** What has yet to appear. */
  get waiting() {
    return [...this.scheduled.values()].map(({ request, at }) => ({ ...request.content, at }));
  }

  blockChannel(name: string) {
    [...this.channels.values()].find((channel) => channel.name === name).importance =
      IMPORTANCE.none;
  }

  dismiss(identifier: string) {
    this.presented.delete(identifier);
  }

  /** Call it whenever the clock has moved. */
  deliverDue() {
    for (const { request, at } of [...this.scheduled.values()]) {
      if (at > Date.now()) continue;
      this.scheduled.delete(request.identifier);
      this.receive(request, at);
      if (request.trigger.repeats) this.schedule(request);
    }
  }

  schedule(request) {
    const { identifier, trigger } = request;
    if (!trigger || trigger.type === 'channel') return this.receive(request);

    const at = trigger.timestamp ?? Date.now() + trigger.seconds * 1000;
    if (at > Date.now()) this.scheduled.set(identifier, { request, at });
    else if (isAndroid) this.scheduled.delete(identifier);
    else throw new Error('The time interval must be greater than 0');
  }

  /** While the app is in front, its handler decides whether a notification shows. */
  private receive(request, date = Date.now()) {
    if (!this.app.isInFront) return this.present(request, date);
    this.awaitingHandler.set(request.identifier, request);
    this.app.emit('ExpoNotificationsHandlerModule', 'onHandleNotification', {
      id: request.identifier,
      notification: { request: serialize(request), date },
    });
  }

  private present(request, date = Date.now()) {
    const { identifier, content, trigger } = request;
    const channel = isAndroid ? (this.channels.get(trigger?.channelId) ?? FALLBACK_CHANNEL) : null;
    if (this.permission !== 'granted' || channel?.importance === IMPORTANCE.none) return;

    this.presented.set(identifier, {
      ...content,
      channel,
      makesSound: content.sound && channel?.sound !== null,
      // Android builds the buttons once, so a later change to the category does not reach them.
      buttons: this.categories.get(content.categoryIdentifier) ?? [],
      notification: { request: serialize(request), date },
    });
  }

  private readPermission() {
    const { permission } = this;
    return {
      // Android says "denied" also before it has asked.
      status: isAndroid && permission === 'undetermined' ? 'denied' : permission,
      granted: permission === 'granted',
      canAskAgain: permission !== 'denied',
    };
  }

  modules() {
    return {
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: async () => this.readPermission(),
        requestPermissionsAsync: async () => {
          // Android asks only for an app that has a channel.
          const canAsk = !isAndroid || this.channels.size > 0;
          if (canAsk && this.permission === 'undetermined') this.permission = 'granted';
          return this.readPermission();
        },
      },
      ExpoNotificationChannelManager: {
        getNotificationChannelAsync: async (id) => this.channels.get(id) ?? null,
        // An app can rename a channel that exists, but it cannot make it louder.
        setNotificationChannelAsync: async (id, options) => {
          this.channels.set(id, { ...(this.channels.get(id) ?? options), id, name: options.name });
        },
        deleteNotificationChannelAsync: async (id) => {
          this.channels.delete(id);
          for (const [identifier, { channel }] of this.presented) {
            if (channel.id === id) this.dismiss(identifier);
          }
        },
      },
      ExpoNotificationCategoriesModule: {
        setNotificationCategoryAsync: async (id, actions) => void this.categories.set(id, actions),
      },
      ExpoNotificationScheduler: {
        scheduleNotificationAsync: async (identifier, content, trigger) =>
          this.schedule({ identifier, content, trigger }),
        getAllScheduledNotificationsAsync: async () =>
          [...this.scheduled.values()].map(({ request }) => serialize(request)),
        cancelScheduledNotificationAsync: async (id) => void this.scheduled.delete(id),
      },
      ExpoNotificationPresenter: {
        getPresentedNotificationsAsync: async () => this.showing.map((each) => each.notification),
        dismissNotificationAsync: async (id) => this.dismiss(id),
      },
      ExpoNotificationsHandlerModule: {
        handleNotificationAsync: async (id, { shouldShowList, shouldShowBanner }) => {
          if (shouldShowList || shouldShowBanner) this.present(this.awaitingHandler.get(id));
        },
      },
    };
  }
}

/** Android hands a notification's data over as a string. */
function serialize(request) {
  if (!isAndroid) return request;
  const { data, ...content } = request.content;
  return { ...request, content: { ...content, dataString: JSON.stringify(data) } };
}
