import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Vibration } from 'react-native';
import { getFreeDiskStorage, getPowerState } from 'react-native-device-info';
import type { DeviceService } from '../interfaces/DeviceService';

export const device: DeviceService = {
  getFreeStorageBytes: () => getFreeDiskStorage(),
  async getBatteryState() {
    const { batteryLevel = -1, batteryState } = await getPowerState();
    return {
      level: batteryLevel < 0 ? null : batteryLevel,
      isCharging: batteryState === 'charging' || batteryState === 'full',
    };
  },
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  vibrate: () => Vibration.vibrate(),
};
