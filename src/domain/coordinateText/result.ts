import type { Coordinate } from '../../utils/geodesy';

export type CoordinateError =
  | 'unrecognized'
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange'
  | 'minutesOutOfRange'
  | 'conflictingHemisphere'
  | 'missingMinus'
  | 'longitudeFirst'
  | 'missingZone'
  | 'invalidGrid'
  | 'linkWithoutCoordinates';

export type CoordinateResult =
  | Coordinate
  | {
      error: CoordinateError;
      /** The readings of an ambiguous text, likeliest first. */
      choices?: Coordinate[];
    };

export function checkRange({ lat, lon }: Coordinate): CoordinateResult {
  if (Math.abs(lat) > 90) {
    return { error: 'latitudeOutOfRange' };
  }
  return Math.abs(lon) > 180 ? { error: 'longitudeOutOfRange' } : { lat, lon };
}
