import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionName } from '../interfaces/PermissionService';

/** In the library's terms, `denied` can still be requested and `blocked` cannot. */
interface SystemPermission {
  check(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

interface SystemPermissions extends Record<PermissionName, SystemPermission> {
  /** Valid only while location is granted. */
  isLocationPrecise(): Promise<boolean>;
}

const { ANDROID, IOS } = PERMISSIONS;

function bindPermission(permission: Permission): SystemPermission {
  return { check: () => check(permission), request: () => request(permission) };
}

const notifications: SystemPermission = {
  check: async () => (await checkNotifications()).status,
  request: async () => (await requestNotifications(['alert', 'sound'])).status,
};

export const IOS_PERMISSIONS: SystemPermissions = {
  location: bindPermission(IOS.LOCATION_WHEN_IN_USE),
  backgroundLocation: bindPermission(IOS.LOCATION_ALWAYS),
  notifications,
  isLocationPrecise: async () => (await checkLocationAccuracy()) === 'full',
};

export const ANDROID_PERMISSIONS: SystemPermissions = {
  location: {
    check: () => check(ANDROID.ACCESS_COARSE_LOCATION),
    async request() {
      // Android 12 ignores a request for precise location that does not include approximate.
      const statuses = await requestMultiple([
        ANDROID.ACCESS_COARSE_LOCATION,
        ANDROID.ACCESS_FINE_LOCATION,
      ]);
      return statuses[ANDROID.ACCESS_COARSE_LOCATION];
    },
  },
  backgroundLocation: {
    ...bindPermission(ANDROID.ACCESS_BACKGROUND_LOCATION),
    async check() {
      // Before Android 10 the location permission covers the background too.
      const status = await check(ANDROID.ACCESS_BACKGROUND_LOCATION);
      return status === 'unavailable' ? check(ANDROID.ACCESS_COARSE_LOCATION) : status;
    },
  },
  notifications,
  isLocationPrecise: async () => (await check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted',
};
