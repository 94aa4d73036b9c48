export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  date: Date;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** `channelName` labels the timers' channel in Android's settings. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Replaces the notification that has the same id. Ignores a date that is too near for the system to accept. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Ids of the notifications that are scheduled or on display. */
  listIds(): Promise<string[]>;
  /** Unschedules the notification, and removes it from display. */
  cancel(id: string): Promise<void>;
  /** Reports each tap once, including the one that started the app. Returns the function that unsubscribes. */
  subscribeToTaps(onTap: (id: string) => void): () => void;
}
