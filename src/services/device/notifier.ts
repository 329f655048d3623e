import type {Unsubscribe} from './system';

export interface LocalNotification {
  /** A notification replaces the previous one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The `nightjar://` link that a tap opens. */
  url: string;
}

export interface Reminder extends LocalNotification {
  /** Epoch milliseconds. */
  time: number;
}

export interface Notifier {
  show(notification: LocalNotification): Promise<void>;
  /** Makes `reminders` the only scheduled ones. Calls take effect in order. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes shown and scheduled notifications. */
  clear(): Promise<void>;
  /** Reports the `url` of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
}
