import { readFileSync } from 'node:fs';
import { getSampleDataPath } from '../../dev/sampleData';
import { describeWithSampleData } from '../../tests/support/sampleData';
import { findNextShootingLightChange, getAlmanac } from './daylight';

const WAUSAU = { lat: 44.96, lon: -89.63 };
const HALF_HOUR_OFFSETS = { beforeSunriseMin: 30, afterSunsetMin: 30 };

function getErrorS(timeMs: number | null | undefined, expected: string) {
  return Math.abs(timeMs! - Date.parse(expected)) / 1000;
}

test('sun times are right on the day that daylight saving ends', () => {
  const { sunriseMs, sunsetMs } = getAlmanac(WAUSAU, Date.parse('2026-11-01T00:30-05:00'), -300);
  expect(getErrorS(sunriseMs, '2026-11-01T06:37-06:00')).toBeLessThan(120);
  expect(getErrorS(sunsetMs, '2026-11-01T16:47-06:00')).toBeLessThan(120);
});

test.each([
  ['2026-11-01T05:00-06:00', 'start', '2026-11-01T06:07-06:00'],
  ['2026-11-01T17:00-06:00', 'end', '2026-11-01T17:17-06:00'],
  ['2026-11-01T21:00-06:00', 'start', '2026-11-02T06:08-06:00'],
])('at %s the next change of shooting light is its %s', (now, kind, expected) => {
  const change = findNextShootingLightChange(WAUSAU, Date.parse(now), HALF_HOUR_OFFSETS);
  expect(change?.kind).toBe(kind);
  expect(getErrorS(change?.timeMs, expected)).toBeLessThan(120);
});

test('the polar night has no shooting light', () => {
  expect(
    findNextShootingLightChange(
      { lat: 71.29, lon: -156.79 },
      Date.parse('2026-12-21'),
      HALF_HOUR_OFFSETS,
    ),
  ).toBeNull();
});

describeWithSampleData('reference values', () => {
  test('sun times match PyEphem within 60 s', () => {
    const lines = readFileSync(getSampleDataPath('reference-values/sun_times.csv'), 'utf8')
      .trim()
      .split('\n')
      .slice(1);
    const mismatches = lines.filter(line => {
      const [, lat, lon, , , dawn, sunrise, sunset, dusk, noon] = line.split(',');
      const almanac = getAlmanac(
        { lat: Number(lat), lon: Number(lon) },
        Date.parse(noon),
        Math.round(Number(lon) / 15) * 60,
      );
      const pairs = [
        [almanac.dawnMs, dawn],
        [almanac.sunriseMs, sunrise],
        [almanac.sunsetMs, sunset],
        [almanac.duskMs, dusk],
      ];
      return pairs.some(([timeMs, expected]) =>
        expected.startsWith('always_') ? timeMs !== null : !(getErrorS(timeMs, expected) <= 60),
      );
    });
    expect(lines.length).toBeGreaterThan(0);
    expect(mismatches).toEqual([]);
  });
});
