import fc from 'fast-check';
import { createLine, toCoordinate } from '../../tests/support/guidanceFixtures';
import { getDistanceM } from './geodesy';
import { measurePath } from './measuredPath';
import { findNearestOnPath } from './pathSearch';

const offsetArbitrary = fc.tuple(
  fc.integer({ min: -900, max: 900 }),
  fc.integer({ min: -900, max: 900 }),
);

test('the match is as near as the nearest vertex of a linear scan', () => {
  fc.assert(
    fc.property(fc.array(offsetArbitrary, { minLength: 1 }), offsetArbitrary, (corners, offset) => {
      const path = measurePath(createLine(corners, 10));
      const position = toCoordinate(offset);
      const vertexDistanceM = Math.min(...path.map(vertex => getDistanceM(position, vertex)));

      const { offsetM } = findNearestOnPath(path, position, { fromM: 0, toM: path.at(-1)!.alongM });

      expect(offsetM).toBeLessThan(vertexDistanceM + 0.01);
      expect(offsetM).toBeGreaterThan(vertexDistanceM - 10);
    }),
    { seed: 7 },
  );
});

test('the match stays within the given range', () => {
  const path = measurePath(
    createLine(
      [
        [0, 0],
        [0, 1000],
      ],
      1000,
    ),
  );

  const match = findNearestOnPath(path, toCoordinate([0, 900]), { fromM: 100, toM: 300 });

  expect(match.alongM).toBe(300);
  expect(match.offsetM).toBeCloseTo(600, 1);
});

test('a segment across the antimeridian is matched on its short side', () => {
  const path = measurePath([
    { lat: 52, lon: 179.99 },
    { lat: 52, lon: -179.99 },
  ]);

  const match = findNearestOnPath(path, { lat: 52, lon: 180 }, { fromM: 0, toM: path[1]!.alongM });

  expect(match.offsetM).toBeLessThan(1);
});

test('a path 100 times as long takes less than twice the steps', () => {
  const [shortStepCount, longStepCount] = [2000, 200_000].map(lengthM => {
    const getPenaltyM = jest.fn(() => 0);
    const path = measurePath(
      createLine([
        [0, 0],
        [0, lengthM],
      ]),
    );
    findNearestOnPath(path, toCoordinate([200, 1000]), { fromM: 0, toM: lengthM - 1, getPenaltyM });
    return getPenaltyM.mock.calls.length;
  });

  expect(longStepCount).toBeLessThan(2 * shortStepCount!);
});
