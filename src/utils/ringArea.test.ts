import { ORIGIN } from '../../tests/support/records';
import { projectCoordinate } from './geodesy';
import { getRingAreaM2 } from './ringArea';

function createRing(offsetsM: number[][]) {
  return offsetsM.map(([eastM, northM]) =>
    projectCoordinate(projectCoordinate(ORIGIN, 0, northM), 90, eastM),
  );
}

test('a concave ring has its exact area', () => {
  const ring = createRing([
    [0, 0],
    [300, 0],
    [300, 200],
    [200, 200],
    [200, 100],
    [100, 100],
    [100, 200],
    [0, 200],
  ]);
  expect(getRingAreaM2(ring)).toBeCloseTo(50_000, -1);
});

test('both loops of a ring that crosses itself count', () => {
  expect(
    getRingAreaM2(
      createRing([
        [0, 0],
        [200, 200],
        [200, 0],
        [0, 200],
      ]),
    ),
  ).toBeCloseTo(20_000, -1);
});
