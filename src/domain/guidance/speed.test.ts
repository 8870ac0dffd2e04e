import { createFixAt, toCoordinate } from '../../../tests/support/guidanceFixtures';
import type { Fix } from '../fix';
import { appendRecentFix, getAverageSpeedMps } from './speed';

function getSpeedAfter(secondCount: number, createFix: (second: number) => Fix) {
  const fixes = Array.from({ length: secondCount + 1 }, (_, second) => ({
    ...createFix(second),
    timeMs: second * 1000,
  }));
  return getAverageSpeedMps(fixes.reduce(appendRecentFix, []));
}

test('the average covers only the last 60 seconds', () => {
  const speedMps = getSpeedAfter(200, second =>
    createFixAt(toCoordinate([0, 0]), { speedMps: second < 140 ? 20 : 2 }),
  );

  expect(speedMps).toBe(2);
});

test('without reported speeds, the average comes from displacement', () => {
  expect(getSpeedAfter(90, second => createFixAt(toCoordinate([0, second * 3])))).toBeCloseTo(3);
});

test('a network estimate does not count as movement', () => {
  const speedMps = getSpeedAfter(30, second =>
    second < 30
      ? createFixAt(toCoordinate([0, 0]))
      : createFixAt(toCoordinate([0, 900]), { accuracyM: 1500 }),
  );

  expect(speedMps).toBe(0);
});
