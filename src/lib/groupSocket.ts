import { Socket, type Channel } from 'phoenix';
import type { Services } from '../interfaces/Services';
import { hasElapsed } from '../utils/hasElapsed';
import { REQUEST_TIMEOUT_MS } from './apiClient';
import { ApiError, hasErrorCode, parseErrorBody } from './apiError';
import type { PushEvent } from './channelMessages';

const INVALID_TOKEN_CLOSE_CODE = 4401;
const HEARTBEAT_INTERVAL_MS = 25_000;
/** A longer gap means that the app was suspended or the clock was set, so the join reply is outdated. */
const MAX_HEARTBEAT_GAP_MS = 120_000;

interface GroupSocketOptions {
  token: string;
  groupIds: readonly string[];
  isHidden(): boolean;
  onEvent(groupId: string, event: string, payload: unknown): void;
  onMembershipEnd(groupId: string): void;
  onFailure(reason: 'tokenRejected' | 'connectionLost'): void;
}

export interface GroupSocket {
  isJoined(groupId: string): boolean;
  pushEvent: PushEvent;
  /** Sends the heartbeat and applies the timeouts by timestamps, so it works while timers stall. */
  checkHealth(): void;
  close(): void;
}

/** One connection attempt, joined to every group. It never reconnects and never buffers a push. */
export function openGroupSocket(
  { clock, config, network }: Pick<Services, 'clock' | 'config' | 'network'>,
  options: GroupSocketOptions,
): GroupSocket {
  const socket = new Socket(`${config.apiUrl.replace(/^http/, 'ws')}/socket`, {
    authToken: options.token,
    transport: network.WebSocket,
  });
  const channels = new Map<string, Channel>();
  let isClosed = false;
  // The handshake and the joins count as the first heartbeat.
  let heartbeat = { sentAtMs: clock.getTimeMs(), isAnswered: false };

  function isJoined(groupId: string): boolean {
    return socket.isConnected() && channels.get(groupId)?.state === 'joined';
  }

  function close(): void {
    isClosed = true;
    channels.forEach(channel => channel.leave());
    socket.disconnect();
  }

  function reportFailure(reason: 'tokenRejected' | 'connectionLost'): void {
    if (!isClosed) {
      close();
      options.onFailure(reason);
    }
  }

  function joinGroup(groupId: string): void {
    const channel = socket.channel(`group:${groupId}`, { hidden: options.isHidden() });
    channels.set(groupId, channel);
    channel.onMessage = (event, payload: unknown) => {
      if (!isClosed && event === 'phx_close') {
        options.onMembershipEnd(groupId);
      } else if (!isClosed) {
        options.onEvent(groupId, event, payload);
      }
      return payload;
    };
    channel
      .join()
      .receive('ok', reply => {
        heartbeat.isAnswered = options.groupIds.every(isJoined);
        options.onEvent(groupId, 'join', reply);
      })
      .receive('error', body =>
        hasErrorCode(parseErrorBody(body), 'group_not_found')
          ? options.onMembershipEnd(groupId)
          : reportFailure('connectionLost'),
      );
  }

  socket.onOpen(() => {
    heartbeat.sentAtMs = clock.getTimeMs();
    options.groupIds.forEach(joinGroup);
  });
  socket.onClose(({ code }) =>
    reportFailure(code === INVALID_TOKEN_CLOSE_CODE ? 'tokenRejected' : 'connectionLost'),
  );
  socket.connect();

  return {
    isJoined,
    close,
    pushEvent: (groupId, event, payload) =>
      new Promise((resolve, reject) => {
        const channel = channels.get(groupId);
        if (!channel || !isJoined(groupId)) {
          throw new ApiError('not_joined');
        }
        channel
          .push(event, payload)
          .receive('ok', resolve)
          .receive('error', body => reject(parseErrorBody(body)))
          .receive('timeout', () => reject(new ApiError('unreachable')));
      }),
    checkHealth() {
      const nowMs = clock.getTimeMs();
      const { sentAtMs, isAnswered } = heartbeat;
      const isLost = isAnswered && !options.groupIds.every(isJoined);
      if (
        isLost ||
        hasElapsed(isAnswered ? MAX_HEARTBEAT_GAP_MS : REQUEST_TIMEOUT_MS, sentAtMs, nowMs)
      ) {
        reportFailure('connectionLost');
      } else if (hasElapsed(HEARTBEAT_INTERVAL_MS, sentAtMs, nowMs)) {
        heartbeat = { sentAtMs: nowMs, isAnswered: false };
        socket.ping(() => (heartbeat.isAnswered = true));
      }
    },
  };
}
