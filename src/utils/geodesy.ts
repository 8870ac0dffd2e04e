export interface Coordinate {
  lat: number;
  lon: number;
}

/** `[minLon, minLat, maxLon, maxLat]` */
export type BoundingBox = [number, number, number, number];

export const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Into 0 ≤ result < 360. */
export function normalizeBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Into -180 ≤ result < 180, so that a line across the antimeridian stays short. */
export function normalizeLongitude(lonDeg: number): number {
  return lonDeg >= -180 && lonDeg < 180 ? lonDeg : ((lonDeg + 540) % 360) - 180;
}

/** Haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lonTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing from true north. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return normalizeBearing(toDegrees(Math.atan2(east, north)));
}

export function projectCoordinate(
  origin: Coordinate,
  bearingDeg: number,
  distanceM: number,
): Coordinate {
  const originLat = toRadians(origin.lat);
  const bearing = toRadians(bearingDeg);
  const angle = distanceM / EARTH_RADIUS_M;
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(angle) +
      Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing),
  );
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * Math.sin(lat),
  );
  return { lat: toDegrees(lat), lon: normalizeLongitude(origin.lon + toDegrees(lonDelta)) };
}

export function getPathLengthM(path: readonly Coordinate[]): number {
  let lengthM = 0;
  let previous: Coordinate | undefined;
  for (const coordinate of path) {
    lengthM += previous ? getDistanceM(previous, coordinate) : 0;
    previous = coordinate;
  }
  return lengthM;
}
