import type { NotificationResponse, Notifier } from '@/lib/device/notifier';

const nothing = () => Promise.resolve();

/** Shows the running notification in a strip above the app. Reminders are not delivered. */
export function createStripNotifier(): Notifier {
  const strip = document.getElementById('notifications');
  let respond: ((response: NotificationResponse) => void) | undefined;

  return {
    prepare: nothing,
    access: () => Promise.resolve('granted'),
    requestAccess: nothing,
    openSystemSettings: nothing,
    schedule: nothing,
    cancel: nothing,
    reminderIds: () => Promise.resolve([]),
    showOngoing({ key, title, body }) {
      const stop = Object.assign(document.createElement('button'), {
        textContent: '■',
        title: 'The notification’s action',
      });
      stop.onclick = () => respond?.({ kind: 'stop', key });
      const line = document.createElement('p');
      line.append(`${title}, ${body}`, stop);
      return Promise.resolve(strip?.replaceChildren(line));
    },
    clearOngoing: () => Promise.resolve(strip?.replaceChildren()),
    onResponse(listener) {
      respond = listener;
      return () => (respond = undefined);
    },
  };
}
