export interface LocalNotification {
  /** A repeated `id` replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** Only an `alert` (SOS or overdue) makes a sound. */
  priority: 'alert' | 'silent';
}

export interface NotificationService {
  showNotification(notification: LocalNotification): Promise<void>;
  /** The system shows it at `timeMs`, even when the app is closed. */
  scheduleNotification(notification: LocalNotification, timeMs: number): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}
