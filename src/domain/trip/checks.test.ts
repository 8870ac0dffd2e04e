import type { PermissionStatuses } from '../../interfaces/PermissionService';
import { DAY_MS } from '../../utils/formatTime';
import { NO_ENTITLEMENT } from '../entitlement';
import {
  checkBackground,
  checkBattery,
  checkLocation,
  checkNotifications,
  checkStorage,
  checkSubscription,
} from './checks';

const NOW_MS = Date.UTC(2026, 10, 1);
const GRANTED: PermissionStatuses = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  isLocationPrecise: true,
};

describe('checkSubscription', () => {
  test.each([
    [30, 7, 'subscriptionLasts'],
    [4, 7, 'allowanceLasts'],
    [3.99, 7, 'renewalDuringTrip'],
    [-1, 1, 'allowanceLasts'],
    [-1, 7, 'renewalUnconfirmed'],
    [-4, 7, 'renewalUnconfirmed'],
    [30, null, 'endDateMissing'],
  ])('a renewal in %s days and an end in %s days give %s', (renewalDays, endDays, expected) => {
    const expiresAt = NOW_MS + renewalDays * DAY_MS;
    const entitlement = { active: true, plan: 'monthly', expiresAt, lastCheckedAt: 0 } as const;
    const endMs = endDays === null ? null : NOW_MS + endDays * DAY_MS;
    expect(checkSubscription(entitlement, endMs, NOW_MS)).toBe(expected);
  });

  test('the free plan fails whatever the end date', () => {
    expect(checkSubscription(NO_ENTITLEMENT, null, NOW_MS)).toBe('notSubscribed');
  });
});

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
