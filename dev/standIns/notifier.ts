import type {
  NotificationAction,
  NotificationContent,
  Notifier,
  NotifierLabels,
  ResponseListener,
} from '@/lib/device/notifier';

const nothing = () => Promise.resolve();

/** Shows the running notification and the reminders that are due, in a strip above the app. */
export function createStripNotifier(): Notifier {
  const lines = new Map<string, { at: number; element: HTMLElement }>();
  let labels: NotifierLabels | undefined;
  let respond: ResponseListener | undefined;

  function showDue() {
    for (const { at, element } of lines.values()) {
      if (at > Date.now() || element.isConnected) continue;
      document.getElementById('notifications')?.append(element);
    }
  }

  function post(id: string, at: number, { title, body, target }: NotificationContent) {
    const element = document.createElement('p');
    element.append(
      Object.assign(document.createElement('span'), { textContent: `${title} · ${body}` }),
      ...actionsFor(target).map((action) =>
        Object.assign(document.createElement('button'), {
          textContent: labels?.buttons[action.kind],
          onclick: () => respond?.(action),
        }),
      ),
    );
    lines.get(id)?.element.remove();
    lines.set(id, { at, element });
    return Promise.resolve(showDue());
  }

  function remove(id: string) {
    lines.get(id)?.element.remove();
    lines.delete(id);
    return Promise.resolve();
  }

  setInterval(showDue, 1000);

  return {
    prepare: (given) => Promise.resolve(void (labels = given)),
    access: () => Promise.resolve('granted'),
    blockedChannels: () => Promise.resolve([]),
    requestAccess: nothing,
    openSystemSettings: nothing,
    schedule: post,
    cancel: remove,
    reminderIds: () => Promise.resolve([...lines.keys()].filter((id) => id !== 'running')),
    showOngoing: ({ key, ...text }) => post('running', 0, { ...text, target: { key } }),
    clearOngoing: () => remove('running'),
    // The strip can be pressed only while the app is in front, where a toast gives the result.
    showResult: nothing,
    clearResult: nothing,
    onResponse(listener) {
      respond = listener;
      return () => (respond = undefined);
    },
  };
}

function actionsFor(target: NotificationContent['target']): NotificationAction[] {
  if (!target) return [];
  if ('key' in target) return [{ kind: 'stop', ...target }];
  return [
    { kind: 'startNow', ...target },
    { kind: 'startFrom', ...target },
  ];
}
