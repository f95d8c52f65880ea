import type { NotificationResponse } from '@/lib/device/notifier';

import { requestStop, thisMinute } from './work';
import { ongoingKey, syncNotifications } from '../store/notifications';
import { requestScreen } from '../store/pendingScreen';
import { waitUntil, type AppRuntime } from '../store/runtime';

/** Runs whether or not the app is locked, so a Stop is saved before any PIN prompt. */
export async function handleNotificationResponse(
  runtime: AppRuntime,
  response: NotificationResponse,
): Promise<void> {
  const askedAt = thisMinute(runtime);
  await waitUntil(runtime, ({ status }) => status === 'ready');
  requestScreen(runtime, { screen: 'Home' });

  const { running } = runtime.store.getState();
  if (response.kind === 'stop' && running && response.key === ongoingKey(running)) {
    await requestStop(runtime, { entryId: running.id, end: askedAt, askedAt });
  }
  // iOS removes a notification that is tapped.
  await syncNotifications(runtime);
}
