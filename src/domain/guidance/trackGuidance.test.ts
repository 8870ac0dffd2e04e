import fc from 'fast-check';
import {
  createFixAt,
  createLine,
  type Offset,
  replayPositions,
  toCoordinate,
} from '../../../tests/support/guidanceFixtures';
import { roundBearing } from '../../utils/formatBearing';
import { type Coordinate, projectCoordinate } from '../../utils/geodesy';
import { getGuidance } from './guidance';
import { createTrackPlan, type GuidancePlan } from './plan';

const SEED = { seed: 3, numRuns: 30 };
const NORTHWARD = createLine([
  [0, 0],
  [0, 1000],
]);
const LOOP = createLine([
  [0, 0],
  [0, 250],
  [250, 250],
  [250, 0],
  [5, 0],
]);
const OUT_AND_BACK = createLine([
  [0, 0],
  [0, 1000],
  [0, 0],
]);
const SWITCHBACKS = createLine([
  [0, 0],
  [200, 0],
  [200, 15],
  [0, 15],
  [0, 30],
  [200, 30],
  [200, 45],
  [0, 45],
]);
const offsetArbitrary = fc.tuple(
  fc.integer({ min: -500, max: 500 }),
  fc.integer({ min: -500, max: 500 }),
);

function walkPositions(plan: GuidancePlan, positions: Coordinate[]) {
  const progress = replayPositions(plan, positions).at(-1)!;
  return { progress, ...getGuidance(plan, progress, createFixAt(positions.at(-1)!), 0) };
}

test('backtracking a 1 km northward track from its 400 m mark leaves 400 m at 180°', () => {
  const guidance = walkPositions(createTrackPlan([NORTHWARD], true), [toCoordinate([0, 400])]);

  expect(guidance.destinationDistanceM).toBeCloseTo(400, 0);
  expect(roundBearing(guidance.bearingDeg)).toBe(180);
});

test.each([false, true])(
  'a loop has about 1 km remaining at its start (reversed: %s)',
  isReversed => {
    const guidance = walkPositions(createTrackPlan([LOOP], isReversed), [toCoordinate([4, 0])]);

    expect(guidance.progress.hasArrived).toBe(false);
    expect(guidance.destinationDistanceM).toBeCloseTo(1000, -2);
  },
);

test('from 300 m away, guidance leads to the nearest part of the track', () => {
  const guidance = walkPositions(createTrackPlan([NORTHWARD], false), [toCoordinate([300, 600])]);

  expect(guidance.offRouteDistanceM).toBeCloseTo(300, 0);
  expect(guidance.bearingDeg).toBeCloseTo(270, -1);
});

test('a reversed track runs through its segments last to first, across the gap', () => {
  const plan = createTrackPlan(
    [
      createLine(
        [
          [0, 0],
          [0, 100],
        ],
        100,
      ),
      createLine(
        [
          [0, 300],
          [0, 400],
        ],
        100,
      ),
    ],
    true,
  );

  expect(plan.path.map(vertex => Math.round(vertex.alongM))).toEqual([0, 100, 300, 400]);
  expect(plan.connectorEndIndexes).toEqual([2]);
});

test.each([
  ['an out-and-back trail', OUT_AND_BACK],
  ['switchbacks 15 m apart', SWITCHBACKS],
])('progress stays on its pass of %s under 9 m of noise', (_name, line) => {
  const plan = createTrackPlan([line], false);
  const noiseArbitrary = fc.array(fc.tuple(fc.nat(359), fc.nat(9)), {
    minLength: line.length,
    maxLength: line.length,
  });
  fc.assert(
    fc.property(noiseArbitrary, noise => {
      const positions = line.map((vertex, index) =>
        index === 0 ? vertex : projectCoordinate(vertex, ...noise[index]!),
      );
      const history = replayPositions(plan, positions);

      const errorsM = history.map(({ alongM }, index) =>
        Math.abs(alongM - plan.path[index]!.alongM),
      );
      expect(Math.max(...errorsM)).toBeLessThan(45);
      expect(history.at(-1)!.hasArrived).toBe(true);
    }),
    SEED,
  );
});

test('walking back 200 m on an out-and-back trail does not select the return pass', () => {
  const positions = createLine([
    [0, 0],
    [0, 500],
    [0, 300],
  ]);

  const guidance = walkPositions(createTrackPlan([OUT_AND_BACK], false), positions);

  expect(guidance.progress.alongM).toBeCloseTo(500, 0);
  expect(guidance.offRouteDistanceM).toBeNull();
});

test('leaving out a 300 m spur rejoins the track beyond it', () => {
  const spur: Offset[] = [
    [0, 0],
    [0, 200],
    [300, 200],
    [0, 200],
    [0, 600],
  ];

  const guidance = walkPositions(
    createTrackPlan([createLine(spur)], false),
    createLine([
      [0, 0],
      [0, 310],
    ]),
  );

  expect(guidance.destinationDistanceM).toBeCloseTo(290, -1);
});

test('progress never decreases, wherever the user goes', () => {
  const cornersArbitrary = fc.array(offsetArbitrary, { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(cornersArbitrary, cornersArbitrary, (trackCorners, walkCorners) => {
      const plan = createTrackPlan([createLine(trackCorners, 20)], false);

      const distancesM = replayPositions(plan, createLine(walkCorners, 20)).map(
        ({ alongM }) => alongM,
      );

      expect(distancesM).toEqual([...distancesM].sort((left, right) => left - right));
      expect(distancesM.at(-1)).toBeLessThanOrEqual(plan.lengthM);
    }),
    SEED,
  );
});

test('walking any track from start to end arrives', () => {
  fc.assert(
    fc.property(fc.array(offsetArbitrary, { minLength: 2, maxLength: 8 }), corners => {
      const line = createLine(corners);

      expect(walkPositions(createTrackPlan([line], false), line).progress.hasArrived).toBe(true);
    }),
    SEED,
  );
});
