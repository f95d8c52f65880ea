import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Channel } from './notifier';

const { DEFAULT, HIGH, NONE } = Notifications.AndroidImportance;

/** Android never lets an app change how a channel alerts, so each such change takes a new id. */
export const CHANNEL_IDS = { running: 'running-2', reminders: 'reminders-2', results: 'results' };
const EARLIER_IDS: Partial<Record<Channel, string>> = {
  running: 'running',
  reminders: 'reminders',
};

const OPTIONS = {
  // Below DEFAULT a notification counts as silent, and phones leave those off the lock screen.
  running: { importance: DEFAULT, sound: null, enableVibrate: false, showBadge: false },
  // Only HIGH shows a banner.
  reminders: { importance: HIGH, enableVibrate: true },
  results: { importance: HIGH, enableVibrate: true, showBadge: false },
};

const CHANNELS: Channel[] = Platform.OS === 'android' ? ['running', 'reminders', 'results'] : [];

/** A channel that replaces one that the user had blocked starts out blocked. */
export async function createChannels(names: Record<Channel, string>): Promise<void> {
  for (const channel of CHANNELS) {
    const earlierId = EARLIER_IDS[channel];
    const earlier = earlierId ? await Notifications.getNotificationChannelAsync(earlierId) : null;
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS[channel], {
      ...OPTIONS[channel],
      ...(earlier?.importance === NONE && { importance: NONE }),
      name: names[channel],
    });
    if (earlier) await Notifications.deleteNotificationChannelAsync(earlier.id);
  }
}

export async function blockedChannels(): Promise<Channel[]> {
  const blocked: Channel[] = [];
  for (const channel of CHANNELS) {
    const current = await Notifications.getNotificationChannelAsync(CHANNEL_IDS[channel]);
    if (current?.importance === NONE) blocked.push(channel);
  }
  return blocked;
}
