import { type Coordinate, getDistanceM } from '../../utils/geodesy';
import { interpolatePath } from '../../utils/measuredPath';
import { findNearestOnPath, type PathMatch } from '../../utils/pathSearch';
import type { Fix } from '../fix';
import { getArrivalRadiusM } from './arrival';
import { getWaypoint, type GuidancePlan } from './plan';
import type { GuidanceProgress } from './progress';

const MIN_CORRIDOR_M = 50;
/** How much farther than the path's end its start may be and still be joined. */
const EARLIER_PASS_PREFERENCE_M = 30;
/** The longest plausible advance is this many times the straight distance, plus the margin. */
const MAX_SINUOSITY = 2;
const ADVANCE_MARGIN_M = 60;
/** The cost of each meter of advance beyond the straight distance. It keeps the match on its pass. */
const DETOUR_PENALTY_RATIO = 0.5;
/** How much of a route can be matched before its first waypoint is behind the user. */
const ROUTE_ENTRY_LENGTH_M = 100;

/** The offset up to which the user is on the path. */
export function getCorridorM(fix: Fix): number {
  return Math.max(MIN_CORRIDOR_M, getArrivalRadiusM(fix));
}

export function getMaxAdvanceM(straightDistanceM: number): number {
  return MAX_SINUOSITY * straightDistanceM + ADVANCE_MARGIN_M;
}

/** The nearest part in a range; of two passes over the same ground, the earlier. */
export function matchEarliestPass(
  { path }: GuidancePlan,
  position: Coordinate,
  fromM: number,
  toM: number,
): PathMatch {
  const penaltyRatio = EARLIER_PASS_PREFERENCE_M / Math.max(toM - fromM, 1000);
  return findNearestOnPath(path, position, {
    fromM,
    toM,
    getPenaltyM: alongM => (alongM - fromM) * penaltyRatio,
  });
}

export function isAwaitingRouteStart(plan: GuidancePlan, progress: GuidanceProgress): boolean {
  return plan.kind === 'route' && progress.waypointIndex === 0;
}

function getMatchLimitM(plan: GuidancePlan, progress: GuidanceProgress): number {
  if (progress.isWaypointPinned) {
    return getWaypoint(plan, progress.waypointIndex).alongM;
  }
  return Math.min(
    plan.lengthM,
    isAwaitingRouteStart(plan, progress) ? ROUTE_ENTRY_LENGTH_M : Infinity,
  );
}

/** Where on the path the user is: never behind `progress`, and only plausibly far ahead of it. */
export function matchPosition(
  plan: GuidancePlan,
  progress: GuidanceProgress,
  position: Coordinate,
): PathMatch {
  if (plan.kind === 'track' && !progress.hasJoined) {
    return matchEarliestPass(plan, position, 0, plan.lengthM);
  }
  const fromM = progress.alongM;
  const straightDistanceM = getDistanceM(position, interpolatePath(plan.path, fromM));
  return findNearestOnPath(plan.path, position, {
    fromM,
    toM: Math.min(getMatchLimitM(plan, progress), fromM + getMaxAdvanceM(straightDistanceM)),
    getPenaltyM: alongM => DETOUR_PENALTY_RATIO * Math.max(0, alongM - fromM - straightDistanceM),
  });
}
