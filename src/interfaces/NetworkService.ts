import type { Unsubscribe } from './Clock';

export interface NetworkService {
  /** Reports the device's connection, whether or not our server answers: first the current state, then each change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  fetch(request: Request): Promise<Response>;
  WebSocket: new (url: string, protocols?: string[]) => WebSocket;
}
