export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** Android lets the user silence each of these by itself. */
export type NotificationChannel = 'messages' | 'applications';

/** Where a tap leads, and for whom. */
export type NotificationTarget = { userId: string; path: string };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same tag. */
  tag: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifier {
  permission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<void>;
  nameChannels: (names: Record<NotificationChannel, string>) => Promise<void>;
  show: (notification: LocalNotification) => Promise<void>;
  dismiss: (tag: string) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Returns a function that stops listening. */
  onTap: (listener: (target: NotificationTarget) => void) => () => void;
}
