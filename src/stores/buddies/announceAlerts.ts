import { findReceipt, type SosAlert } from '../../domain/buddies/sosAlert';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../interfaces/Services';
import { formatClockTime } from '../../utils/formatTime';
import type { MapStore } from '../mapStore';
import type { AccountStore } from './accountStore';
import type { SosStore } from './sosStore';

function getNotificationId({ id }: SosAlert): string {
  return `sos-${id}`;
}

/** Raises a notification for each new SOS of a buddy, and turns the map to it. */
export function announceAlerts(
  { crashReporter, device, notifications }: Services,
  { account, map, sos }: { account: AccountStore; map: MapStore; sos: SosStore },
): void {
  function notifyHunter(alert: SosAlert): void {
    const title = i18n.t('sos.needsHelp', { name: alert.displayName });
    const body = i18n.t('sos.notificationBody', { time: formatClockTime(alert.timeMs) });
    notifications
      .showNotification({ id: getNotificationId(alert), title, body, priority: 'alert' })
      .catch(crashReporter.reportError);
    device.vibrate();
  }

  sos.subscribe(({ buddyAlerts }, { buddyAlerts: previousAlerts }) => {
    // Oldest first, so that the map ends on the newest.
    for (const alert of [...buddyAlerts].reverse()) {
      const previous = previousAlerts.find(({ id }) => id === alert.id);
      if (!previous && !findReceipt(alert, account.getState().user?.id)) {
        notifyHunter(alert);
      }
      if (!previous) {
        map.getState().setSelection({ kind: 'sos', id: alert.userId });
      }
      if (alert.position && !previous?.position) {
        map.getState().centerOn(alert.position);
      }
    }
    previousAlerts
      .filter(previous => !buddyAlerts.some(({ id }) => id === previous.id))
      .forEach(alert =>
        notifications.cancelNotification(getNotificationId(alert)).catch(crashReporter.reportError),
      );
  });
}
