import { normalizeBearing } from './geodesy';

const COMPASS_POINTS = [
  'N',
  'NNE',
  'NE',
  'ENE',
  'E',
  'ESE',
  'SE',
  'SSE',
  'S',
  'SSW',
  'SW',
  'WSW',
  'W',
  'WNW',
  'NW',
  'NNW',
];

/** Whole degrees from 0 to 359. */
export function roundBearing(bearingDeg: number): number {
  return normalizeBearing(Math.round(bearingDeg));
}

export function formatCompassPoint(bearingDeg: number): string {
  const index = Math.round(normalizeBearing(bearingDeg) / 22.5) % COMPASS_POINTS.length;
  return COMPASS_POINTS[index] ?? 'N';
}
