import type { BatteryState, DeviceService } from '../src/interfaces/DeviceService';

export interface DeviceState {
  freeStorageBytes: number;
  battery: BatteryState;
}

export interface FakeDevice extends DeviceService {
  setFreeStorageBytes(freeStorageBytes: number): void;
  setBatteryState(battery: BatteryState): void;
  isKeptAwake(): boolean;
  getVibrationCount(): number;
}

export function createFakeDevice(state: DeviceState): FakeDevice {
  let isKeptAwake = false;
  let vibrationCount = 0;
  return {
    getFreeStorageBytes: async () => state.freeStorageBytes,
    getBatteryState: async () => state.battery,
    setKeepAwake(isEnabled) {
      isKeptAwake = isEnabled;
    },
    vibrate() {
      vibrationCount += 1;
    },
    setFreeStorageBytes(freeStorageBytes) {
      state.freeStorageBytes = freeStorageBytes;
    },
    setBatteryState(battery) {
      state.battery = battery;
    },
    isKeptAwake: () => isKeptAwake,
    getVibrationCount: () => vibrationCount,
  };
}
