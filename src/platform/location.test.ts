import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import { location } from './location';

jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));
// The library's own JavaScript runs, on a mock of its native module.
jest.mock('react-native-geolocation-service', () => {
  jest.requireActual('react-native').NativeModules.RNFusedLocation = {
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-geolocation-service');
});

const onFix = jest.fn();
const onError = jest.fn();
let stopWatcher;

function emitPosition(changes = {}, timestamp = 1000.4) {
  const coords = { latitude: 45, longitude: -110, accuracy: 4, altitude: 2100, speed: 1.5 };
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { ...coords, heading: 90, ...changes },
    timestamp,
    mocked: true,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  stopWatcher = location.watchPosition({ intervalMs: 1000, onFix, onError });
});
afterEach(() => stopWatcher());

test('the watcher asks for fixes at rest too', () => {
  expect(NativeModules.RNFusedLocation.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({ distanceFilter: 0, interval: 1000 }),
  );
});

test("a Bluetooth receiver's mocked position becomes a fix", () => {
  emitPosition();

  expect(onFix).toHaveBeenCalledWith({
    lat: 45,
    lon: -110,
    timeMs: 1000,
    accuracyM: 4,
    elevationM: 2100,
    speedMps: 1.5,
    courseDeg: 90,
  });
});

test("Android's altitude becomes an elevation above sea level", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  // EGM96 puts sea level 31.6 m below the ellipsoid in St. Louis.
  emitPosition({ latitude: 38.628155, longitude: -90.220845, altitude: 110.4 });

  expect(onFix.mock.calls[0][0].elevationM).toBeCloseTo(142, -0.5);
});

test.each([
  ['ios', { speed: -1, heading: -1, altitudeAccuracy: -1 }],
  ['android', { speed: 0, heading: 0, altitude: 0 }],
] as const)('unknown values on %s become null', (platform, coords) => {
  jest.replaceProperty(Platform, 'OS', platform);

  emitPosition(coords);

  expect(onFix.mock.lastCall[0]).toMatchObject({
    speedMps: null,
    courseDeg: null,
    elevationM: null,
  });
});

test('a position that iOS marks as invalid is dropped', () => {
  emitPosition({ accuracy: -1 });

  expect(onFix).not.toHaveBeenCalled();
});

test.each([
  [1, true, 'permissionDenied'],
  [2, false, 'servicesOff'],
  [2, true, 'unavailable'],
  [5, true, 'servicesOff'],
])('error code %d with services enabled %s is %s', async (code, isEnabled, expectedError) => {
  jest.mocked(isLocationEnabled).mockResolvedValue(isEnabled);
  const reportedError = new Promise(resolve => onError.mockImplementation(resolve));

  DeviceEventEmitter.emit('geolocationError', { code, message: '' });

  expect(await reportedError).toBe(expectedError);
});

test('stopping the watcher stops the receiver', () => {
  stopWatcher();

  expect(NativeModules.RNFusedLocation.stopObserving).toHaveBeenCalledTimes(1);
});

test("Android uses Play Services' GPS provider at the full rate", () => {
  expect(NativeModules.RNFusedLocation.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({ forceLocationManager: false, fastestInterval: 1000 }),
  );
});

describe('on Android', () => {
  const { startObserving, stopObserving } = NativeModules.RNFusedLocation;

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('a stop during the native start waits for the first position, and drops it', () => {
    stopWatcher();
    expect(stopObserving).not.toHaveBeenCalled();

    emitPosition();

    expect(stopObserving).toHaveBeenCalledTimes(1);
    expect(onFix).not.toHaveBeenCalled();
  });

  test('a stop after the native start needs no position', () => {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6000);
    stopWatcher();
    nowSpy.mockRestore();

    expect(stopObserving).toHaveBeenCalledTimes(1);
  });

  test('a restart during the native start loses no fix and applies the new interval', () => {
    stopWatcher();
    stopWatcher = location.watchPosition({ intervalMs: 10_000, onFix, onError });

    emitPosition();

    expect(onFix).toHaveBeenCalledTimes(1);
    expect(startObserving).toHaveBeenLastCalledWith(expect.objectContaining({ interval: 10_000 }));
  });
});

test('iOS, which ignores the interval, reports one fix in each', () => {
  stopWatcher();
  stopWatcher = location.watchPosition({ intervalMs: 10_000, onFix, onError });

  for (let timestamp = 0; timestamp <= 25_000; timestamp += 1000) {
    emitPosition({}, timestamp);
  }

  expect(onFix.mock.calls.map(([fix]) => fix.timeMs)).toEqual([0, 10_000, 20_000]);
});
