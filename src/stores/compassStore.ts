import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../interfaces/Clock';
import type { Services } from '../interfaces/Services';
import { getDeclinationDeg } from '../utils/declination';
import { roundBearing } from '../utils/formatBearing';
import { getDistanceM, type Coordinate } from '../utils/geodesy';
import type { DeviceStore } from './deviceStore';
import type { LocationStore } from './locationStore';
import type { MapStore } from './mapStore';
import type { PermissionStore } from './permissionStore';
import type { SettingsStore } from './settingsStore';
import { watchStore } from './watchStore';

/** Below this speed the GPS course is noise. */
const MIN_COURSE_SPEED_MPS = 0.7;
/** Declination changes by about 0.1° over this distance. */
const DECLINATION_REFRESH_DISTANCE_M = 10_000;

export interface CompassState {
  /** Where the device points, in whole degrees from true north. */
  compassHeadingDeg: number | null;
  /** The GPS course on the move, and the compass at rest. */
  headingDeg: number | null;
  /** At the position, or at the map's center without one. */
  declinationDeg: number;
}

export type CompassStore = StoreApi<CompassState>;

interface Dependencies {
  device: DeviceStore;
  location: LocationStore;
  map: MapStore;
  permissions: PermissionStore;
  settings: SettingsStore;
}

export function createCompassStore(
  { clock, compass }: Services,
  { device, location, map, permissions, settings }: Dependencies,
): CompassStore {
  const store = createStore<CompassState>(() => ({
    compassHeadingDeg: null,
    headingDeg: null,
    declinationDeg: 0,
  }));
  let magneticHeadingDeg: number | null = null;
  let declinationPosition: Coordinate | null = null;
  let stopWatcher: Unsubscribe | null = null;

  function updateHeading(): void {
    const { fix, isFixStale } = location.getState();
    const position = fix ?? map.getState().camera.center;
    let { declinationDeg } = store.getState();
    if (
      !declinationPosition ||
      getDistanceM(declinationPosition, position) > DECLINATION_REFRESH_DISTANCE_M
    ) {
      declinationPosition = position;
      declinationDeg = getDeclinationDeg(position, clock.getTimeMs());
    }
    const compassHeadingDeg =
      magneticHeadingDeg === null ? null : roundBearing(magneticHeadingDeg + declinationDeg);
    const isMoving = fix !== null && !isFixStale && (fix.speedMps ?? 0) >= MIN_COURSE_SPEED_MPS;
    const headingDeg = (isMoving ? fix.courseDeg : null) ?? compassHeadingDeg;
    store.setState({ compassHeadingDeg, headingDeg, declinationDeg });
  }

  function setMagneticHeading(headingDeg: number | null): void {
    magneticHeadingDeg = headingDeg;
    updateHeading();
  }

  function updateWatcher(): void {
    const isPermitted = permissions.getState().statuses?.location === 'granted';
    const { powerSavingMode } = settings.getState().settings;
    if (device.getState().isForeground && isPermitted && !powerSavingMode) {
      stopWatcher ??= compass.watchHeading(setMagneticHeading);
    } else {
      stopWatcher?.();
      stopWatcher = null;
      setMagneticHeading(null);
    }
  }

  updateWatcher();
  device.subscribe(updateWatcher);
  permissions.subscribe(updateWatcher);
  settings.subscribe(updateWatcher);
  location.subscribe(updateHeading);
  watchStore(map, state => state.camera, updateHeading);
  watchStore(store, state => state.headingDeg, map.getState().rotateToHeading);
  return store;
}
