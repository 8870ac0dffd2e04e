import {
  createFixAt,
  createLine,
  createStraightRoute,
  type Offset,
  replayPositions,
  toCoordinate,
} from '../../../tests/support/guidanceFixtures';
import { roundBearing } from '../../utils/formatBearing';
import { joinLegs } from '../routeLegs';
import { advanceProgress, stepWaypoint } from './advanceProgress';
import { getGuidance } from './guidance';
import { createRoutePlan } from './plan';
import { INITIAL_PROGRESS } from './progress';

const NORTHWARD = createRoutePlan(
  createStraightRoute([
    [0, 0],
    [0, 500],
    [0, 1000],
  ]),
);
const LOOP = createRoutePlan(
  createStraightRoute([
    [0, 0],
    [0, 250],
    [250, 250],
    [250, 0],
    [5, 0],
  ]),
);

function walkThrough(corners: Offset[], plan = NORTHWARD, initialProgress = INITIAL_PROGRESS) {
  const positions = createLine(corners);
  const progress = replayPositions(plan, positions, initialProgress).at(-1)!;
  return { progress, ...getGuidance(plan, progress, createFixAt(positions.at(-1)!), 0) };
}

test('a route starts with the way to its first waypoint', () => {
  const { progress, distanceM, destinationDistanceM } = walkThrough([[0, -300]]);

  expect(progress.waypointIndex).toBe(0);
  expect(distanceM).toBeCloseTo(300, 0);
  expect(destinationDistanceM).toBeCloseTo(1300, 0);
});

test('the next waypoint becomes the target within 20 m of the current one', () => {
  expect(
    walkThrough([
      [0, -300],
      [0, -21],
    ]).progress.waypointIndex,
  ).toBe(0);
  expect(
    walkThrough([
      [0, -300],
      [0, -19],
    ]).progress.waypointIndex,
  ).toBe(1);
});

test('a 1 km loop that ends 5 m from its start has about 1 km remaining', () => {
  const { progress, destinationDistanceM } = walkThrough([[4, 0]], LOOP);

  expect(progress.hasArrived).toBe(false);
  expect(destinationDistanceM).toBeCloseTo(1000, -2);
});

test('walking to the start of a loop along its last leg does not finish it', () => {
  expect(
    walkThrough(
      [
        [240, 0],
        [0, 0],
      ],
      LOOP,
    ).progress.waypointIndex,
  ).toBe(1);
});

test.each([40, 120])('guidance moves on after a waypoint is passed %d m to the side', eastM => {
  const { progress, bearingDeg } = walkThrough([
    [0, 0],
    [eastM, 300],
    [eastM, 750],
  ]);

  expect(progress.waypointIndex).toBe(2);
  expect(Math.cos((bearingDeg * Math.PI) / 180)).toBeGreaterThan(0);
});

test('guidance moves on after the first waypoint is passed 40 m to the side', () => {
  expect(
    walkThrough([
      [40, -100],
      [40, 10],
    ]).progress.waypointIndex,
  ).toBe(1);
});

test('following the route from its middle joins it there', () => {
  expect(
    walkThrough([
      [0, 600],
      [0, 660],
    ]).progress.waypointIndex,
  ).toBe(2);
});

test('a cell-tower fix with accuracy 1,500 m reaches no waypoint', () => {
  const fix = createFixAt(toCoordinate([0, 0]), { accuracyM: 1500 });

  expect(advanceProgress(NORTHWARD, INITIAL_PROGRESS, fix)).toEqual(INITIAL_PROGRESS);
});

test('on a snapped leg, distance and steering follow the trail and the bearing is direct', () => {
  const geometry = createLine([
    [0, 0],
    [0, 400],
    [400, 400],
  ]);
  const waypoints = [geometry[0]!, geometry.at(-1)!].map(end => ({
    ...end,
    pointId: null,
    name: null,
  }));
  const plan = createRoutePlan(joinLegs(waypoints, [{ geometry, isFallback: false }]));

  const guidance = walkThrough([[0, 0]], plan);

  expect(guidance.distanceM).toBeCloseTo(800, -1);
  expect(roundBearing(guidance.steeringBearingDeg)).toBe(0);
  expect(roundBearing(guidance.bearingDeg)).toBe(45);
});

test('the off-route distance is the distance to the line', () => {
  expect(
    walkThrough([
      [0, 0],
      [0, 200],
      [40, 200],
    ]).offRouteDistanceM,
  ).toBeNull();
  expect(
    walkThrough([
      [0, 0],
      [0, 200],
      [150, 200],
    ]).offRouteDistanceM,
  ).toBeCloseTo(150, 0);
});

test('Skip targets the following waypoint', () => {
  const skipped = stepWaypoint(
    NORTHWARD,
    walkThrough([
      [0, 0],
      [0, 100],
    ]).progress,
    1,
    toCoordinate([0, 100]),
  );

  const { progress, distanceM } = walkThrough(
    [
      [0, 100],
      [0, 110],
    ],
    NORTHWARD,
    skipped,
  );

  expect(progress.waypointIndex).toBe(2);
  expect(distanceM).toBeCloseTo(890, 0);
});

test('Previous holds a passed waypoint until it is reached', () => {
  const passed = walkThrough([
    [0, 0],
    [0, 700],
  ]).progress;
  const pinned = stepWaypoint(NORTHWARD, passed, -1, toCoordinate([0, 700]));

  const returning = walkThrough(
    [
      [0, 700],
      [0, 600],
    ],
    NORTHWARD,
    pinned,
  );
  const returned = walkThrough(
    [
      [0, 600],
      [0, 510],
    ],
    NORTHWARD,
    returning.progress,
  );

  expect([returning.progress.waypointIndex, roundBearing(returning.bearingDeg)]).toEqual([1, 180]);
  expect(returned.progress.waypointIndex).toBe(2);
});

test('Previous at the first waypoint changes nothing', () => {
  expect(stepWaypoint(NORTHWARD, INITIAL_PROGRESS, -1, null)).toBe(INITIAL_PROGRESS);
});

test('the way to the first waypoint is not off route', () => {
  expect(walkThrough([[0, -300]]).offRouteDistanceM).toBeNull();
});
