/** `undetermined` can still be requested; `denied` can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionStatuses {
  location: PermissionStatus;
  backgroundLocation: PermissionStatus;
  notifications: PermissionStatus;
  /** False when the user granted approximate location only. */
  isLocationPrecise: boolean;
  /** iOS reports location as denied to every app while its location services are off. */
  areLocationServicesOff?: boolean;
}

export type PermissionName = 'location' | 'backgroundLocation' | 'notifications';

export interface PermissionService {
  getStatuses(): Promise<PermissionStatuses>;
  /** Shows the system prompt. `getStatuses` reports the answer afterwards. */
  requestPermission(name: PermissionName): Promise<void>;
  openSystemSettings(): Promise<void>;
}
