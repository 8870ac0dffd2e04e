import { createStore, type StoreApi } from 'zustand/vanilla';
import { findPayload } from '../../domain/buddies/outbox';
import type { Services } from '../../interfaces/Services';
import { ApiError } from '../../lib/apiError';
import type { ParseServerTime } from '../../lib/buddyPayloads';
import type { ChannelEvents, PushEvent } from '../../lib/channelMessages';
import { openGroupSocket, type GroupSocket } from '../../lib/groupSocket';
import { isAttemptDue, recordAttempt, type RetrySchedule } from '../../lib/retrySchedule';
import type { DeviceStore } from '../deviceStore';
import type { LocationStore } from '../locationStore';
import { watchStore } from '../watchStore';
import type { AccountStore } from './accountStore';
import { createTicker } from './createTicker';
import type { GroupStore } from './groupStore';
import type { OutboxStore } from './outboxStore';
import type { SharingStore } from './sharingStore';

export interface ConnectionState {
  status: 'disconnected' | 'connecting' | 'live' | 'unreachable';
  isJoined(groupId: string): boolean;
  pushEvent: PushEvent;
  /** Listens on the channel of every group, across reconnects. */
  watchEvent<Event extends keyof ChannelEvents>(
    event: Event,
    listener: (payload: ChannelEvents[Event], groupId: string) => void,
  ): void;
  parseServerTime: ParseServerTime;
}

export type ConnectionStore = StoreApi<ConnectionState>;

interface Dependencies {
  account: AccountStore;
  device: DeviceStore;
  groups: GroupStore;
  location: LocationStore;
  outbox: OutboxStore;
  sharing: SharingStore;
}

/** Keeps one socket joined to all of the hunter's groups, so that an SOS from any of them arrives. */
export function createConnectionStore(
  services: Services,
  { account, device, groups, location, outbox, sharing }: Dependencies,
): ConnectionStore {
  const { clock } = services;
  const listeners: { event: string; listener(payload: unknown, groupId: string): void }[] = [];
  let groupIds: string[] = [];
  let socket: GroupSocket | null = null;
  let schedule: RetrySchedule | undefined;
  let clockOffsetMs = 0;

  const store = createStore<ConnectionState>(() => ({
    status: 'disconnected',
    isJoined: groupId => socket?.isJoined(groupId) ?? false,
    pushEvent: (...push) =>
      socket?.pushEvent(...push) ?? Promise.reject(new ApiError('not_joined')),
    watchEvent: (event, listener) => listeners.push({ event, listener }),
    parseServerTime: isoTime => Date.parse(isoTime) + clockOffsetMs,
  }));

  function openSocket(token: string): GroupSocket {
    return openGroupSocket(services, {
      token,
      groupIds,
      isHidden: () => sharing.getState().isHidden,
      onEvent: (groupId, event, payload) =>
        listeners
          .filter(other => other.event === event)
          .forEach(({ listener }) => listener(payload, groupId)),
      onMembershipEnd: groups.getState().forgetGroup,
      onFailure(reason) {
        socket = null;
        schedule = recordAttempt(schedule, clock.getTimeMs());
        store.setState({ status: 'unreachable' });
        if (reason === 'tokenRejected') {
          account.getState().rejectToken(token);
        }
      },
    });
  }

  function maintainSocket(): void {
    const { token } = account.getState();
    if (socket) {
      socket.checkHealth();
    } else if (token !== null && groupIds.length > 0 && isAttemptDue(schedule, clock.getTimeMs())) {
      socket = openSocket(token);
    }
  }

  function replaceSocket(): void {
    socket?.close();
    socket = null;
    schedule = undefined;
    maintainSocket();
  }

  function listRequiredGroupIds(): string[] {
    const hasUnsentSos = findPayload(outbox.getState().entries, 'sos') !== undefined;
    const isRequired =
      account.getState().token !== null && (sharing.getState().isConnected || hasUnsentSos);
    return isRequired
      ? groups
          .getState()
          .groups.map(({ id }) => id)
          .sort()
      : [];
  }

  function updateGroupIds(): void {
    const requiredIds = listRequiredGroupIds();
    if (requiredIds.join() === groupIds.join()) {
      return;
    }
    const isRequired = requiredIds.length > 0;
    groupIds = requiredIds;
    store.setState({ status: isRequired ? 'connecting' : 'disconnected' });
    location.getState().setUse('group', isRequired);
    setTicking(isRequired);
    replaceSocket();
  }

  const setTicking = createTicker(clock, location, maintainSocket);
  const { isJoined, watchEvent } = store.getState();
  watchEvent('join', ({ group, serverTime }) => {
    clockOffsetMs = clock.getTimeMs() - Date.parse(serverTime);
    groups.getState().updateGroup(group);
    if (groupIds.every(isJoined)) {
      schedule = undefined;
      store.setState({ status: 'live' });
      outbox.getState().flushEntries();
    }
  });
  // The join reply's time in transit makes every age too small, until a faster frame corrects it.
  watchEvent('position', ({ at, fixAgeMs }) => {
    clockOffsetMs = Math.min(clockOffsetMs, clock.getTimeMs() - Date.parse(at) - fixAgeMs);
  });
  watchEvent('presence', ({ group }) => groups.getState().updateGroup(group));
  [account, groups, outbox, sharing].forEach(source => source.subscribe(updateGroupIds));
  watchStore(
    device,
    state => state.isOnline,
    isOnline => {
      if (isOnline && store.getState().status !== 'live') {
        replaceSocket();
      }
    },
  );
  return store;
}
