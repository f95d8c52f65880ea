import type { StartReminder } from '@/domain/startReminders';
import type { Instant } from '@/domain/time/instant';

/** `askable` means that the system would still show its permission prompt. */
export type NotificationAccess = 'granted' | 'askable' | 'blocked';

/** Android lets the user block each of these separately. */
export type Channel = 'running' | 'reminders' | 'results';

export type NotificationButton = 'stop' | 'startNow' | 'startFrom';

export interface NotifierLabels {
  channels: Record<Channel, string>;
  buttons: Record<NotificationButton, string>;
}

export interface NotificationText {
  title: string;
  body: string;
}

/** `key` names the running work that a Stop button was posted for. */
export type StopTarget = { key: string };
export type OngoingEntry = NotificationText & StopTarget;

export interface NotificationContent extends NotificationText {
  /** Gives the notification a Stop button or the Start buttons, and comes back with a press. */
  target?: StopTarget | StartReminder;
}

export interface ResultNotification extends NotificationText {
  /** Makes a sound, because the user may already have put the phone away. */
  needsAttention: boolean;
}

export type StartAction = { kind: 'startNow' | 'startFrom' } & StartReminder;
export type NotificationAction = StartAction | ({ kind: 'stop' } & StopTarget);
export type NotificationResponse = NotificationAction | { kind: 'tap' };

/** An app with no screen is kept alive only until the returned promise settles. */
export type ResponseListener = (response: NotificationResponse) => Promise<void>;

/** Local notifications only. */
export interface Notifier {
  /** Sets up the channels and the buttons. Call it before asking for access or posting. */
  prepare(labels: NotifierLabels): Promise<void>;
  access(): Promise<NotificationAccess>;
  blockedChannels(): Promise<Channel[]>;
  requestAccess(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Replaces a reminder that has the same id. */
  schedule(id: string, at: Instant, content: NotificationContent): Promise<void>;
  /** Removes a reminder, whether it is waiting or already showing. */
  cancel(id: string): Promise<void>;
  /** The reminders that are waiting or showing. */
  reminderIds(): Promise<string[]>;
  showOngoing(entry: OngoingEntry): Promise<void>;
  clearOngoing(): Promise<void>;
  /** Says what came of a button that was pressed outside the app. Replaces the previous result. */
  showResult(result: ResultNotification): Promise<void>;
  clearResult(): Promise<void>;
  /**
   * Reports one response at a time, including the one that launched the app. An action is reported
   * only once, however often the system delivers it. Returns a function that unsubscribes.
   */
  onResponse(listener: ResponseListener): () => void;
}
