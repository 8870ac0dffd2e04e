import { findLatestPosition } from '../../domain/buddies/member';
import { findReceipt, hasGainedPosition, type SosAlert } from '../../domain/buddies/sosAlert';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../interfaces/Services';
import { formatClockTime } from '../../utils/formatTime';
import type { MapStore } from '../mapStore';
import type { NoticeStore } from '../noticeStore';
import type { AccountStore } from './accountStore';
import type { GroupStore } from './groupStore';
import { listAllMembers, type MemberStore } from './memberStore';
import type { SosStore } from './sosStore';

interface Dependencies {
  account: AccountStore;
  groups: GroupStore;
  map: MapStore;
  members: MemberStore;
  notices: NoticeStore;
  sos: SosStore;
}

function getNotificationId({ id }: SosAlert): string {
  return `sos-${id}`;
}

/** Raises a notification for each new SOS of a buddy, and turns the map to it. */
export function announceAlerts(
  { clock, crashReporter, device, notifications }: Services,
  { account, groups, map, members, notices, sos }: Dependencies,
): void {
  /** A superseded alert is the latest again when a later one is resolved before it. */
  const announcedIds = new Set<string>();

  function notifyHunter(alert: SosAlert): void {
    const title = i18n.t('sos.needsHelp', { name: alert.displayName });
    const body = i18n.t('sos.notificationBody', { time: formatClockTime(alert.timeMs) });
    notifications
      .showNotification({ id: getNotificationId(alert), title, body, priority: 'alert' })
      .catch(crashReporter.reportError);
    device.vibrate();
  }

  function showAlert(alert: SosAlert): void {
    const allMembers = listAllMembers(members.getState());
    const position = findLatestPosition(allMembers, alert, clock.getTimeMs());
    map.getState().setSelection({ kind: 'sos', id: alert.userId });
    // A sheet would cover the card. The dialog holds typed text, and leaves the banner in view.
    if (map.getState().modalName !== 'saveRecording') {
      map.getState().setModalName(null);
    }
    if (position) {
      map.getState().centerOn(position);
    }
  }

  function withdrawAlert(alert: SosAlert): void {
    notifications.cancelNotification(getNotificationId(alert)).catch(crashReporter.reportError);
    const isSuperseded = sos.getState().buddyAlerts.some(({ userId }) => userId === alert.userId);
    // An alert that goes with its group, after leaving or signing out, may still be open.
    if (!isSuperseded && groups.getState().groups.some(({ id }) => id === alert.groupId)) {
      notices.getState().showNotice(i18n.t('sos.endedNotice', { name: alert.displayName }));
    }
  }

  sos.subscribe(({ buddyAlerts }, { buddyAlerts: previousAlerts }) => {
    // Oldest first, so that the map ends on the newest.
    for (const alert of [...buddyAlerts].reverse()) {
      const previous = previousAlerts.find(({ id }) => id === alert.id);
      const isNew = !previous && !announcedIds.has(alert.id);
      announcedIds.add(alert.id);
      if (isNew && !findReceipt(alert, account.getState().user?.id)) {
        notifyHunter(alert);
      }
      if (!previous || hasGainedPosition(previous, alert)) {
        showAlert(alert);
      }
    }
    previousAlerts
      .filter(previous => !buddyAlerts.some(({ id }) => id === previous.id))
      .forEach(withdrawAlert);
  });
}
