export interface LocalNotification {
  /** Selects the channel and sound. A notification replaces the previous one of the same kind. */
  kind: 'speedAlertSound' | 'speedAlertVibration' | 'trip';
  title: string;
  body: string;
}

export interface Notifier {
  /** Shows nothing without the notification permission. */
  showNotification: (notification: LocalNotification) => Promise<void>;
}
