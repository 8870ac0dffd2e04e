import type { Clock } from '../src/interfaces/Clock';
import type { LocalNotification, NotificationService } from '../src/interfaces/NotificationService';

/** `timeMs` is when the system shows it. */
export type PostedNotification = LocalNotification & { timeMs: number };

export interface FakeNotifications extends NotificationService {
  /** Includes the scheduled notifications whose time has come. */
  getShownNotifications(): PostedNotification[];
  getScheduledNotifications(): PostedNotification[];
}

export function createFakeNotifications(
  clock: Clock,
  notificationsById: Map<string, PostedNotification>,
): FakeNotifications {
  async function scheduleNotification(
    notification: LocalNotification,
    timeMs: number,
  ): Promise<void> {
    notificationsById.set(notification.id, { ...notification, timeMs });
  }

  return {
    showNotification: notification => scheduleNotification(notification, clock.getTimeMs()),
    scheduleNotification,
    async cancelNotification(id) {
      notificationsById.delete(id);
    },
    getShownNotifications: () =>
      [...notificationsById.values()].filter(({ timeMs }) => timeMs <= clock.getTimeMs()),
    getScheduledNotifications: () =>
      [...notificationsById.values()].filter(({ timeMs }) => timeMs > clock.getTimeMs()),
  };
}
