import type { PermissionStatuses } from '../../interfaces/PermissionService';
import {
  checkBackground,
  checkBattery,
  checkLocation,
  checkNotifications,
  checkStorage,
} from './deviceChecks';

const GRANTED: PermissionStatuses = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  isLocationPrecise: true,
};

test.each([
  [{}, false, 'locationGranted'],
  [{}, true, 'locationServicesOff'],
  [{ isLocationPrecise: false }, false, 'locationApproximate'],
  [{ location: 'denied' }, false, 'locationDenied'],
  [{ location: 'undetermined' }, false, 'locationUndetermined'],
] as const)('checkLocation with %j and areServicesOff %s gives %s', (changes, isOff, expected) => {
  expect(checkLocation({ ...GRANTED, ...changes }, isOff)).toBe(expected);
});

test('background tracking needs both the permission and the setting', () => {
  expect(checkBackground(GRANTED, true)).toBe('backgroundGranted');
  expect(checkBackground(GRANTED, false)).toBe('backgroundTrackingOff');
  expect(checkBackground({ ...GRANTED, backgroundLocation: 'denied' }, true)).toBe(
    'backgroundDenied',
  );
});

test('denied notifications fail', () => {
  expect(checkNotifications({ ...GRANTED, notifications: 'denied' })).toBe('notificationsDenied');
});

test.each([
  [0.8, false, 'batteryCharged'],
  [0.79, false, 'batteryLow'],
  [0.1, true, 'batteryCharging'],
  [null, false, 'batteryUnknown'],
])('checkBattery with level %s and isCharging %s gives %s', (level, isCharging, expected) => {
  expect(checkBattery({ level, isCharging })).toBe(expected);
});

test('storage needs 500 MB', () => {
  expect([499e6, 500e6].map(checkStorage)).toEqual(['storageLow', 'storageSufficient']);
});
