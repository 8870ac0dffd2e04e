import { EARTH_RADIUS_M, normalizeLongitude, toRadians, type Coordinate } from './geodesy';

/** Meters east (`x`) and north (`y`) of an origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** An equirectangular projection: accurate within some tens of kilometers of `origin`. */
export function projectToPlane(coordinate: Coordinate, origin: Coordinate): PlanePoint {
  const lonDelta = toRadians(normalizeLongitude(coordinate.lon - origin.lon));
  return {
    x: lonDelta * Math.cos(toRadians(origin.lat)) * EARTH_RADIUS_M,
    y: toRadians(coordinate.lat - origin.lat) * EARTH_RADIUS_M,
  };
}
