import { planNotifications, type NotificationPlan, type Reminder } from '@/domain/notifications';
import { workplaceOf, type Entry } from '@/domain/records';
import type { NotificationText } from '@/lib/device/notifier';
import { formatDayAndTime } from '@/lib/i18n/dates';

import { readZonedNow, tryOrLog, type AppRuntime } from './runtime';
import type { StoreState } from './state';

const NOTHING: NotificationPlan = { ongoing: null, reminders: [] };

/** Brings the phone's notifications in line with what is stored. It never fails its caller. */
export function syncNotifications(runtime: AppRuntime): Promise<void> {
  return runtime.notificationQueue(async () => {
    await tryOrLog(runtime, () => prepare(runtime));
    const access = await tryOrLog(runtime, () => runtime.services.notifier.access());
    if (access) runtime.store.setState({ notificationAccess: access });
    // When access cannot be read, it is left to the system to refuse.
    const plan =
      access && access !== 'granted'
        ? NOTHING
        : planNotifications({ ...runtime.store.getState(), ...readZonedNow(runtime) });
    await tryOrLog(runtime, () => applyOngoing(runtime, plan.ongoing));
    await tryOrLog(runtime, () => applyReminders(runtime, plan.reminders));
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
export function ongoingKey({ id, updatedAt }: Entry): string {
  return `${id}@${updatedAt}`;
}

function prepare({ services, store }: AppRuntime): Promise<void> {
  const { t } = store.getState();
  return services.notifier.prepare({
    runningChannel: t('notifications.runningChannel'),
    remindersChannel: t('notifications.remindersChannel'),
    stopAction: t('work.stop'),
  });
}

function applyOngoing({ services, store }: AppRuntime, entry: Entry | null): Promise<void> {
  if (!entry) return services.notifier.clearOngoing();
  return services.notifier.showOngoing({
    key: ongoingKey(entry),
    ...runningText(entry, store.getState()),
  });
}

async function applyReminders(
  { services: { notifier }, store }: AppRuntime,
  reminders: Reminder[],
): Promise<void> {
  const wanted = new Map(
    reminders.map((reminder) => [`${reminder.kind}-${reminder.at}`, reminder]),
  );
  for (const id of await notifier.reminderIds()) {
    if (!wanted.has(id)) await notifier.cancel(id);
  }
  for (const [id, reminder] of wanted) {
    await notifier.schedule(id, reminder.at, reminderText(reminder, store.getState()));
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

function reminderText({ kind }: Reminder, { t }: StoreState): NotificationText {
  return { title: t(`notifications.${kind}Title`), body: t(`notifications.${kind}Body`) };
}
