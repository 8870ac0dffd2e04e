export type UnitSystem = 'imperial' | 'metric';

/** A figure and its unit, apart so that each can have its own type size. */
export interface Measurement {
  value: string;
  unit: string;
}

const METERS_PER_FOOT = 0.3048;
export const METERS_PER_YARD = 0.9144;
export const METERS_PER_MILE = 1609.344;

const DISTANCE_SCALES = {
  imperial: {
    shortUnit: 'yd',
    shortUnitM: METERS_PER_YARD,
    shortLimit: 880,
    longUnit: 'mi',
    longUnitM: METERS_PER_MILE,
  },
  metric: { shortUnit: 'm', shortUnitM: 1, shortLimit: 1000, longUnit: 'km', longUnitM: 1000 },
};

export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}

/** Yards below half a mile and meters below 1 km. `decimalCount` applies from there to 100 miles or kilometers. */
export function measureDistance(
  distanceM: number,
  units: UnitSystem,
  decimalCount: number,
): Measurement {
  const scale = DISTANCE_SCALES[units];
  const shortValue = Math.round(distanceM / scale.shortUnitM);
  if (shortValue < scale.shortLimit) {
    return { value: String(shortValue), unit: scale.shortUnit };
  }
  const longValue = distanceM / scale.longUnitM;
  const value = longValue < 100 ? longValue.toFixed(decimalCount) : formatInteger(longValue);
  return { value, unit: scale.longUnit };
}

/** Feet or meters, for elevations and GPS accuracy. */
export function measureHeight(heightM: number, units: UnitSystem): Measurement {
  return units === 'imperial'
    ? { value: formatInteger(heightM / METERS_PER_FOOT), unit: 'ft' }
    : { value: formatInteger(heightM), unit: 'm' };
}

/** `distance` is in yards or meters. */
export function toMeters(distance: number, units: UnitSystem): number {
  return distance * DISTANCE_SCALES[units].shortUnitM;
}
