import { createLine } from '../../../tests/support/guidanceFixtures';
import { splitIntoChunks } from './lineChunks';
import { createTrackPlan } from './plan';

test('chunks cover the path without gaps and hold at most 257 vertices', () => {
  const plan = createTrackPlan(
    [
      createLine([
        [0, 0],
        [0, 5000],
      ]),
    ],
    false,
  );

  const chunks = splitIntoChunks(plan);

  expect(chunks.map(chunk => chunk.path.length)).toEqual([257, 257, 257, 233]);
  expect(chunks.flatMap(chunk => chunk.path.slice(1))).toEqual(plan.path.slice(1));
});

test('the gap between two track segments is a connector of its own', () => {
  const plan = createTrackPlan(
    [
      createLine([
        [0, 0],
        [0, 10],
      ]),
      createLine([
        [0, 500],
        [0, 510],
      ]),
    ],
    false,
  );

  expect(splitIntoChunks(plan).map(chunk => [chunk.path.length, chunk.isConnector])).toEqual([
    [3, false],
    [2, true],
    [3, false],
  ]);
});
