import type { SqlJsStatic } from 'sql.js';
import type { AppConfig } from '../src/interfaces/AppConfig';
import type { Clock } from '../src/interfaces/Clock';
import type { MapRenderer } from '../src/interfaces/MapRenderer';
import type { Services } from '../src/interfaces/Services';
import { createFakeAppState, type FakeAppState } from './appState.fake';
import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createFakeCompass, type FakeCompass } from './compass.fake';
import { createFakeCrashReporter, type FakeCrashReporter } from './crashReporter.fake';
import { createFakeDatabase, type FakeDatabase } from './database.fake';
import { createFakeDevice, type FakeDevice } from './device.fake';
import { createFakeDocuments, type FakeDocuments } from './documents.fake';
import { createFakeFileSystem, type FakeFileSystem } from './fileSystem.fake';
import { createFakeForegroundService, type FakeForegroundService } from './foregroundService.fake';
import { createFakeLinks, type FakeLinks } from './links.fake';
import { createFakeLocation, type FakeLocation } from './location.fake';
import { createFakeNetwork, type FakeNetwork, type Transport } from './network.fake';
import { createFakeNotifications, type FakeNotifications } from './notifications.fake';
import { createFakePermissions, type FakePermissions } from './permissions.fake';
import type { PhoneState } from './phoneState';
import { createProcessClock } from './processClock';
import { createFakeTokenStorage } from './tokenStorage.fake';

interface FakeServicesOptions {
  /** The result of sql.js's `initSqlJs()`. */
  sqlJs: SqlJsStatic;
  state: PhoneState;
  clock: Clock;
  config: AppConfig;
  mapRenderer: MapRenderer;
  /** Without one, every request and socket fails, as with an unreachable server. */
  transport?: Transport;
  launchUrl?: string;
}

export interface FakeServices extends Services {
  appState: FakeAppState;
  billing: FakeBilling;
  compass: FakeCompass;
  crashReporter: FakeCrashReporter;
  database: FakeDatabase;
  device: FakeDevice;
  documents: FakeDocuments;
  fileSystem: FakeFileSystem;
  foregroundService: FakeForegroundService;
  links: FakeLinks;
  location: FakeLocation;
  network: FakeNetwork;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  /** Copies the database into the phone state. */
  saveDatabase(): void;
  /** Ends timers and sockets without notice. To restart, create services over the same state. */
  killApp(): void;
}

export type FakeDeviceServices = Omit<FakeServices, 'database' | 'saveDatabase'>;

/** Every service but the database. */
export function createFakeDeviceServices(
  options: Omit<FakeServicesOptions, 'sqlJs'>,
): FakeDeviceServices {
  const { state, config, mapRenderer, transport, launchUrl } = options;
  const clock = createProcessClock(options.clock);
  const appState = createFakeAppState();
  const fileSystem = createFakeFileSystem(state.filesByPath);
  const network = createFakeNetwork(state, transport);

  return {
    appState,
    billing: createFakeBilling(clock, state.billing, () => state.isOnline),
    clock,
    compass: createFakeCompass(),
    config,
    crashReporter: createFakeCrashReporter(),
    device: createFakeDevice(state.device),
    documents: createFakeDocuments(),
    fileSystem,
    foregroundService: createFakeForegroundService(appState),
    generateId: () => crypto.randomUUID(),
    links: createFakeLinks(launchUrl),
    location: createFakeLocation(clock, () => state.permissions.location === 'granted'),
    mapRenderer,
    network,
    notifications: createFakeNotifications(clock, state.notificationsById),
    permissions: createFakePermissions(state.permissions),
    tokenStorage: createFakeTokenStorage(state),
    killApp() {
      clock.terminate();
      fileSystem.terminate();
      network.terminate();
    },
  };
}

/** The services of one run of the app's process. */
export function createFakeServices({ sqlJs, ...options }: FakeServicesOptions): FakeServices {
  const { state } = options;
  const deviceServices = createFakeDeviceServices(options);
  const database = createFakeDatabase(sqlJs, state.databaseBytes);

  function saveDatabase(): void {
    state.databaseBytes = database.exportBytes();
  }

  return {
    ...deviceServices,
    database,
    saveDatabase,
    killApp() {
      deviceServices.killApp();
      saveDatabase();
    },
  };
}
