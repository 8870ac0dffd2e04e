import { createStore, type StoreApi } from 'zustand/vanilla';
import { findPayload } from '../../domain/buddies/outbox';
import {
  hasGainedPosition,
  isAwaitingPosition,
  listLatestAlerts,
  toSharedPosition,
  type SosAlert,
} from '../../domain/buddies/sosAlert';
import type { Services } from '../../interfaces/Services';
import { ApiError } from '../../lib/apiError';
import { createSosRequest } from '../../lib/buddyPayloads';
import { watchFixes, type LocationStore } from '../locationStore';
import type { AccountStore } from './accountStore';
import type { AlertStore } from './alertStore';
import type { ConnectionStore } from './connectionStore';
import type { GroupStore } from './groupStore';
import type { OutboxStore } from './outboxStore';
import type { SharingStore } from './sharingStore';

export interface SosState {
  /** The hunter's own open SOS. */
  ownAlert: SosAlert | null;
  /** Whether the server has stored `ownAlert`. */
  isDelivered: boolean;
  /** The latest open alert of each other hunter, newest first. */
  buddyAlerts: SosAlert[];
  sendSos(): void;
  cancelSos(): void;
}

export type SosStore = StoreApi<SosState>;

interface Dependencies {
  account: AccountStore;
  alerts: AlertStore;
  connection: ConnectionStore;
  groups: GroupStore;
  location: LocationStore;
  outbox: OutboxStore;
  sharing: SharingStore;
}

export function createSosStore(
  { clock, device, generateId }: Services,
  { account, alerts, connection, groups, location, outbox, sharing }: Dependencies,
): SosStore {
  const { discardEntries, enqueue, registerSender } = outbox.getState();

  const store = createStore<SosState>((_, get) => ({
    ...deriveAlerts(),
    sendSos() {
      const { user } = account.getState();
      const { activeGroupId } = groups.getState();
      const { fix } = location.getState();
      if (!user || !activeGroupId) {
        return;
      }
      // A second press before delivery is still one alert.
      const { id, timeMs } = findPayload(outbox.getState().entries, 'sos') ?? {
        id: generateId(),
        timeMs: clock.getTimeMs(),
      };
      const position = fix && toSharedPosition(fix);
      enqueue('sos', {
        id,
        groupId: activeGroupId,
        userId: user.id,
        displayName: user.displayName,
        timeMs,
        position,
        receipts: [],
      });
      sharing.getState().connect();
      device.vibrate();
    },
    cancelSos() {
      const { ownAlert } = get();
      if (ownAlert) {
        // An SOS that looks unsent may be stored, with only its acknowledgment lost.
        alerts.getState().resolveAlert(ownAlert);
        discardEntries(({ kind }) => kind === 'sos');
      }
    },
  }));

  function deriveAlerts(): Pick<SosState, 'ownAlert' | 'isDelivered' | 'buddyAlerts'> {
    const userId = account.getState().user?.id;
    const openAlerts = listLatestAlerts(alerts.getState().alerts);
    const storedAlert = openAlerts.find(alert => alert.userId === userId);
    const queuedAlert = findPayload(outbox.getState().entries, 'sos');
    const isDelivered =
      storedAlert !== undefined && (queuedAlert ?? storedAlert).id === storedAlert.id;
    return {
      ownAlert: (isDelivered ? storedAlert : queuedAlert) ?? null,
      isDelivered,
      buddyAlerts: openAlerts.filter(alert => alert !== storedAlert),
    };
  }

  registerSender('sos', {
    // The server has stored it for the account that was signed in before.
    finalErrorCodes: ['alert_id_taken'],
    async send(alert, attemptIndex) {
      const { isJoined, pushEvent } = connection.getState();
      const { groups: currentGroups, activeGroupId } = groups.getState();
      // After a removal from its group, the SOS goes to the active one.
      const groupId = currentGroups.some(({ id }) => id === alert.groupId)
        ? alert.groupId
        : activeGroupId;
      if (groupId === null) {
        throw new ApiError('group_not_found');
      }
      const body = createSosRequest(alert, clock.getTimeMs());
      // The routes alternate, because a socket can be dead for a while without being closed.
      const reply = await (isJoined(groupId) && attemptIndex % 2 === 0
        ? pushEvent(groupId, 'sos', body)
        : account
            .getState()
            .callApi(api =>
              api.POST('/groups/{groupId}/sos', { params: { path: { groupId } }, body }),
            ));
      alerts.getState().applyReply(reply);
    },
  });

  watchFixes(location, fix => {
    const { ownAlert } = store.getState();
    const { entries } = outbox.getState();
    const alert = findPayload(entries, 'sos') ?? ownAlert;
    if (
      alert &&
      isAwaitingPosition(alert, fix.timeMs) &&
      hasGainedPosition(alert, { ...alert, position: fix }) &&
      !findPayload(entries, 'sosResolution', alert.id)
    ) {
      enqueue('sos', { ...alert, position: toSharedPosition(fix) });
    }
  });
  [alerts, outbox].forEach(source => source.subscribe(() => store.setState(deriveAlerts())));
  return store;
}
