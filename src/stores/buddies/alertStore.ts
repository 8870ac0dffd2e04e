import { createStore, type StoreApi } from 'zustand/vanilla';
import { findPayload } from '../../domain/buddies/outbox';
import { findReceipt, hasGainedPosition, type SosAlert } from '../../domain/buddies/sosAlert';
import type { Services } from '../../interfaces/Services';
import { parseAlert } from '../../lib/buddyPayloads';
import type { Schemas } from '../../lib/channelMessages';
import { createStoredValue } from '../../offline/storedValueRepository';
import type { NoticeStore } from '../noticeStore';
import { watchStore } from '../watchStore';
import type { AccountStore } from './accountStore';
import type { ConnectionStore } from './connectionStore';
import type { GroupStore } from './groupStore';
import type { OutboxStore } from './outboxStore';

export interface AlertState {
  /** The open alerts that the server has stored, in all groups, the hunter's own included. */
  alerts: SosAlert[];
  /** Applies the server's answer to a request. The channel's broadcasts, which are ordered, win. */
  applyReply(alert: Schemas['Alert']): void;
  markSeen(alert: SosAlert): void;
  setOnTheWay(alert: SosAlert, isOnTheWay: boolean): void;
  /** Also resolves the same hunter's earlier alerts. */
  resolveAlert(alert: SosAlert): void;
}

export type AlertStore = StoreApi<AlertState>;

interface Dependencies {
  account: AccountStore;
  connection: ConnectionStore;
  groups: GroupStore;
  notices: NoticeStore;
  outbox: OutboxStore;
}

export function createAlertStore(
  { database }: Services,
  { account, connection, groups, notices, outbox }: Dependencies,
): AlertStore {
  const { callApi } = account.getState();
  const { isJoined, parseServerTime, watchEvent } = connection.getState();
  const { enqueue, registerSender } = outbox.getState();
  const storedAlerts = createStoredValue<SosAlert[]>(database, 'alerts');
  const resolvedIds = new Set<string>();
  const seenIds = new Set<string>();

  const store = createStore<AlertState>((_, get) => ({
    alerts: storedAlerts.read() ?? [],
    applyReply(alert) {
      const known = get().alerts.find(({ id }) => id === alert.id);
      const addsPosition = known && hasGainedPosition(known, parseAlert(alert, parseServerTime));
      if (!known || addsPosition || !isJoined(alert.groupId)) {
        applyAlert(alert);
      }
    },
    markSeen(alert) {
      const isQueued = findPayload(outbox.getState().entries, 'sosReceipt', alert.id);
      if (!seenIds.has(alert.id) && !isQueued && !findReceipt(alert, account.getState().user?.id)) {
        seenIds.add(alert.id);
        enqueue(
          'sosReceipt',
          { groupId: alert.groupId, alertId: alert.id, isOnTheWay: null },
          alert.id,
        );
      }
    },
    setOnTheWay({ id, groupId }, isOnTheWay) {
      enqueue('sosReceipt', { groupId, alertId: id, isOnTheWay }, id);
    },
    resolveAlert(alert) {
      const earlierAlerts = get().alerts.filter(
        ({ id, userId }) => userId === alert.userId && id !== alert.id,
      );
      [alert, ...earlierAlerts].forEach(({ id, groupId }) =>
        enqueue('sosResolution', { groupId, alertId: id }, id),
      );
    },
  }));

  function setAlerts(candidates: SosAlert[]): void {
    const groupIds = groups.getState().groups.map(({ id }) => id);
    const alerts = candidates.filter(
      ({ id, groupId }) => groupIds.includes(groupId) && !resolvedIds.has(id),
    );
    notices.getState().attemptSave(() => storedAlerts.write(alerts));
    store.setState({ alerts });
  }

  function applyAlert(alert: Schemas['Alert']): void {
    if (alert.resolved) {
      resolvedIds.add(alert.id);
    }
    setAlerts([
      ...store.getState().alerts.filter(({ id }) => id !== alert.id),
      parseAlert(alert, parseServerTime),
    ]);
  }

  registerSender('sosReceipt', {
    finalErrorCodes: ['alert_not_found', 'group_not_found'],
    send: ({ isOnTheWay, ...path }) =>
      callApi(api =>
        api.PUT('/groups/{groupId}/sos/{alertId}/receipt', {
          params: { path },
          body: { onTheWay: isOnTheWay },
        }),
      ).then(store.getState().applyReply),
  });
  registerSender('sosResolution', {
    finalErrorCodes: ['alert_not_found', 'group_not_found', 'sender_or_leader_required'],
    send: path =>
      callApi(api =>
        api.POST('/groups/{groupId}/sos/{alertId}/resolve', { params: { path } }),
      ).then(applyAlert),
  });

  watchEvent('sos', applyAlert);
  watchEvent('sos_updated', applyAlert);
  watchEvent('join', ({ alerts }, groupId) =>
    setAlerts([
      ...store.getState().alerts.filter(alert => alert.groupId !== groupId),
      ...alerts.map(alert => parseAlert(alert, parseServerTime)),
    ]),
  );
  watchStore(
    groups,
    state => state.groups,
    () => setAlerts(store.getState().alerts),
  );
  return store;
}
