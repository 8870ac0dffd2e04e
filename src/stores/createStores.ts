import type { Services } from '../interfaces/Services';
import { migrateDatabase } from '../offline/migrateDatabase';
import { createAreaStore, type AreaStore } from './areaStore';
import { createBackgroundPromptStore, type BackgroundPromptStore } from './backgroundPromptStore';
import { createBatteryStore, type BatteryStore } from './batteryStore';
import { createChartStore, type ChartStore } from './chartStore';
import { createBuddyStores, type BuddyStores } from './buddies/createBuddyStores';
import { createPlanStores, type PlanStores } from './buddies/createPlanStores';
import { createCompassStore, type CompassStore } from './compassStore';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createExportStore, type ExportStore } from './exportStore';
import { createImportStore, type ImportStore } from './importStore';
import { createLocationStore, type LocationStore } from './locationStore';
import { createMapStore, type MapStore } from './mapStore';
import { createNavigationStore, type NavigationStore } from './navigationStore';
import { createNoticeStore, type NoticeStore } from './noticeStore';
import { createPermissionStore, type PermissionStore } from './permissionStore';
import { createPointStore, type PointStore } from './pointStore';
import { createRecordingStore, type RecordingStore } from './recordingStore';
import { createRouteStore, type RouteStore } from './routeStore';
import { createRulerStore, type RulerStore } from './rulerStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { syncForegroundService } from './syncForegroundService';
import { syncRegionPlaces } from './syncRegionPlaces';
import { createTrackStore, type TrackStore } from './trackStore';
import { createTripStore, type TripStore } from './tripStore';
import { createWindStore, type WindStore } from './windStore';

export interface Stores extends BuddyStores, PlanStores {
  areas: AreaStore;
  backgroundPrompt: BackgroundPromptStore;
  battery: BatteryStore;
  charts: ChartStore;
  compass: CompassStore;
  device: DeviceStore;
  entitlement: EntitlementStore;
  fileExport: ExportStore;
  fileImport: ImportStore;
  location: LocationStore;
  map: MapStore;
  navigation: NavigationStore;
  notices: NoticeStore;
  permissions: PermissionStore;
  points: PointStore;
  routes: RouteStore;
  ruler: RulerStore;
  recording: RecordingStore;
  settings: SettingsStore;
  tracks: TrackStore;
  trip: TripStore;
  wind: WindStore;
}

function createStores(services: Services): Stores {
  migrateDatabase(services.database);
  const notices = createNoticeStore(services);
  const device = createDeviceStore(services);
  const settings = createSettingsStore(services, { notices });
  const permissions = createPermissionStore(services, { device });
  const location = createLocationStore(services, { device, permissions, settings });
  const entitlement = createEntitlementStore(services, { device, notices });
  const map = createMapStore(services, { location, notices });
  const charts = createChartStore(services, { device, notices });
  syncRegionPlaces(services, { charts, device, notices });
  const points = createPointStore(services, { notices });
  const areas = createAreaStore(services, { notices });
  const routes = createRouteStore(services, { notices });
  const navigation = createNavigationStore(services, { location, map, notices, points, routes });
  const ruler = createRulerStore({ map });
  const backgroundPrompt = createBackgroundPromptStore(services, {
    location,
    permissions,
    settings,
  });
  const tracks = createTrackStore(services, { navigation, notices });
  const recording = createRecordingStore(services, { location, notices, tracks });
  const fileExport = createExportStore(services, { notices });
  const fileImport = createImportStore(services, { areas, points, routes, tracks });
  const battery = createBatteryStore(services, { device, location, notices, settings });
  const buddyStores = createBuddyStores(services, {
    battery,
    device,
    location,
    map,
    navigation,
    notices,
  });
  syncForegroundService(services, { device, location, notices, sharing: buddyStores.sharing });
  const compass = createCompassStore(services, { device, location, map, permissions, settings });
  const planStores = createPlanStores(services, {
    ...buddyStores,
    areas,
    device,
    navigation,
    notices,
    points,
    routes,
  });
  const trip = createTripStore(services, { entitlement, notices });
  const wind = createWindStore(services, { notices });
  return {
    ...buddyStores,
    ...planStores,
    areas,
    backgroundPrompt,
    battery,
    charts,
    compass,
    device,
    entitlement,
    fileExport,
    fileImport,
    location,
    map,
    navigation,
    notices,
    permissions,
    points,
    recording,
    routes,
    ruler,
    settings,
    tracks,
    trip,
    wind,
  };
}

const storesByServices = new WeakMap<Services, Stores>();

/** Android remounts the app with each new activity while a recording goes on, so stores outlive the React tree. */
export function getStores(services: Services): Stores {
  const stores = storesByServices.get(services) ?? createStores(services);
  storesByServices.set(services, stores);
  return stores;
}
