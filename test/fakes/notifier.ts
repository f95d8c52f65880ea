import type {
  Channel,
  NotificationAccess,
  NotificationContent,
  NotificationResponse,
  Notifier,
  OngoingEntry,
  ResponseListener,
  ResultNotification,
} from '@/lib/device/notifier';

export class FakeNotifier implements Notifier {
  permission: NotificationAccess = 'granted';
  /** What the user answers when the system asks. */
  answer: NotificationAccess = 'granted';
  blocked: Channel[] = [];
  ongoing: OngoingEntry | null = null;
  reminders = new Map<string, NotificationContent & { at: number }>();
  result: ResultNotification | null = null;
  hasOpenedSettings = false;
  private listener?: ResponseListener;
  private launchResponse?: NotificationResponse;

  /** While the app is not running, the response waits for its launch. */
  respond(response: NotificationResponse) {
    if (this.listener) void this.listener(response);
    else this.launchResponse = response;
  }

  timesOf(title: string): number[] {
    return [...this.reminders.values()].filter((each) => each.title === title).map(({ at }) => at);
  }

  async prepare() {}

  async access() {
    return this.permission;
  }

  async blockedChannels() {
    return this.blocked;
  }

  async requestAccess() {
    if (this.permission === 'askable') this.permission = this.answer;
  }

  async openSystemSettings() {
    this.hasOpenedSettings = true;
  }

  async schedule(id: string, at: number, content: NotificationContent) {
    this.reminders.set(id, { at, ...content });
  }

  async cancel(id: string) {
    this.reminders.delete(id);
  }

  async reminderIds() {
    return [...this.reminders.keys()];
  }

  async showOngoing(entry: OngoingEntry) {
    this.ongoing = entry;
  }

  async clearOngoing() {
    this.ongoing = null;
  }

  async showResult(result: ResultNotification) {
    this.result = result;
  }

  async clearResult() {
    this.result = null;
  }

  onResponse(listener: ResponseListener) {
    this.listener = listener;
    if (this.launchResponse) void listener(this.launchResponse);
    this.launchResponse = undefined;
    return () => (this.listener = undefined);
  }
}
