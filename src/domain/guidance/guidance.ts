import { type Coordinate, getBearingDeg, getDistanceM } from '../../utils/geodesy';
import { findVertexIndex, getVertex, type PathVertex } from '../../utils/measuredPath';
import { findNearestOnPath } from '../../utils/pathSearch';
import type { Fix } from '../fix';
import { isNetworkEstimate } from './arrival';
import { getCorridorM, isAwaitingRouteStart, matchPosition } from './matching';
import { getWaypoint, type GuidancePlan, type PlanWaypoint } from './plan';
import type { GuidanceProgress } from './progress';
import { getTravelTimeMs } from './speed';

/** A nearer vertex would swing the arrow with GPS noise. */
const LOOKAHEAD_M = 20;

export interface Guidance {
  /** To the next waypoint, along the path. */
  distanceM: number;
  travelTimeMs: number;
  /** To the next waypoint. A track has none on the way, so there it equals `steeringBearingDeg`. */
  bearingDeg: number;
  /** The direction to walk in now, to follow the path. */
  steeringBearingDeg: number;
  /** Where that direction meets the path. */
  steeringTarget: Coordinate;
  destinationDistanceM: number;
  destinationTravelTimeMs: number;
  /** The distance to the path; null while the user is on it, or on the way to a route's start. */
  offRouteDistanceM: number | null;
}

function getVertexAfter({ path }: GuidancePlan, alongM: number, limit: PlanWaypoint): PathVertex {
  const vertex = getVertex(path, findVertexIndex(path, alongM) + 1);
  return vertex.alongM < limit.alongM ? vertex : limit;
}

function getOffRouteDistanceM(plan: GuidancePlan, fix: Fix): number | null {
  const { offsetM } = findNearestOnPath(plan.path, fix, { fromM: 0, toM: plan.lengthM });
  return offsetM > getCorridorM(fix) ? offsetM : null;
}

export function getGuidance(
  plan: GuidancePlan,
  progress: GuidanceProgress,
  fix: Fix,
  averageSpeedMps: number,
): Guidance {
  const waypoint = getWaypoint(plan, progress.waypointIndex);
  const match = matchPosition(plan, progress, fix);
  const nextVertex = getVertexAfter(plan, match.alongM, waypoint);
  const distanceM = getDistanceM(fix, nextVertex) + waypoint.alongM - nextVertex.alongM;
  const destinationDistanceM = distanceM + plan.lengthM - waypoint.alongM;
  const steeringTarget = getVertexAfter(plan, match.alongM + LOOKAHEAD_M, waypoint);
  const steeringBearingDeg = getBearingDeg(fix, steeringTarget);
  const canBeOffRoute =
    !isAwaitingRouteStart(plan, progress) &&
    progress.alongM < plan.lengthM &&
    match.offsetM > getCorridorM(fix) &&
    !isNetworkEstimate(fix);

  return {
    distanceM,
    travelTimeMs: getTravelTimeMs(distanceM, averageSpeedMps),
    bearingDeg: plan.kind === 'track' ? steeringBearingDeg : getBearingDeg(fix, waypoint),
    steeringBearingDeg,
    steeringTarget,
    destinationDistanceM,
    destinationTravelTimeMs: getTravelTimeMs(destinationDistanceM, averageSpeedMps),
    offRouteDistanceM: canBeOffRoute ? getOffRouteDistanceM(plan, fix) : null,
  };
}
