import type { PermissionStatuses } from '../src/interfaces/PermissionService';
import type { BillingState } from './billing.fake';
import type { DeviceState } from './device.fake';
import type { PostedNotification } from './notifications.fake';

/**
 * What outlives the app's process: its files, the system's settings and the store's records.
 * The fakes change it in place. It holds only data that `structuredClone` can copy.
 */
export interface PhoneState {
  billing: BillingState;
  /** As of the last `saveDatabase` or `killApp`; null before the first launch. */
  databaseBytes: Uint8Array | null;
  device: DeviceState;
  filesByPath: Map<string, Uint8Array>;
  isOnline: boolean;
  notificationsById: Map<string, PostedNotification>;
  permissions: PermissionStatuses;
  token: string | null;
}

/** A new install on the free plan, online, with every permission granted. */
export function createPhoneState(): PhoneState {
  return {
    billing: { behavior: 'succeed', subscription: null },
    databaseBytes: null,
    device: { freeStorageBytes: 32e9, battery: { level: 0.85, isCharging: false } },
    filesByPath: new Map(),
    isOnline: true,
    notificationsById: new Map(),
    permissions: {
      location: 'granted',
      backgroundLocation: 'granted',
      notifications: 'granted',
      isLocationPrecise: true,
    },
    token: null,
  };
}
