import { formatInteger, type Measurement, type UnitSystem } from './formatDistance';

const AREA_UNITS = {
  imperial: { unit: 'acres', unitM2: 4046.8564224 },
  metric: { unit: 'ha', unitM2: 10_000 },
};

/** Two decimals below 1 acre or hectare, one below 1,000, then none. */
export function measureArea(areaM2: number, units: UnitSystem): Measurement {
  const { unit, unitM2 } = AREA_UNITS[units];
  const value = areaM2 / unitM2;
  if (value >= 999.95) {
    return { value: formatInteger(value), unit };
  }
  return { value: value.toFixed(value < 0.995 ? 2 : 1), unit };
}
