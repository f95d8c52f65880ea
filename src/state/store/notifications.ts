import {
  habitSpan,
  planNotifications,
  type NotificationPlan,
  type Reminder,
} from '@/domain/notifications';
import { workplaceOf, type Entry } from '@/domain/records';
import type { NotificationText } from '@/lib/device/notifier';
import { formatDayAndTime } from '@/lib/i18n/dates';

import { attempt, readMoment, type App } from './runtime';
import type { AppState } from './state';

const NOTHING: NotificationPlan = { ongoing: null, reminders: [] };

/** Brings the phone's notifications in line with what is stored. It never fails its caller. */
export function syncNotifications(app: App): Promise<void> {
  return app.notificationQueue(async () => {
    await attempt(app, () => prepare(app));
    const access = await attempt(app, () => app.services.notifier.access());
    if (access) app.store.setState({ notificationAccess: access });
    // When access cannot be read, it is left to the system to refuse.
    const plan = access && access !== 'granted' ? NOTHING : await makePlan(app);
    await attempt(app, () => applyOngoing(app, plan.ongoing));
    await attempt(app, () => applyReminders(app, plan.reminders));
  });
}

/** Lets the system ask, if it still would. */
export async function requestNotificationAccess(app: App): Promise<void> {
  await attempt(app, async () => {
    await prepare(app);
    await app.services.notifier.requestAccess();
  });
  await syncNotifications(app);
}

export async function openNotificationSettings(app: App): Promise<void> {
  await attempt(app, () => app.services.notifier.openSystemSettings());
}

/** Names one state of one entry, so that an old Stop action cannot end work that Undo reopened. */
export function ongoingKey({ id, updatedAt }: Entry): string {
  return `${id}@${updatedAt}`;
}

function prepare({ services, store }: App): Promise<void> {
  const { t } = store.getState();
  return services.notifier.prepare({
    runningChannel: t('notifications.runningChannel'),
    remindersChannel: t('notifications.remindersChannel'),
    stopAction: t('work.stop'),
  });
}

async function makePlan(app: App): Promise<NotificationPlan> {
  const habits = (await attempt(app, () => readHabits(app))) ?? {
    habitEntries: [],
    usualLength: null,
  };
  return planNotifications({ ...app.store.getState(), ...habits }, readMoment(app.services));
}

/** Reads only what a reminder that is switched on needs. */
function readHabits({ database, services, store }: App) {
  const { settings, running } = store.getState();
  return database.read(async ({ entries }) => ({
    habitEntries:
      settings.remindStart && !running ? await entries.during(habitSpan(readMoment(services))) : [],
    usualLength:
      settings.remindStop && running ? await entries.medianLength(running.workplaceId) : null,
  }));
}

function applyOngoing({ services, store }: App, entry: Entry | null): Promise<void> {
  if (!entry) return services.notifier.clearOngoing();
  return services.notifier.showOngoing({
    key: ongoingKey(entry),
    ...runningText(entry, store.getState()),
  });
}

async function applyReminders(
  { services: { notifier }, store }: App,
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
function runningText(entry: Entry, state: AppState): NotificationText {
  const { t, workplaces } = state;
  return {
    title: workplaceOf(entry, workplaces).name,
    body: t('work.since', { time: formatDayAndTime(t, entry.start, state) }),
  };
}

function reminderText({ kind }: Reminder, { t }: AppState): NotificationText {
  return { title: t(`notifications.${kind}Title`), body: t(`notifications.${kind}Body`) };
}
