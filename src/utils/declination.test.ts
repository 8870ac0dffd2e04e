import { readFileSync } from 'node:fs';
import { getSampleDataPath } from '../../dev/sampleData';
import { describeWithSampleData } from '../../tests/support/sampleData';
import { getDeclinationDeg } from './declination';

test('the declination in Maine is about 15° west', () => {
  expect(
    Math.abs(getDeclinationDeg({ lat: 44.8, lon: -68.77 }, Date.parse('2026-11-07')) + 15),
  ).toBeLessThan(1);
});

describeWithSampleData('reference values', () => {
  test('declinations match NOAA’s test values within 0.01°', () => {
    const lines = readFileSync(getSampleDataPath('reference-values/wmm2025.csv'), 'utf8')
      .trim()
      .split('\n')
      .slice(1);
    expect(lines.length).toBeGreaterThan(0);
    for (const line of lines) {
      const [year, altitudeKm, lat, lon, expectedDeg] = line.split(',').map(Number);
      const yearStartMs = Date.UTC(Math.floor(year));
      const timeMs = yearStartMs + (year % 1) * (Date.UTC(Math.floor(year) + 1) - yearStartMs);
      expect(
        Math.abs(getDeclinationDeg({ lat, lon }, timeMs, altitudeKm) - expectedDeg),
      ).toBeLessThan(0.0101);
    }
  });
});
