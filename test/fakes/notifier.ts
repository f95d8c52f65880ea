import type {
  NotificationAccess,
  NotificationResponse,
  NotificationText,
  Notifier,
  OngoingEntry,
} from '@/lib/device/notifier';

export class FakeNotifier implements Notifier {
  permission: NotificationAccess = 'granted';
  /** What the user answers when the system asks. */
  answer: NotificationAccess = 'granted';
  ongoing: OngoingEntry | null = null;
  reminders = new Map<string, NotificationText & { at: number }>();
  hasOpenedSettings = false;
  private listener?: (response: NotificationResponse) => void;
  private launchResponse?: NotificationResponse;

  /** While the app is not running, the response waits for its launch. */
  respond(response: NotificationResponse) {
    if (this.listener) this.listener(response);
    else this.launchResponse = response;
  }

  timesOf(title: string): number[] {
    return [...this.reminders.values()].filter((each) => each.title === title).map(({ at }) => at);
  }

  async prepare() {}

  async access() {
    return this.permission;
  }

  async requestAccess() {
    if (this.permission === 'askable') this.permission = this.answer;
  }

  async openSystemSettings() {
    this.hasOpenedSettings = true;
  }

  async schedule(id: string, at: number, text: NotificationText) {
    this.reminders.set(id, { at, ...text });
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

  onResponse(listener: (response: NotificationResponse) => void) {
    this.listener = listener;
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = undefined;
    return () => (this.listener = undefined);
  }
}
