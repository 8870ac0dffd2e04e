import { isInsideBox } from '../../utils/boundingBox';
import type { BoundingBox, Coordinate } from '../../utils/geodesy';
import { readAngles, type Angle } from './readAngles';
import { checkRange, type CoordinateResult } from './result';

/** From Hawaii and Puerto Rico to Alaska, with Canada and Mexico. */
const NORTH_AMERICA: BoundingBox = [-180, 14, -52, 72];
const WESTERN_ALEUTIANS: BoundingBox = [172, 51, 180, 54];

function isPlausible(coordinate: Coordinate): boolean {
  return [NORTH_AMERICA, WESTERN_ALEUTIANS].some(bounds => isInsideBox(coordinate, bounds));
}

function getAxis({ hemisphere, label }: Angle): string | undefined {
  return hemisphere ? ('ns'.includes(hemisphere) ? 'lat' : 'lon') : label;
}

function isNegativeHemisphere({ hemisphere }: Angle): boolean {
  return hemisphere === 's' || hemisphere === 'w';
}

function hasConflict(angle: Angle): boolean {
  const { hemisphere, label, sign } = angle;
  const hasWrongSign = !!hemisphere && !!sign && (sign === '-') !== isNegativeHemisphere(angle);
  return hasWrongSign || (!!label && label !== getAxis(angle));
}

function getDegrees(angle: Angle): number {
  const magnitude = angle.parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  return angle.sign === '-' || isNegativeHemisphere(angle) ? -magnitude : magnitude;
}

/** Text that points overseas as written, and to North America with one common slip undone, is ambiguous. */
function findAmbiguity(latAngle: Angle, lonAngle: Angle): CoordinateResult | null {
  const literal = { lat: getDegrees(latAngle), lon: getDegrees(lonAngle) };
  if (isPlausible(literal)) {
    return null;
  }
  const literalChoices = 'error' in checkRange(literal) ? [] : [literal];
  const western = { lat: literal.lat, lon: -literal.lon };
  if (!lonAngle.sign && !lonAngle.hemisphere && isPlausible(western)) {
    return { error: 'missingMinus', choices: [western, ...literalChoices] };
  }
  const swapped = { lat: literal.lon, lon: -Math.abs(literal.lat) };
  if (!getAxis(latAngle) && !getAxis(lonAngle) && isPlausible(swapped)) {
    return { error: 'longitudeFirst', choices: [swapped, ...literalChoices] };
  }
  return null;
}

/** Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds. */
export function parseAngles(text: string): CoordinateResult {
  const angles = readAngles(text);
  if (!angles) {
    return { error: 'unrecognized' };
  }
  const [first, second] = angles;
  if (angles.some(({ parts }) => parts.slice(1).some(part => part >= 60))) {
    return { error: 'minutesOutOfRange' };
  }
  if (angles.some(hasConflict) || (getAxis(first) && getAxis(first) === getAxis(second))) {
    return { error: 'conflictingHemisphere' };
  }
  const isLongitudeFirst = getAxis(first) === 'lon' || getAxis(second) === 'lat';
  const [latAngle, lonAngle] = isLongitudeFirst ? [second, first] : angles;
  return (
    findAmbiguity(latAngle, lonAngle) ??
    checkRange({ lat: getDegrees(latAngle), lon: getDegrees(lonAngle) })
  );
}
