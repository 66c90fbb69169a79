import type { Unsubscribe } from './subscription';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** `channelName` is what Android's settings call the app's notifications. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Shows a banner at once, also while the app is in the foreground. */
  showNotification(notification: LocalNotification): Promise<void>;
  /**
   * Reports each notification that the user opens. One that was opened before subscribing, such as
   * the one that started the app, is reported once: subscribe when navigation is ready.
   */
  subscribe(listener: (data: NotificationData) => void): Unsubscribe;
}

export interface PushEvent {
  type: 'appointmentChanged';
  appointmentId: string;
}

export interface PushChannel {
  subscribe(handler: (event: PushEvent) => void): void;
  unsubscribe(): void;
}
