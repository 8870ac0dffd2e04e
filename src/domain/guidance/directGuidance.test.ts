import {
  createFixAt,
  replayPositions,
  toCoordinate,
} from '../../../tests/support/guidanceFixtures';
import { roundBearing } from '../../utils/formatBearing';
import { formatDuration } from '../../utils/formatTime';
import { projectCoordinate } from '../../utils/geodesy';
import { advanceProgress } from './advanceProgress';
import { getGuidance } from './guidance';
import { createDirectPlan } from './plan';
import { INITIAL_PROGRESS } from './progress';

const ORIGIN = toCoordinate([0, 0]);
const PLAN = createDirectPlan(ORIGIN);

function getGuidanceTo(bearingDeg: number, distanceM: number, speedMps = 0) {
  const plan = createDirectPlan(projectCoordinate(ORIGIN, bearingDeg, distanceM));
  return getGuidance(plan, INITIAL_PROGRESS, createFixAt(ORIGIN), speedMps);
}

test('a target 1,000 m due east is 1,000 m away at 90°', () => {
  const guidance = getGuidanceTo(90, 1000);

  expect(guidance.distanceM).toBeCloseTo(1000, 3);
  expect(roundBearing(guidance.bearingDeg)).toBe(90);
});

test('a bearing of 359.6° is shown as 0°', () => {
  expect(roundBearing(getGuidanceTo(359.6, 1000).bearingDeg)).toBe(0);
});

test.each([
  [0, '14 min'],
  [0.4, '14 min'],
  [5, '3 min'],
])('at %d m/s, 1,000 m takes %s', (speedMps, expected) => {
  expect(formatDuration(getGuidanceTo(0, 1000, speedMps).travelTimeMs)).toBe(expected);
});

test.each([
  { distanceM: 19, accuracyM: 5, expected: true },
  { distanceM: 21, accuracyM: 5, expected: false },
  { distanceM: 19, accuracyM: null, expected: true },
  { distanceM: 59, accuracyM: 30, expected: true },
  { distanceM: 61, accuracyM: 30, expected: false },
  { distanceM: 199, accuracyM: 100, expected: true },
  { distanceM: 0, accuracyM: 101, expected: false },
  { distanceM: 300, accuracyM: 1500, expected: false },
])(
  'arrival at $distanceM m with accuracy $accuracyM m is $expected',
  ({ distanceM, accuracyM, expected }) => {
    const fix = createFixAt(toCoordinate([0, -distanceM]), { accuracyM });

    expect(advanceProgress(PLAN, INITIAL_PROGRESS, fix).hasArrived).toBe(expected);
  },
);

test('distance and bearing stay live after arrival', () => {
  const [progress] = replayPositions(PLAN, [toCoordinate([0, -15])]);
  const guidance = getGuidance(PLAN, progress!, createFixAt(toCoordinate([8, 0])), 0);

  expect(guidance.distanceM).toBeCloseTo(8, 2);
  expect(roundBearing(guidance.bearingDeg)).toBe(270);
});

test('an arrival outlasts noise at the radius and ends when the user leaves', () => {
  const positions = [15, 25, 15, 100].map(northM => toCoordinate([0, northM]));

  const arrivals = replayPositions(PLAN, positions).map(progress => progress.hasArrived);

  expect(arrivals).toEqual([true, true, true, false]);
});

test('a direct target is never off route', () => {
  expect(getGuidanceTo(0, 5000).offRouteDistanceM).toBeNull();
});
