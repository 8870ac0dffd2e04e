import { projectCoordinate } from './geodesy';
import { createPreviewPath } from './previewPath';

const ORIGIN = { lat: 45, lon: -110 };

test('an empty path has an empty preview', () => {
  expect(createPreviewPath([])).toEqual([]);
});

test('a preview keeps the ends and the corner of an L-shaped path', () => {
  const northward = Array.from({ length: 101 }, (_, i) => projectCoordinate(ORIGIN, 0, i * 10));
  const corner = northward[100]!;
  const eastward = Array.from({ length: 100 }, (_, i) =>
    projectCoordinate(corner, 90, i * 10 + 10),
  );

  expect(createPreviewPath([...northward, ...eastward])).toEqual([
    northward[0],
    corner,
    eastward[99],
  ]);
});

test('a spiral of 5,000 vertices is reduced to at most 64', () => {
  const spiral = Array.from({ length: 5000 }, (_, i) => projectCoordinate(ORIGIN, i * 3, i));

  expect(createPreviewPath(spiral).length).toBeLessThanOrEqual(64);
});
