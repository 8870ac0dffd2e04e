import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../interfaces/NetworkService';

export function createNetwork(apiUrl: string): NetworkService {
  // The default probe polls a Google address. Only the link state is used, so none has to run.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return {
    watchConnectivity: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    fetch: request => fetch(request),
    WebSocket,
  };
}
