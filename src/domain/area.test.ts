import { measureArea } from '../utils/formatArea';
import { formatMeasurement, measureDistance, METERS_PER_MILE } from '../utils/formatDistance';
import { type Coordinate, projectCoordinate } from '../utils/geodesy';
import { type AreaRing, isInsideArea, measureRings } from './area';

const ORIGIN = { lat: 45, lon: -110 };

function createSquare(southWest: Coordinate, sideM: number, isHole = false): AreaRing {
  const northWest = projectCoordinate(southWest, 0, sideM);
  const [northEast, southEast] = [northWest, southWest].map(corner =>
    projectCoordinate(corner, 90, sideM),
  );
  return { vertices: [southWest, northWest, northEast!, southEast!], isHole };
}

const projectNortheast = (distanceM: number) => projectCoordinate(ORIGIN, 45, distanceM);

test('a square with quarter-mile sides has 40.0 acres and a perimeter of 1.00 mi', () => {
  const { areaM2, perimeterM } = measureRings([createSquare(ORIGIN, METERS_PER_MILE / 4)]);
  expect(formatMeasurement(measureArea(areaM2, 'imperial'))).toBe('40.0 acres');
  expect(formatMeasurement(measureDistance(perimeterM, 'imperial', 2))).toBe('1.00 mi');
});

test('the winding order does not change the size', () => {
  const { vertices } = createSquare(ORIGIN, 100);
  expect(measureRings([{ vertices: vertices.reverse(), isHole: false }]).areaM2).toBeCloseTo(
    1e4,
    0,
  );
});

describe('an area with a hole', () => {
  const rings = [createSquare(ORIGIN, 100), createSquare(projectNortheast(30), 50, true)];

  test('excludes the hole from its size', () => {
    expect(measureRings(rings).areaM2).toBeCloseTo(7500, 0);
  });

  test.each([
    ['inside the boundary', 10, true],
    ['in the hole', 70, false],
    ['beyond the boundary', 150, false],
  ])('judges a position %s', (_description, distanceM, isInside) => {
    expect(isInsideArea(projectNortheast(distanceM), { rings })).toBe(isInside);
  });
});

describe('an area across the antimeridian', () => {
  const rings = [createSquare({ lat: 52, lon: 179.9995 }, 100)];

  test('has its true size', () => {
    expect(measureRings(rings).areaM2).toBeCloseTo(1e4, 0);
  });

  test('contains a position past the antimeridian, and not one half a world away', () => {
    expect([-179.9999, 0].map(lon => isInsideArea({ lat: 52.0004, lon }, { rings }))).toEqual([
      true,
      false,
    ]);
  });
});
