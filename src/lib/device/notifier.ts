import type { Instant } from '@/domain/time/instant';

/** `askable` means that the system would still show its question. */
export type NotificationAccess = 'granted' | 'askable' | 'blocked';

export interface NotificationText {
  title: string;
  body: string;
}

export interface OngoingEntry extends NotificationText {
  /** Comes back with the Stop action, to say which work that action was posted for. */
  key: string;
}

export interface NotifierLabels {
  runningChannel: string;
  remindersChannel: string;
  stopAction: string;
}

export type NotificationResponse = { kind: 'tap' } | { kind: 'stop'; key: string };

/** Local notifications only. */
export interface Notifier {
  /** Sets up the channels and the Stop action. Comes before asking for access or posting. */
  prepare(labels: NotifierLabels): Promise<void>;
  access(): Promise<NotificationAccess>;
  requestAccess(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Replaces a reminder that has the same id. */
  schedule(id: string, at: Instant, text: NotificationText): Promise<void>;
  /** Removes a reminder, whether it is waiting or already showing. */
  cancel(id: string): Promise<void>;
  /** The reminders that are waiting or showing. */
  reminderIds(): Promise<string[]>;
  showOngoing(entry: OngoingEntry): Promise<void>;
  clearOngoing(): Promise<void>;
  /** Also reports the response that launched the app. The result unsubscribes. */
  onResponse(listener: (response: NotificationResponse) => void): () => void;
}
