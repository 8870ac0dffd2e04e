import { useMemo } from 'react';
import { roundBearing } from '../utils/formatBearing';
import { formatCoordinates } from '../utils/formatCoordinates';
import {
  formatMeasurement,
  measureDistance,
  measureHeight,
  type Measurement,
  type UnitSystem,
} from '../utils/formatDistance';
import type { Coordinate } from '../utils/geodesy';
import { useAppStore } from './useAppStore';
import { useNorthOffsetDeg } from './useNorthOffsetDeg';

interface Formatters {
  units: UnitSystem;
  /** "0.6 mi", for lists and labels. */
  formatDistance(distanceM: number): string;
  /** `{ value: '0.62', unit: 'mi' }`, for live figures. */
  measureDistance(distanceM: number): Measurement;
  formatHeight(heightM: number): string;
  /** `{ value: '312°', unit: 'T' }` */
  measureBearing(trueBearingDeg: number): Measurement;
  formatBearing(trueBearingDeg: number): string;
  formatCoordinates(coordinate: Coordinate): string;
}

/** Formatters that follow the user's settings. */
export function useFormatters(): Formatters {
  const units = useAppStore('settings', state => state.settings.units);
  const coordFormat = useAppStore('settings', state => state.settings.coordFormat);
  const northReference = useAppStore('settings', state => state.settings.northReference);
  const northOffsetDeg = useNorthOffsetDeg();

  return useMemo(() => {
    function measureBearing(trueBearingDeg: number): Measurement {
      return {
        value: `${roundBearing(trueBearingDeg - northOffsetDeg)}°`,
        unit: northReference === 'true' ? 'T' : 'M',
      };
    }
    return {
      units,
      formatDistance: distanceM => formatMeasurement(measureDistance(distanceM, units, 1)),
      measureDistance: distanceM => measureDistance(distanceM, units, 2),
      formatHeight: heightM => formatMeasurement(measureHeight(heightM, units)),
      measureBearing,
      formatBearing: trueBearingDeg => formatMeasurement(measureBearing(trueBearingDeg)),
      formatCoordinates: coordinate => formatCoordinates(coordinate, coordFormat),
    };
  }, [coordFormat, northOffsetDeg, northReference, units]);
}
