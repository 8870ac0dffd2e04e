import { magvar } from 'magvar';
import type { Coordinate } from './geodesy';

/** By the World Magnetic Model 2025. A true bearing is the magnetic one plus this. */
export function getDeclinationDeg(
  { lat, lon }: Coordinate,
  timeMs: number,
  altitudeKm = 0,
): number {
  return magvar(lat, lon, altitudeKm, new Date(timeMs));
}
