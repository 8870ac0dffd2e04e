export interface ForegroundService {
  /** Starts the service, or updates its notification. Android allows a start only while the app is visible. */
  startService(notification: { title: string; body: string }): Promise<void>;
  stopService(): Promise<void>;
}
