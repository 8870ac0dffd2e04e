import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ForegroundService } from '../interfaces/ForegroundService';
import { prepareChannel } from './notificationChannels';

/** Call it while the entry module loads: Android can start the service with no activity. */
export function createForegroundService(): ForegroundService {
  let isStarted = false;

  // The service runs until this promise settles or `stopForegroundService` is called. One that
  // Android revived after the process was killed has nothing behind it, and ends at once.
  notifee.registerForegroundService(() => (isStarted ? new Promise(() => {}) : Promise.resolve()));

  return {
    async startService({ title, body }) {
      // On iOS the location watcher itself keeps the app running.
      if (Platform.OS !== 'android') {
        return;
      }
      isStarted = true;
      await notifee.displayNotification({
        id: 'tracking',
        title,
        body,
        android: {
          ...(await prepareChannel('tracking')),
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
        },
      });
    },
    async stopService() {
      isStarted = false;
      await notifee.stopForegroundService();
    },
  };
}
