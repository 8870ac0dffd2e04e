import type { AppStateService } from '../src/interfaces/AppStateService';
import type { ForegroundService } from '../src/interfaces/ForegroundService';

type ServiceNotification = Parameters<ForegroundService['startService']>[0];

export interface FakeForegroundService extends ForegroundService {
  /** Null while the service is stopped. */
  getNotification(): ServiceNotification | null;
}

export function createFakeForegroundService(appState: AppStateService): FakeForegroundService {
  let activeNotification: ServiceNotification | null = null;
  return {
    async startService(notification) {
      if (!activeNotification && !appState.isForeground()) {
        throw new Error('Android refuses to start a foreground service from the background');
      }
      activeNotification = notification;
    },
    async stopService() {
      activeNotification = null;
    },
    getNotification: () => activeNotification,
  };
}
