import type { Coordinate } from '../../utils/geodesy';
import {
  getVertex,
  type MeasuredPath,
  measurePath,
  type PathVertex,
} from '../../utils/measuredPath';
import type { Route } from '../route';

export interface PlanWaypoint extends PathVertex {
  name: string | null;
}

/** What the user is guided along. A single position is a path of one vertex. */
export interface GuidancePlan {
  kind: 'direct' | 'route' | 'track';
  path: MeasuredPath;
  lengthM: number;
  /** At least one; the last is the destination. */
  waypoints: PlanWaypoint[];
  /** The vertices that end a straight connector: a route's fallback leg or a track's gap. */
  connectorEndIndexes: number[];
}

function createDestinationPlan(
  kind: GuidancePlan['kind'],
  coordinates: Coordinate[],
): GuidancePlan {
  const path = measurePath(coordinates);
  const destination = getVertex(path, path.length - 1);
  return {
    kind,
    path,
    lengthM: destination.alongM,
    waypoints: [{ ...destination, name: null }],
    connectorEndIndexes: [],
  };
}

export function createDirectPlan(target: Coordinate): GuidancePlan {
  return createDestinationPlan('direct', [target]);
}

export function createRoutePlan(route: Pick<Route, 'waypoints' | 'geometry'>): GuidancePlan {
  const plan = createDestinationPlan('route', route.geometry);
  return {
    ...plan,
    waypoints: route.waypoints.map(({ geometryIndex, name }) => ({
      ...getVertex(plan.path, geometryIndex),
      name,
    })),
    connectorEndIndexes: route.waypoints
      .filter(waypoint => waypoint.isFallbackLeg)
      .map(waypoint => waypoint.geometryIndex),
  };
}

/** `segments` must hold at least one coordinate. */
export function createTrackPlan(segments: Coordinate[][], isReversed: boolean): GuidancePlan {
  const orderedSegments = isReversed
    ? segments.map(segment => [...segment].reverse()).reverse()
    : segments;
  let vertexCount = 0;
  const segmentEndCounts = orderedSegments.map(segment => (vertexCount += segment.length));
  return {
    ...createDestinationPlan('track', orderedSegments.flat()),
    connectorEndIndexes: segmentEndCounts.slice(0, -1),
  };
}

export function getWaypoint({ waypoints }: GuidancePlan, index: number): PlanWaypoint {
  const waypoint = waypoints[index];
  if (!waypoint) {
    throw new RangeError(`No waypoint at index ${index} of ${waypoints.length}`);
  }
  return waypoint;
}

export function getLegStartM(plan: GuidancePlan, waypointIndex: number): number {
  return plan.waypoints[waypointIndex - 1]?.alongM ?? 0;
}

/** Whether progress along `previous` is still valid along `current`. */
export function hasSameShape(previous: GuidancePlan | null, current: GuidancePlan | null): boolean {
  return (
    previous?.lengthM === current?.lengthM &&
    previous?.waypoints.length === current?.waypoints.length
  );
}
