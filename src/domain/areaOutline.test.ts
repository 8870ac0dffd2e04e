import { createOutline, findOutlineProblem, listVertexHandles, moveVertex } from './areaOutline';

const createRings = (pairs: number[][]) => [
  { vertices: pairs.map(([lat, lon]) => ({ lat: lat!, lon: lon! })), isHole: false },
];

describe('a saved boundary that already crosses itself', () => {
  const savedRings = createRings([
    [0, 0],
    [1, 1],
    [1, 0],
    [0, 1],
    [-1, 1],
    [-2, 0.5],
    [-1, 0],
  ]);
  const address = { ringIndex: 0, vertexIndex: 5 };

  test('can be edited elsewhere', () => {
    const { rings } = moveVertex(createOutline(savedRings), address, { lat: -3, lon: 0.5 });
    expect(findOutlineProblem(rings, savedRings)).toBeNull();
  });

  test('cannot gain another crossing', () => {
    const { rings } = moveVertex(createOutline(savedRings), address, { lat: -0.5, lon: 3 });
    expect(findOutlineProblem(rings, savedRings)).toBe('edgesCross');
  });
});

describe('a boundary with 500 vertices', () => {
  const rings = createRings(Array.from({ length: 500 }, (_, index) => [0, index / 100]));

  test('has no handles while all of it is in view', () => {
    expect(listVertexHandles(rings, [-1, -1, 6, 1])).toBeNull();
  });

  test('has handles for the part in view after zooming in', () => {
    const handles = listVertexHandles(rings, [0.995, -1, 1.025, 1]);
    expect(handles?.map(handle => handle.address.vertexIndex)).toEqual([100, 101, 102]);
  });
});
