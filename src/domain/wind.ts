import { HOUR_MS } from '../utils/formatTime';
import { projectCoordinate, type Coordinate } from '../utils/geodesy';
import { WIND_DIRECTIONS, type WindDirection } from './point';

const SCENT_CONE_LENGTH_M = 400;
const SCENT_CONE_ARC_OFFSETS_DEG = [-24, -16, -8, 0, 8, 16, 24];

/** An older entry says nothing about the present wind. */
export const WIND_EXPIRY_MS = 12 * HOUR_MS;

export interface Wind {
  direction: WindDirection;
  enteredAt: number;
}

/** The bearing that the wind blows from. */
export function getWindBearingDeg(direction: WindDirection): number {
  return (WIND_DIRECTIONS.indexOf(direction) * 360) / WIND_DIRECTIONS.length;
}

/** The boundary of the ground downwind of `origin`. */
export function createScentCone(origin: Coordinate, direction: WindDirection): Coordinate[] {
  const downwindDeg = getWindBearingDeg(direction) + 180;
  return [
    origin,
    ...SCENT_CONE_ARC_OFFSETS_DEG.map(offsetDeg =>
      projectCoordinate(origin, downwindDeg + offsetDeg, SCENT_CONE_LENGTH_M),
    ),
  ];
}
