export interface BatteryState {
  /** 0 to 1; null when the device does not report it. */
  level: number | null;
  isCharging: boolean;
}

export interface DeviceService {
  getFreeStorageBytes(): Promise<number>;
  getBatteryState(): Promise<BatteryState>;
  setKeepAwake(isEnabled: boolean): void;
  vibrate(): void;
}
