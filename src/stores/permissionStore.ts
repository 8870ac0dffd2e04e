import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionName, PermissionStatuses } from '../interfaces/PermissionService';
import type { Services } from '../interfaces/Services';
import type { DeviceStore } from './deviceStore';
import { watchStore } from './watchStore';

export interface PermissionState {
  /** Null until the platform has answered. */
  statuses: PermissionStatuses | null;
  refreshStatuses(): Promise<void>;
  requestPermission(name: PermissionName): Promise<void>;
}

export type PermissionStore = StoreApi<PermissionState>;

export function createPermissionStore(
  { crashReporter, permissions }: Services,
  { device }: { device: DeviceStore },
): PermissionStore {
  const store = createStore<PermissionState>((set, get) => ({
    statuses: null,
    async refreshStatuses() {
      await permissions
        .getStatuses()
        .then(statuses => set({ statuses }), crashReporter.reportError);
    },
    async requestPermission(name) {
      await permissions.requestPermission(name).catch(crashReporter.reportError);
      await get().refreshStatuses();
    },
  }));

  const { refreshStatuses } = store.getState();
  void refreshStatuses();
  // The user may have been to the system settings.
  watchStore(device, state => state.isForeground, refreshStatuses);
  return store;
}
