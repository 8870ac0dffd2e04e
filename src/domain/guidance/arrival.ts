import { getDistanceM } from '../../utils/geodesy';
import { findNearestOnPath } from '../../utils/pathSearch';
import type { Fix } from '../fix';
import { getLegStartM, getWaypoint, type GuidancePlan } from './plan';

const MIN_ARRIVAL_RADIUS_M = 20;
const MAX_GPS_ACCURACY_M = 100;
/** The part of a leg, before the arrival radius, that counts as the approach to its waypoint. */
const APPROACH_LENGTH_M = 60;

export function isNetworkEstimate({ accuracyM }: Fix): boolean {
  return accuracyM !== null && accuracyM > MAX_GPS_ACCURACY_M;
}

export function getArrivalRadiusM({ accuracyM }: Fix): number {
  return Math.max(MIN_ARRIVAL_RADIUS_M, 2 * (accuracyM ?? 0));
}

/** The start of a loop, or a lower switchback, can lie within the radius without being an arrival. */
export function isWaypointReached(
  plan: GuidancePlan,
  waypointIndex: number,
  alongM: number,
  fix: Fix,
): boolean {
  const waypoint = getWaypoint(plan, waypointIndex);
  const radiusM = getArrivalRadiusM(fix);
  if (getDistanceM(fix, waypoint) > radiusM) {
    return false;
  }
  const legStartM = getLegStartM(plan, waypointIndex);
  const approachStartM = waypoint.alongM - radiusM - APPROACH_LENGTH_M;
  if (Math.max(alongM, legStartM) >= approachStartM) {
    return true;
  }
  const earlierPart = findNearestOnPath(plan.path, fix, { fromM: legStartM, toM: approachStartM });
  return earlierPart.offsetM > 2 * radiusM;
}
