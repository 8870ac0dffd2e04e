import { Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import * as library from 'react-native-permissions';
import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));

const { ANDROID, IOS } = library.PERMISSIONS;
const system = jest.mocked(library);

function createAdapter(platform, statuses) {
  jest.replaceProperty(Platform, 'OS', platform);
  system.check.mockImplementation(async permission => statuses[permission] ?? 'denied');
  return createPermissions();
}

beforeEach(() => jest.clearAllMocks());

test('a permission that was never requested is undetermined', async () => {
  expect((await createAdapter('ios', {}).getStatuses()).location).toBe('undetermined');
});

test('iOS is not asked for the accuracy without permission, which would reject', async () => {
  const permissions = createAdapter('ios', { [IOS.LOCATION_WHEN_IN_USE]: 'blocked' });

  expect((await permissions.getStatuses()).location).toBe('denied');
  expect(system.checkLocationAccuracy).not.toHaveBeenCalled();
});

test.each([true, false])(
  'a denial on iOS with services enabled %s is told apart',
  async isEnabled => {
    jest.mocked(isLocationEnabled).mockResolvedValue(isEnabled);
    const permissions = createAdapter('ios', { [IOS.LOCATION_WHEN_IN_USE]: 'blocked' });

    expect((await permissions.getStatuses()).areLocationServicesOff).toBe(!isEnabled);
  },
);

test('reduced accuracy on iOS is approximate location', async () => {
  system.checkLocationAccuracy.mockResolvedValue('reduced');
  const permissions = createAdapter('ios', { [IOS.LOCATION_WHEN_IN_USE]: 'granted' });

  expect((await permissions.getStatuses()).isLocationPrecise).toBe(false);
});

test('coarse without fine location on Android is approximate location', async () => {
  const permissions = createAdapter('android', { [ANDROID.ACCESS_COARSE_LOCATION]: 'granted' });

  expect(await permissions.getStatuses()).toMatchObject({
    location: 'granted',
    isLocationPrecise: false,
  });
});

test('Android is asked for coarse and fine location together', async () => {
  await createAdapter('android', {}).requestPermission('location');

  expect(system.requestMultiple).toHaveBeenCalledWith([
    ANDROID.ACCESS_COARSE_LOCATION,
    ANDROID.ACCESS_FINE_LOCATION,
  ]);
});

test('a request that Android blocks makes the permission denied', async () => {
  const permissions = createAdapter('android', {});
  system.request.mockResolvedValue('blocked');

  await permissions.requestPermission('backgroundLocation');

  expect((await permissions.getStatuses()).backgroundLocation).toBe('denied');
});

test('before Android 10 the location permission covers the background', async () => {
  const permissions = createAdapter('android', {
    [ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    [ANDROID.ACCESS_BACKGROUND_LOCATION]: 'unavailable',
  });

  expect((await permissions.getStatuses()).backgroundLocation).toBe('granted');
});
