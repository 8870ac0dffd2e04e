import { type Coordinate, getPathLengthM } from '../utils/geodesy';
import type { Route, RouteWaypoint, Waypoint } from './route';

export interface RouteLeg {
  /** From one waypoint to the next, both included. */
  geometry: Coordinate[];
  /** Whether the leg is straight although snapping was requested. */
  isFallback: boolean;
}

type RouteShape = Pick<Route, 'waypoints' | 'geometry' | 'distanceM'>;

/** `legs[i]` joins `waypoints[i]` to `waypoints[i + 1]`. */
export function joinLegs(waypoints: readonly Waypoint[], legs: readonly RouteLeg[]): RouteShape {
  let geometryIndex = 0;
  const routeWaypoints = waypoints.map(({ lat, lon, pointId, name }, index): RouteWaypoint => {
    const leg = legs[index - 1];
    geometryIndex += leg ? leg.geometry.length - 1 : 0;
    return { lat, lon, pointId, name, geometryIndex, isFallbackLeg: leg?.isFallback ?? false };
  });
  const vertices = [...waypoints.slice(0, 1), ...legs.flatMap(leg => leg.geometry.slice(1))];
  const geometry = vertices.map(({ lat, lon }) => ({ lat, lon }));
  return { waypoints: routeWaypoints, geometry, distanceM: getPathLengthM(geometry) };
}

export function splitLegs({ waypoints, geometry }: RouteShape): RouteLeg[] {
  return waypoints.slice(1).map((end, index) => ({
    geometry: geometry.slice(waypoints[index]?.geometryIndex, end.geometryIndex + 1),
    isFallback: end.isFallbackLeg,
  }));
}

/** A leg is a detour when it is both this many times, and this much longer than, the straight line. */
const DETOUR_RATIO = 3;
const MIN_DETOUR_EXCESS_M = 800;

interface Detour {
  legIndex: number;
  lengthM: number;
  straightM: number;
}

export function findLastDetour(legs: readonly RouteLeg[]): Detour | undefined {
  return legs
    .map(({ geometry }, legIndex) => ({
      legIndex,
      lengthM: getPathLengthM(geometry),
      straightM: getPathLengthM([...geometry.slice(0, 1), ...geometry.slice(-1)]),
    }))
    .filter(
      ({ lengthM, straightM }) =>
        lengthM > DETOUR_RATIO * straightM && lengthM - straightM > MIN_DETOUR_EXCESS_M,
    )
    .at(-1);
}
