import GEOID_HEIGHTS_M from '../assets/geoid.json';
import type { Coordinate } from './geodesy';

/** Interpolates linearly between the two values around the fractional `index`. */
function interpolateAt(index: number, getValue: (wholeIndex: number) => number): number {
  const fraction = index - Math.floor(index);
  return getValue(Math.floor(index)) * (1 - fraction) + getValue(Math.ceil(index)) * fraction;
}

/** The height of sea level above the WGS 84 ellipsoid, within 5 m of EGM96 in the United States. */
export function getGeoidHeightM({ lat, lon }: Coordinate): number {
  return interpolateAt(lat + 90, rowIndex =>
    interpolateAt(lon + 180, columnIndex => GEOID_HEIGHTS_M[rowIndex]?.[columnIndex] ?? 0),
  );
}
