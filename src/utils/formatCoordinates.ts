import { LatLon } from 'geodesy/utm.js';
import type { Coordinate } from './geodesy';

export const COORDINATE_FORMATS = ['decimal', 'ddm', 'dms', 'utm'] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

/** Bands of 8° from 80° S. The last, X, spans 12°. */
const LATITUDE_BANDS = 'CDEFGHJKLMNPQRSTUVWXX';

/** Undefined near the poles, where UTM does not apply. */
export function getLatitudeBand(lat: number): string | undefined {
  return lat > 84 ? undefined : LATITUDE_BANDS[Math.floor(lat / 8) + 10];
}

function formatDecimalDegrees(angleDeg: number): string {
  return `${angleDeg.toFixed(5)}°`;
}

// Rounding the total first keeps the minutes and the seconds below 60.
function formatDegreesMinutes(angleDeg: number): string {
  const thousandthCount = Math.round(angleDeg * 60_000);
  const minutes = ((thousandthCount % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return `${Math.floor(thousandthCount / 60_000)}°${minutes}′`;
}

function formatDegreesMinutesSeconds(angleDeg: number): string {
  const tenthCount = Math.round(angleDeg * 36_000);
  const degrees = Math.floor(tenthCount / 36_000);
  const minutes = String(Math.floor(tenthCount / 600) % 60).padStart(2, '0');
  const seconds = ((tenthCount % 600) / 10).toFixed(1).padStart(4, '0');
  return `${degrees}°${minutes}′${seconds}″`;
}

function formatWithHemispheres(
  { lat, lon }: Coordinate,
  formatAngle: (angleDeg: number) => string,
): string {
  const latitude = `${formatAngle(Math.abs(lat))} ${lat < 0 ? 'S' : 'N'}`;
  return `${latitude}, ${formatAngle(Math.abs(lon))} ${lon < 0 ? 'W' : 'E'}`;
}

/** An eastern longitude gets letters, since without a sign it looks like a forgotten minus. */
function formatDecimal({ lat, lon }: Coordinate): string {
  return lon > 0
    ? formatWithHemispheres({ lat, lon }, formatDecimalDegrees)
    : `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

function formatUtm({ lat, lon }: Coordinate): string {
  const band = getLatitudeBand(lat);
  if (!band) {
    return formatDecimal({ lat, lon });
  }
  // geodesy puts 180° E in a zone 61.
  const { zone, easting, northing } = new LatLon(lat, lon === 180 ? -180 : lon).toUtm();
  return `${zone}${band} ${Math.round(easting)} ${String(Math.round(northing)).padStart(7, '0')}`;
}

export function formatCoordinates(coordinate: Coordinate, format: CoordinateFormat): string {
  switch (format) {
    case 'decimal':
      return formatDecimal(coordinate);
    case 'ddm':
      return formatWithHemispheres(coordinate, formatDegreesMinutes);
    case 'dms':
      return formatWithHemispheres(coordinate, formatDegreesMinutesSeconds);
    case 'utm':
      return formatUtm(coordinate);
  }
}
