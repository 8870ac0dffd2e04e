import { Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import { PositionError, type GeoError, type GeoPosition } from 'react-native-geolocation-service';
import type { Fix } from '../domain/fix';
import type { LocationError, LocationService } from '../interfaces/LocationService';
import { getGeoidHeightM } from '../utils/geoid';
import { hasElapsed } from '../utils/hasElapsed';
import { watchGeolocation } from './watchGeolocation';

const INTERVAL_TOLERANCE_MS = 500;

/** For an unknown value iOS reports a negative number and Android reports 0. */
function readMeasurement(value: number | null): number | null {
  return value === null || value < 0 || (value === 0 && Platform.OS === 'android') ? null : value;
}

/** Charts and iOS measure from sea level, and Android from the WGS 84 ellipsoid. */
function readElevationM(coords: GeoPosition['coords']): number | null {
  const { altitude, altitudeAccuracy, latitude: lat, longitude: lon } = coords;
  if (!altitude || (altitudeAccuracy ?? 0) < 0) {
    return null;
  }
  return Platform.OS === 'android' ? altitude - getGeoidHeightM({ lat, lon }) : altitude;
}

function convertPosition({ coords, timestamp }: GeoPosition): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: Math.round(timestamp),
    accuracyM: readMeasurement(coords.accuracy),
    elevationM: readElevationM(coords),
    speedMps: readMeasurement(coords.speed),
    courseDeg: readMeasurement(coords.heading),
  };
}

/** The library has one code for disabled location services and for a lost signal. */
async function classifyError({ code }: GeoError): Promise<LocationError> {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'permissionDenied';
  }
  // After this code Play Services delivers nothing, and only `servicesOff` restarts the watcher.
  if (code === PositionError.SETTINGS_NOT_SATISFIED) {
    return 'servicesOff';
  }
  return (await isLocationEnabled()) ? 'unavailable' : 'servicesOff';
}

export const location: LocationService = {
  watchPosition({ intervalMs, onFix, onError }) {
    let lastTimestamp = -Infinity;
    return watchGeolocation(
      position => {
        // iOS ignores `interval`, so the surplus fixes are dropped here.
        const isEarly =
          Platform.OS === 'ios' &&
          !hasElapsed(intervalMs - INTERVAL_TOLERANCE_MS, lastTimestamp, position.timestamp);
        // On iOS a negative accuracy marks the coordinates themselves as invalid.
        if (position.coords.accuracy >= 0 && !isEarly) {
          lastTimestamp = position.timestamp;
          onFix(convertPosition(position));
        }
      },
      error => void classifyError(error).then(onError),
      {
        accuracy: { android: 'high', ios: 'best' },
        // Fixes must keep arriving at rest: they drive the heartbeat while timers stall.
        distanceFilter: 0,
        interval: intervalMs,
        // The default is 5 s.
        fastestInterval: intervalMs,
        // From Android 12, `forceLocationManager` selects a low-power provider that leaves the GPS off.
        forceLocationManager: false,
        // The GPS alone is enough, so Google's prompt to enable network location is skipped.
        showLocationDialog: false,
        forceRequestLocation: true,
        showsBackgroundLocationIndicator: true,
      },
    );
  },
};
