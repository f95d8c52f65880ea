import { whyCannotStart } from '@/domain/startReminders';
import type { Instant } from '@/domain/time/instant';
import type {
  NotificationAction,
  NotificationResponse,
  ResultNotification,
  StartAction,
} from '@/lib/device/notifier';

import {
  alreadyStopped,
  notStarted,
  notStopped,
  startResultNotification,
  stopResultNotification,
} from './notificationResults';
import { saveStart, saveStop, thisMinute } from './work';
import { showStartResult, showStopResult } from './workResults';
import { launch } from '../store/launch';
import { stopKey, syncNotifications } from '../store/notifications';
import { requestScreen } from '../store/pendingScreen';
import { tryOrLog, waitUntil, type AppRuntime } from '../store/runtime';
import { showToast } from '../store/toast';

/**
 * Runs behind the lock, and on Android also with no screen. The app may be shut down as soon as
 * this resolves, so it awaits every write and notification.
 */
export async function handleNotificationResponse(
  runtime: AppRuntime,
  response: NotificationResponse,
): Promise<void> {
  const pressedAt = thisMinute(runtime);
  await waitUntil(runtime, ({ status }) => status !== 'opening');
  if (runtime.store.getState().status === 'unreadable') await launch(runtime);

  requestScreen(runtime, { screen: 'Home' });
  const result = response.kind === 'tap' ? null : await runAction(runtime, response, pressedAt);
  // Also after a tap, because iOS removes a notification that is tapped.
  await syncNotifications(runtime);
  await tryOrLog(runtime, () => postResult(runtime, result));
}

function runAction(runtime: AppRuntime, action: NotificationAction, pressedAt: Instant) {
  return action.kind === 'stop'
    ? stop(runtime, action.key, pressedAt)
    : start(runtime, action, pressedAt);
}

/** A problem is posted even with the app in front, because Android's shade may hide the toast. */
function postResult(
  { services: { notifier }, store }: AppRuntime,
  result: ResultNotification | null,
) {
  const isNeeded = result && (result.needsAttention || !store.getState().isInFront);
  return isNeeded ? notifier.showResult(result) : notifier.clearResult();
}

async function stop(
  runtime: AppRuntime,
  key: string,
  pressedAt: Instant,
): Promise<ResultNotification> {
  const state = runtime.store.getState();
  const { t, status, running } = state;
  if (status !== 'ready') return notStopped(t, t('notifications.openDoba'));
  if (!running) return showResultToast(runtime, alreadyStopped(state));
  if (key !== stopKey(running)) {
    return showResultToast(runtime, notStopped(t, t('notifications.outdated')));
  }

  const request = { entryId: running.id, end: pressedAt, askedAt: pressedAt };
  const result = await saveStop(runtime, request);
  showStopResult(runtime, request, result);
  return stopResultNotification(runtime.store.getState(), request, result);
}

async function start(
  runtime: AppRuntime,
  action: StartAction,
  pressedAt: Instant,
): Promise<ResultNotification | null> {
  const state = runtime.store.getState();
  const { t } = state;
  if (state.status !== 'ready') return notStarted(t, t('notifications.openDoba'));
  const reason = whyCannotStart(action, { ...state, now: pressedAt });
  if (reason) return showResultToast(runtime, notStarted(t, t(`notifications.${reason}`)));

  const { kind, workplaceId, at } = action;
  const request = { workplaceId, start: kind === 'startFrom' ? at : pressedAt };
  const result = await saveStart(runtime, request);
  showStartResult(runtime, request, result);
  // Refreshes `blockedChannels`, which the result depends on.
  await syncNotifications(runtime);
  return startResultNotification(runtime.store.getState(), request, result);
}

/** For when the button has opened the app. */
function showResultToast(runtime: AppRuntime, result: ResultNotification): ResultNotification {
  showToast(runtime, { text: `${result.title}. ${result.body}`, isError: result.needsAttention });
  return result;
}
