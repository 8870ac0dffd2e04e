import type { Outcome } from '../../domain/trip/outcomes';
import type { BatteryState } from '../../interfaces/DeviceService';
import type { PermissionStatuses } from '../../interfaces/PermissionService';

const MIN_BATTERY_LEVEL = 0.8;
export const MIN_FREE_STORAGE_BYTES = 500_000_000;

export function checkLocation(statuses: PermissionStatuses, areServicesOff: boolean): Outcome {
  if (areServicesOff) {
    return 'locationServicesOff';
  }
  if (statuses.location !== 'granted') {
    return statuses.location === 'denied' ? 'locationDenied' : 'locationUndetermined';
  }
  return statuses.isLocationPrecise ? 'locationGranted' : 'locationApproximate';
}

export function checkBackground(statuses: PermissionStatuses, isTrackingEnabled: boolean): Outcome {
  const outcomes = {
    granted: 'backgroundGranted',
    denied: 'backgroundDenied',
    undetermined: 'backgroundUndetermined',
  } as const;
  return isTrackingEnabled ? outcomes[statuses.backgroundLocation] : 'backgroundTrackingOff';
}

export function checkNotifications({ notifications }: PermissionStatuses): Outcome {
  const outcomes = {
    granted: 'notificationsGranted',
    denied: 'notificationsDenied',
    undetermined: 'notificationsUndetermined',
  } as const;
  return outcomes[notifications];
}

export function checkBattery({ level, isCharging }: BatteryState): Outcome {
  if (level === null) {
    return 'batteryUnknown';
  }
  if (isCharging) {
    return 'batteryCharging';
  }
  return level >= MIN_BATTERY_LEVEL ? 'batteryCharged' : 'batteryLow';
}

export function checkStorage(freeBytes: number): Outcome {
  return freeBytes >= MIN_FREE_STORAGE_BYTES ? 'storageSufficient' : 'storageLow';
}
