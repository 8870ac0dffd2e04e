import { type Coordinate, EARTH_RADIUS_M, toRadians } from './geodesy';

/** Meters east (`x`) and north (`y`) of an origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** Into -180 ≤ result < 180, so that a line across the antimeridian stays short. */
export function normalizeLongitude(lonDeg: number): number {
  return lonDeg >= -180 && lonDeg < 180 ? lonDeg : ((lonDeg + 540) % 360) - 180;
}

/** An equirectangular projection: accurate within some tens of kilometers of `origin`. */
export function projectToPlane(coordinate: Coordinate, origin: Coordinate): PlanePoint {
  const lonDelta = toRadians(normalizeLongitude(coordinate.lon - origin.lon));
  return {
    x: lonDelta * Math.cos(toRadians(origin.lat)) * EARTH_RADIUS_M,
    y: toRadians(coordinate.lat - origin.lat) * EARTH_RADIUS_M,
  };
}
