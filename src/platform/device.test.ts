import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { getPowerState } from 'react-native-device-info';
import { device } from './device';

jest.mock('react-native-device-info', () => ({ getPowerState: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test.each([
  [0.18, 'unplugged', { level: 0.18, isCharging: false }],
  [1, 'full', { level: 1, isCharging: true }],
  [-1, 'unknown', { level: null, isCharging: false }],
] as const)('battery level %d while %s', async (batteryLevel, batteryState, expectedState) => {
  jest.mocked(getPowerState).mockResolvedValue({ batteryLevel, batteryState });

  expect(await device.getBatteryState()).toEqual(expectedState);
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('setKeepAwake(%s) reaches the library', (isEnabled, expectedFunction) => {
  device.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
