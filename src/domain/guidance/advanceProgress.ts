import { type Coordinate, getDistanceM } from '../../utils/geodesy';
import type { Fix } from '../fix';
import { getArrivalRadiusM, isNetworkEstimate, isWaypointReached } from './arrival';
import { getCorridorM, isAwaitingRouteStart, matchEarliestPass, matchPosition } from './matching';
import { getLegStartM, getWaypoint, type GuidancePlan } from './plan';
import { type GuidanceProgress, INITIAL_PROGRESS } from './progress';
import { rejoinPath } from './rejoin';

/** How far along the next leg a user who missed a waypoint must be for guidance to move on. */
const PASS_MARGIN_M = 5;
/** How far outside the arrival radius the user, or a buddy, must move to undo an arrival. */
const DEPARTURE_MARGIN_M = 50;

function followPath(plan: GuidancePlan, progress: GuidanceProgress, fix: Fix): GuidanceProgress {
  const { alongM, offsetM } = matchPosition(plan, progress, fix);
  const isWalkingParallel = progress.hasJoined && alongM - progress.alongM >= 2 * offsetM;
  if (offsetM > getCorridorM(fix) && !isWalkingParallel) {
    return progress.isWaypointPinned ? progress : rejoinPath(plan, progress, fix);
  }
  const hasJoined = !isAwaitingRouteStart(plan, progress) || alongM > PASS_MARGIN_M;
  return { ...progress, alongM, hasJoined, rejoinStartM: null };
}

function passWaypoints(plan: GuidancePlan, progress: GuidanceProgress, fix: Fix): GuidanceProgress {
  let current = progress;
  while (current.waypointIndex < plan.waypoints.length - 1) {
    const { waypointIndex, alongM } = current;
    const waypointAlongM = getWaypoint(plan, waypointIndex).alongM;
    const isPassed = alongM > waypointAlongM + PASS_MARGIN_M;
    if (!isPassed && !isWaypointReached(plan, waypointIndex, alongM, fix)) {
      return current;
    }
    current = {
      ...INITIAL_PROGRESS,
      waypointIndex: waypointIndex + 1,
      alongM: Math.max(alongM, waypointAlongM),
      hasJoined: true,
    };
  }
  return isWaypointReached(plan, current.waypointIndex, current.alongM, fix)
    ? { ...current, alongM: plan.lengthM, hasJoined: true, hasArrived: true }
    : current;
}

export function advanceProgress(
  plan: GuidancePlan,
  progress: GuidanceProgress,
  fix: Fix,
): GuidanceProgress {
  if (isNetworkEstimate(fix)) {
    return progress;
  }
  if (progress.hasArrived) {
    const distanceM = getDistanceM(fix, getWaypoint(plan, progress.waypointIndex));
    const hasDeparted = distanceM > getArrivalRadiusM(fix) + DEPARTURE_MARGIN_M;
    return hasDeparted ? { ...progress, hasArrived: false } : progress;
  }
  return passWaypoints(plan, followPath(plan, progress, fix), fix);
}

/** Skip (`step` 1) and Previous (`step` -1). A step past either end changes nothing. */
export function stepWaypoint(
  plan: GuidancePlan,
  progress: GuidanceProgress,
  step: 1 | -1,
  position: Coordinate | null,
): GuidanceProgress {
  const waypointIndex = progress.waypointIndex + step;
  const waypoint = plan.waypoints[waypointIndex];
  if (!waypoint) {
    return progress;
  }
  const legStartM = getLegStartM(plan, waypointIndex);
  return {
    ...INITIAL_PROGRESS,
    waypointIndex,
    alongM: position
      ? matchEarliestPass(plan, position, legStartM, waypoint.alongM).alongM
      : legStartM,
    hasJoined: true,
    isWaypointPinned: step === -1,
  };
}
