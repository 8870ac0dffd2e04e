import { Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../interfaces/PermissionService';
import { openSettings, type PermissionStatus as SystemStatus } from 'react-native-permissions';
import { ANDROID_PERMISSIONS, IOS_PERMISSIONS } from './systemPermissions';

export function createPermissions(): PermissionService {
  const system = Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;
  // Android reveals that a permission is blocked only in the answer to a request.
  const blockedNames = new Set<PermissionName>();

  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    const status: SystemStatus = await system[name].check();
    if (status === 'granted' || status === 'limited') {
      blockedNames.delete(name);
      return 'granted';
    }
    return status === 'denied' && !blockedNames.has(name) ? 'undetermined' : 'denied';
  }

  return {
    async getStatuses() {
      const location = await getStatus('location');
      return {
        location,
        backgroundLocation: await getStatus('backgroundLocation'),
        notifications: await getStatus('notifications'),
        isLocationPrecise: location !== 'granted' || (await system.isLocationPrecise()),
        areLocationServicesOff: location === 'denied' && !(await isLocationEnabled()),
      };
    },
    async requestPermission(name) {
      if ((await system[name].request()) === 'blocked') {
        blockedNames.add(name);
      }
    },
    openSystemSettings: () => openSettings('application'),
  };
}
