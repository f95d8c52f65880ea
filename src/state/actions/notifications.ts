import type { NotificationResponse } from '@/lib/device/notifier';

import { holdingTaps } from './doubleTap';
import { endRunningWork, thisMinute } from './work';
import { ongoingKey, syncNotifications } from '../store/notifications';
import { goTo } from '../store/pendingScreen';
import { waitUntil, type App } from '../store/runtime';

/** Runs whether or not the app is locked, so a Stop is saved before any PIN prompt. */
export async function handleNotificationResponse(
  app: App,
  response: NotificationResponse,
): Promise<void> {
  const askedAt = thisMinute(app);
  await waitUntil(app, ({ status }) => status === 'ready');
  goTo(app, { screen: 'Home' });

  const { running } = app.store.getState();
  if (response.kind === 'stop' && running && response.key === ongoingKey(running)) {
    const ending = { entryId: running.id, end: askedAt, askedAt };
    await holdingTaps(app, () => endRunningWork(app, ending));
  }
  // iOS removes a notification that is tapped.
  await syncNotifications(app);
}
