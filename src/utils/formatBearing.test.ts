import { formatCompassPoint, roundBearing } from './formatBearing';

test('359.6° rounds to 0°', () => {
  expect(roundBearing(359.6)).toBe(0);
});

test.each([
  [355, 'N'],
  [157, 'SSE'],
  [-45, 'NW'],
])('%d° is %s', (bearingDeg, expected) => {
  expect(formatCompassPoint(bearingDeg)).toBe(expected);
});
