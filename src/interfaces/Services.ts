import type { AppConfig } from './AppConfig';
import type { AppStateService } from './AppStateService';
import type { BillingService } from './BillingService';
import type { Clock } from './Clock';
import type { CompassService } from './CompassService';
import type { CrashReporter } from './CrashReporter';
import type { Database } from './Database';
import type { DeviceService } from './DeviceService';
import type { DocumentService } from './DocumentService';
import type { FileSystem } from './FileSystem';
import type { ForegroundService } from './ForegroundService';
import type { LinkService } from './LinkService';
import type { LocationService } from './LocationService';
import type { MapRenderer } from './MapRenderer';
import type { NetworkService } from './NetworkService';
import type { NotificationService } from './NotificationService';
import type { PermissionService } from './PermissionService';
import type { TokenStorage } from './TokenStorage';

/** Everything that an entry point hands to the app. */
export interface Services {
  appState: AppStateService;
  billing: BillingService;
  clock: Clock;
  compass: CompassService;
  config: AppConfig;
  crashReporter: CrashReporter;
  database: Database;
  device: DeviceService;
  documents: DocumentService;
  fileSystem: FileSystem;
  foregroundService: ForegroundService;
  /** Returns a random UUID. */
  generateId(): string;
  links: LinkService;
  location: LocationService;
  mapRenderer: MapRenderer;
  network: NetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  tokenStorage: TokenStorage;
}
