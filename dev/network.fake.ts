import type { NetworkService } from '../src/interfaces/NetworkService';
import { createListeners } from './listeners';

/** What carries the traffic while the fake is online: the real functions, or a test's server. */
export type Transport = Pick<NetworkService, 'fetch' | 'WebSocket'>;

export interface FakeNetwork extends NetworkService {
  /** Going offline fails the requests in flight and drops the open sockets. */
  setOnline(isOnline: boolean): void;
  /** Drops all traffic for good and tells the app nothing, as when its process ends. */
  terminate(): void;
}

const ABNORMAL_CLOSURE_CODE = 1006;
const READY_STATE = { connecting: 0, open: 1, closed: 3 };

function createNetworkError(): TypeError {
  return new TypeError('Network request failed');
}

/** Silences `socket` at once, since a lost connection has no closing handshake. */
function detachSocket(socket: WebSocket): void {
  socket.onopen = socket.onmessage = socket.onclose = null;
  socket.onerror = () => {};
  socket.close();
}

function dropSocket(socket: WebSocket): void {
  const { onclose } = socket;
  detachSocket(socket);
  onclose?.call(socket, { code: ABNORMAL_CLOSURE_CODE } as CloseEvent);
}

/** A socket that never reaches the transport. */
function createInertSocket(readyState: number): WebSocket {
  return { readyState, bufferedAmount: 0, close() {} } as WebSocket;
}

function createFailingSocket(): WebSocket {
  const socket = createInertSocket(READY_STATE.closed);
  queueMicrotask(() => dropSocket(socket));
  return socket;
}

export function createFakeNetwork(
  state: { isOnline: boolean },
  transport?: Transport,
): FakeNetwork {
  const connectivityListeners = createListeners<boolean>();
  const requestRejecters = new Set<(error: Error) => void>();
  const sockets: WebSocket[] = [];
  let isTerminated = false;

  function openSocket(url: string, protocols?: string[]): WebSocket {
    if (isTerminated) {
      return createInertSocket(READY_STATE.connecting);
    }
    if (!transport || !state.isOnline) {
      return createFailingSocket();
    }
    const socket = new transport.WebSocket(url, protocols);
    sockets.push(socket);
    return socket;
  }

  return {
    watchConnectivity(listener) {
      listener(state.isOnline);
      return connectivityListeners.add(listener);
    },
    fetch(request) {
      if (!transport || !state.isOnline || isTerminated) {
        return Promise.reject(createNetworkError());
      }
      return new Promise((resolve, reject) => {
        requestRejecters.add(reject);
        transport
          .fetch(request)
          .then(resolve, reject)
          .finally(() => requestRejecters.delete(reject));
      });
    },
    WebSocket: openSocket as unknown as NetworkService['WebSocket'],
    setOnline(isOnline) {
      state.isOnline = isOnline;
      if (!isOnline) {
        requestRejecters.forEach(reject => reject(createNetworkError()));
        sockets
          .splice(0)
          .filter(socket => socket.readyState <= READY_STATE.open)
          .forEach(dropSocket);
      }
      connectivityListeners.emit(isOnline);
    },
    terminate() {
      isTerminated = true;
      sockets.splice(0).forEach(detachSocket);
    },
  };
}
