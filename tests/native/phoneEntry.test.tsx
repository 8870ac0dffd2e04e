import { render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';
import initSqlJs from 'sql.js';
import { createFakeDatabase } from '../../dev/database.fake';
import { fillField, openTab, pressButton, runAndSettle } from '../support/renderApp';

let mockDatabase;

// Only the device libraries are replaced. index.js and every adapter are the phone's own.
jest.mock('expo', () => ({}));
jest.mock('expo-location', () => ({ watchHeadingAsync: async () => ({ remove: jest.fn() }) }));
jest.mock('expo-modules-core', () => ({ uuid: { v4: jest.requireActual('crypto').randomUUID } }));
jest.mock('expo-sqlite', () => ({
  openDatabaseSync: () => ({
    execSync: mockDatabase.executeScript,
    runSync: mockDatabase.runStatement,
    getAllSync: mockDatabase.selectRows,
  }),
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: () => null,
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  ViewAnnotation: 'ViewAnnotation',
}));
jest.mock('@notifee/react-native', () =>
  jest.requireActual('../support/notifee').loadNotifeeForAndroid(),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({ deactivateKeepAwake: jest.fn() }));
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));
jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('react-native-keychain', () => ({ getGenericPassword: async () => false }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 24, right: 0, bottom: 24, left: 0 },
  },
}));
jest.mock('react-native-share', () => ({}));

function mockNativeModules() {
  const createMethods = names => Object.fromEntries(names.map(name => [name, jest.fn()]));
  Object.assign(NativeModules, {
    RNFusedLocation: createMethods([
      'startObserving',
      'stopObserving',
      'addListener',
      'removeListeners',
    ]),
    // The store never answers.
    StoreBilling: { getPurchases: () => new Promise(() => {}), onPurchasesChanged: jest.fn() },
  });
  Object.assign(globalThis, { WebSocket: jest.fn() });
}

test("a point is marked at the GPS position through the phone entry's own services", async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  mockDatabase = createFakeDatabase(await initSqlJs());
  mockNativeModules();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue('');
  jest.requireActual('../../index');
  const [appName, getRoot] = registerComponent.mock.lastCall!;
  const Root = getRoot();

  render(<Root />);
  await pressButton('Allow location');
  await runAndSettle(() =>
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: { latitude: 45, longitude: -110, accuracy: 5, altitude: 0, speed: 0, heading: 0 },
      timestamp: Date.now(),
    }),
  );
  await openTab('Points');
  await pressButton('Mark here');
  await fillField('Name', 'North stand');
  await pressButton('Save');

  expect(appName).toBe('Ridgetine');
  expect(mockDatabase.selectRows('SELECT name, lat, lon FROM points')).toEqual([
    { name: 'North stand', lat: 45, lon: -110 },
  ]);
  expect(screen.UNSAFE_getByType('Map').props.mapStyle.glyphs).toMatch(/^asset:/);
  expect(jest.requireMock('@sentry/react-native').captureException).not.toHaveBeenCalled();
});
