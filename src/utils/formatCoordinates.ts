import type { Coordinate } from './geodesy';

export const COORDINATE_FORMATS = ['decimal', 'dms'] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

function formatDegreesMinutesSeconds(angleDeg: number, hemisphere: string): string {
  // Rounding the total first keeps the seconds below 60.
  const tenthCount = Math.round(Math.abs(angleDeg) * 36_000);
  const degrees = Math.floor(tenthCount / 36_000);
  const minutes = String(Math.floor(tenthCount / 600) % 60).padStart(2, '0');
  const seconds = ((tenthCount % 600) / 10).toFixed(1).padStart(4, '0');
  return `${degrees}°${minutes}′${seconds}″ ${hemisphere}`;
}

export function formatCoordinates({ lat, lon }: Coordinate, format: CoordinateFormat): string {
  switch (format) {
    case 'decimal':
      return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
    case 'dms':
      return `${formatDegreesMinutesSeconds(lat, lat < 0 ? 'S' : 'N')}, ${formatDegreesMinutesSeconds(lon, lon < 0 ? 'W' : 'E')}`;
  }
}
