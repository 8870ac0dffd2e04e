import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { getSampleDataPath } from '../../dev/sampleData';
import { describeWithSampleData } from '../../tests/support/sampleData';
import { getBearingDeg, getDistanceM, projectCoordinate } from './geodesy';

function getAngleDifferenceDeg(firstDeg: number, secondDeg: number) {
  return Math.abs(((firstDeg - secondDeg + 540) % 360) - 180);
}

test('0.0009° of latitude is 100.1 m', () => {
  expect(getDistanceM({ lat: 45, lon: -110 }, { lat: 45.0009, lon: -110 })).toBeCloseTo(100.1, 1);
});

test('1,000 m due north of (45, -110) is (45.008993, -110)', () => {
  expect(projectCoordinate({ lat: 45, lon: -110 }, 0, 1000)).toEqual({
    lat: expect.closeTo(45.008993, 6),
    lon: expect.closeTo(-110, 6),
  });
});

test('distance and bearing invert a projection', () => {
  const createRangeArbitrary = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      createRangeArbitrary(-80, 80),
      createRangeArbitrary(-180, 180),
      createRangeArbitrary(0, 359),
      createRangeArbitrary(10, 500_000),
      (lat, lon, bearingDeg, distanceM) => {
        const target = projectCoordinate({ lat, lon }, bearingDeg, distanceM);
        expect(getDistanceM({ lat, lon }, target)).toBeCloseTo(distanceM, 2);
        expect(getAngleDifferenceDeg(getBearingDeg({ lat, lon }, target), bearingDeg)).toBeLessThan(
          0.001,
        );
      },
    ),
    { seed: 1 },
  );
});

describeWithSampleData('reference values', () => {
  test('distances and bearings match GeographicLib', () => {
    const lines = readFileSync(getSampleDataPath('reference-values/distance_bearing.csv'), 'utf8')
      .trim()
      .split('\n')
      .slice(1);
    expect(lines.length).toBeGreaterThan(0);
    for (const line of lines) {
      const [, lat1, lon1, lat2, lon2, distanceM, bearingDeg] = line.split(',').map(parseFloat);
      const [from, to] = [
        { lat: lat1, lon: lon1 },
        { lat: lat2, lon: lon2 },
      ];
      expect(Math.abs(getDistanceM(from, to) - distanceM)).toBeLessThan(0.001);
      // The reference has no bearing between identical positions.
      if (distanceM > 0) {
        expect(getAngleDifferenceDeg(getBearingDeg(from, to), bearingDeg)).toBeLessThan(0.001);
      }
    }
  });
});
