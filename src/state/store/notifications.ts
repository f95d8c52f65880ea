import { planNotifications, type NotificationPlan, type Reminder } from '@/domain/notifications';
import { workplaceOf, type Entry } from '@/domain/records';
import type {
  NotificationAccess,
  NotificationContent,
  NotificationText,
} from '@/lib/device/notifier';
import { formatDayAndTime } from '@/lib/i18n/dates';

import { readZonedNow, tryOrLog, type AppRuntime } from './runtime';
import type { StoreState } from './state';

const NOTHING: NotificationPlan = { ongoing: null, reminders: [] };

/** Brings the phone's notifications in line with what is stored. It never fails its caller. */
export function syncNotifications(runtime: AppRuntime): Promise<void> {
  const { services, store } = runtime;
  return runtime.notificationQueue(async () => {
    // Work may be running in a database that cannot be read, so its notifications stay.
    if (store.getState().status !== 'ready') return;

    await tryOrLog(runtime, () => prepare(runtime));
    const access = await tryOrLog(runtime, () => readAccess(runtime));
    // When access cannot be read, it is left to the system to refuse.
    const plan =
      access && access !== 'granted'
        ? NOTHING
        : planNotifications({ ...store.getState(), ...readZonedNow(runtime) });
    await tryOrLog(runtime, () => applyOngoing(runtime, plan.ongoing));
    await tryOrLog(runtime, () => applyReminders(runtime, plan.reminders));
    if (store.getState().isInFront) await tryOrLog(runtime, () => services.notifier.clearResult());
  });
}

/** Lets the system ask, if it still would. */
export async function requestNotificationAccess(runtime: AppRuntime): Promise<void> {
  await tryOrLog(runtime, async () => {
    await prepare(runtime);
    await runtime.services.notifier.requestAccess();
  });
  await syncNotifications(runtime);
}

/** Names one state of one entry, so that an old Stop action cannot end work that Undo reopened. */
export function stopKey({ id, updatedAt }: Entry): string {
  return `${id}@${updatedAt}`;
}

function prepare({ services, store }: AppRuntime): Promise<void> {
  const { t } = store.getState();
  return services.notifier.prepare({
    channels: {
      running: t('notifications.runningChannel'),
      reminders: t('notifications.remindersChannel'),
      results: t('notifications.resultsChannel'),
    },
    buttons: {
      stop: t('work.stop'),
      startNow: t('notifications.startNow'),
      startFrom: t('notifications.startFrom'),
    },
  });
}

async function readAccess({ services, store }: AppRuntime): Promise<NotificationAccess> {
  const notificationAccess = await services.notifier.access();
  store.setState({
    notificationAccess,
    blockedChannels: await services.notifier.blockedChannels(),
  });
  return notificationAccess;
}

function applyOngoing({ services, store }: AppRuntime, entry: Entry | null): Promise<void> {
  if (!entry) return services.notifier.clearOngoing();
  return services.notifier.showOngoing({
    key: stopKey(entry),
    ...runningText(entry, store.getState()),
  });
}

async function applyReminders(
  { services: { clock, notifier }, store }: AppRuntime,
  reminders: Reminder[],
): Promise<void> {
  const wanted = new Map(reminders.map((reminder) => [reminderId(reminder), reminder]));
  for (const id of await notifier.reminderIds()) {
    if (!wanted.has(id)) await notifier.cancel(id);
  }
  for (const [id, reminder] of wanted) {
    if (reminder.at <= clock.now()) continue;
    await notifier.schedule(id, reminder.at, reminderContent(reminder, store.getState()));
  }
}

/** It says since when, not for how long, so it cannot go stale. */
function runningText(entry: Entry, state: StoreState): NotificationText {
  const { t, workplaces } = state;
  return {
    title: workplaceOf(entry, workplaces).name,
    body: t('work.since', { time: formatDayAndTime(t, entry.start, state) }),
  };
}

/** A stop reminder's id holds its key, so that one whose Stop no longer works gets removed. */
function reminderId(reminder: Reminder): string {
  const id = `${reminder.kind}-${reminder.at}`;
  return reminder.kind === 'stop' ? `${id}-${stopKey(reminder.running)}` : id;
}

function reminderContent(reminder: Reminder, state: StoreState): NotificationContent {
  const { t, workplaces, zone } = state;
  const title = t(`notifications.${reminder.kind}Title`);
  switch (reminder.kind) {
    case 'start': {
      const { workplaceId, at } = reminder;
      const workplace = workplaceOf(reminder, workplaces).name;
      const body = t('notifications.startBody', {
        workplace,
        time: formatDayAndTime(t, at, { now: at, zone }),
      });
      return { title, body, target: { workplaceId, at } };
    }
    case 'stop': {
      const { title: workplace, body: since } = runningText(reminder.running, state);
      const body = t('notifications.stopBody', { workplace, since });
      return { title, body, target: { key: stopKey(reminder.running) } };
    }
    case 'backup':
      return { title, body: t('notifications.backupBody') };
  }
}
