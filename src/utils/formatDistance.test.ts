import { formatMeasurement, measureDistance } from './formatDistance';

test.each([
  [384, 'imperial', '420 yd'],
  [804.4, 'imperial', '0.50 mi'],
  [1000, 'imperial', '0.62 mi'],
  [999.4, 'metric', '999 m'],
  [999.6, 'metric', '1.00 km'],
  [1_234_000, 'metric', '1,234 km'],
])('%d m in %s units is %s', (distanceM, units, expected) => {
  expect(formatMeasurement(measureDistance(distanceM, units, 2))).toBe(expected);
});
