import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../interfaces/Services';

export interface DeviceState {
  /** False until the platform reports a connection. It says nothing about our server. */
  isOnline: boolean;
  isForeground: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore({ appState, network }: Services): DeviceStore {
  const store = createStore<DeviceState>(() => ({
    isOnline: false,
    isForeground: appState.isForeground(),
  }));
  network.watchConnectivity(isOnline => store.setState({ isOnline }));
  appState.watchForeground(isForeground => store.setState({ isForeground }));
  return store;
}
