import type { Fix } from '../../src/domain/fix';
import { advanceProgress } from '../../src/domain/guidance/advanceProgress';
import type { GuidancePlan } from '../../src/domain/guidance/plan';
import { type GuidanceProgress, INITIAL_PROGRESS } from '../../src/domain/guidance/progress';
import type { Route } from '../../src/domain/route';
import { joinLegs } from '../../src/domain/routeLegs';
import { type Coordinate, projectCoordinate } from '../../src/utils/geodesy';
import { getVertex, interpolatePath, measurePath } from '../../src/utils/measuredPath';
import { ORIGIN } from './records';

/** Meters east and north of (45, -110). */
export type Offset = [eastM: number, northM: number];

export function toCoordinate([eastM, northM]: Offset): Coordinate {
  return projectCoordinate(projectCoordinate(ORIGIN, 0, northM), 90, eastM);
}

/** The line through `corners`, with a vertex about every `stepM`. */
export function createLine(corners: Offset[], stepM = 5): Coordinate[] {
  const path = measurePath(corners.map(toCoordinate));
  const lengthM = getVertex(path, path.length).alongM;
  const stepCount = Math.max(1, Math.round(lengthM / stepM));
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const { lat, lon } = interpolatePath(path, (lengthM * index) / stepCount);
    return { lat, lon };
  });
}

export function createFixAt(coordinate: Coordinate, overrides: Partial<Fix> = {}): Fix {
  const unknownValues = { elevationM: null, speedMps: null, courseDeg: null };
  return { ...coordinate, ...unknownValues, timeMs: 0, accuracyM: 5, ...overrides };
}

export function createStraightRoute(offsets: Offset[], overrides: Partial<Route> = {}): Route {
  const waypoints = offsets.map(offset => ({ ...toCoordinate(offset), pointId: null, name: null }));
  const legs = waypoints
    .slice(1)
    .map((end, index) => ({ geometry: [waypoints[index]!, end], isFallback: false }));
  const record = {
    id: 'route-1',
    name: 'Ridge loop',
    snapped: false,
    notes: null,
    createdAt: 0,
    updatedAt: 0,
  };
  return { ...record, ...joinLegs(waypoints, legs), ...overrides };
}

/** The progress after each of `positions`. */
export function replayPositions(
  plan: GuidancePlan,
  positions: Coordinate[],
  initialProgress = INITIAL_PROGRESS,
): GuidanceProgress[] {
  let progress = initialProgress;
  return positions.map(
    position => (progress = advanceProgress(plan, progress, createFixAt(position))),
  );
}
