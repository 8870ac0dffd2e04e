import { readFileSync } from 'node:fs';
import { projectCoordinate } from '../src/utils/geodesy';
import { ORIGIN } from '../tests/support/records';
import { describeWithSampleData } from '../tests/support/sampleData';
import { createFixes, createWalk } from '../tests/support/walks';
import { createRandom } from './createRandom';
import { parseGpsLog } from './parseGpsLog';
import { replayGpsLog } from './replayGpsLog';
import { getSampleDataPath } from './sampleData';

test('a fix at (0, 0) is left out', () => {
  const fixes = createFixes([ORIGIN, { lat: 0, lon: 0 }, { lat: 45.0009, lon: -110 }], {}, 40_000);
  expect(replayGpsLog(fixes)).toEqual({
    sampleCount: 2,
    segmentCount: 1,
    distanceM: expect.closeTo(100, 0),
  });
});

test('five hours in a stand add less than 25 m', () => {
  const getRandom = createRandom(1);
  const path = Array.from({ length: 5 * 3600 }, () =>
    projectCoordinate(ORIGIN, getRandom() * 360, getRandom() * 8),
  );
  expect(replayGpsLog(createFixes(path, { accuracyM: 10 })).distanceM).toBeLessThan(25);
});

test.each([5, 10, 20])(
  'a 100 m stalk with reported speed 0 and accuracy %i m is counted',
  accuracyM => {
    const { distanceM } = replayGpsLog(
      createFixes(createWalk(ORIGIN, 0, 100, 0.4), { speedMps: 0, accuracyM }),
    );
    expect(Math.abs(distanceM - 100)).toBeLessThan(20);
  },
);

test('a walk keeps the length of its corners', () => {
  const path = [ORIGIN];
  for (const bearingDeg of [60, 300, 60, 300, 60, 300]) {
    path.push(...createWalk(path.at(-1)!, bearingDeg, 80, 1).slice(1));
  }
  expect(Math.abs(replayGpsLog(createFixes(path)).distanceM / 480 - 1)).toBeLessThan(0.05);
});

test.each([80, 800])('one fix %i m to the side of a walk adds no distance', offsetM => {
  const path = createWalk(ORIGIN, 0, 300);
  path[100] = projectCoordinate(path[100], 90, offsetM);
  expect(replayGpsLog(createFixes(path)).distanceM).toBeCloseTo(300, -1);
});

test('a position that jumps and stays starts a segment and adds no distance', () => {
  const path = [ORIGIN, ...createWalk(projectCoordinate(ORIGIN, 90, 5000), 0, 200)];
  expect(replayGpsLog(createFixes(path))).toMatchObject({
    segmentCount: 2,
    distanceM: expect.closeTo(200, -1),
  });
});

test('fixes less accurate than 50 m are not recorded', () => {
  expect(replayGpsLog(createFixes(createWalk(ORIGIN, 0, 100), { accuracyM: 51 })).sampleCount).toBe(
    0,
  );
});

test('a hunter at rest is sampled every 10 s', () => {
  expect(replayGpsLog(createFixes(Array(61).fill(ORIGIN))).sampleCount).toBe(7);
});

test('a walking hunter is sampled every 5 m', () => {
  expect(replayGpsLog(createFixes(createWalk(ORIGIN, 0, 102, 1.7))).sampleCount).toBe(21);
});

describeWithSampleData('real logs', () => {
  function readLog(name: string) {
    return parseGpsLog(readFileSync(getSampleDataPath(`gps-logs/${name}.csv`), 'utf8'));
  }

  test.each(['stationary_bu353_west', 'stationary_logger_open_sky', 'stationary_phone_short_1'])(
    '%s drifts at most 10 m',
    name => {
      expect(replayGpsLog(readLog(name)).distanceM).toBeLessThanOrEqual(10);
    },
  );

  test('multipath drifts at most 300 m an hour', () => {
    const fixes = readLog('stationary_logger_multipath');
    const durationH = (fixes.at(-1)!.timeMs - fixes[0].timeMs) / 3_600_000;
    expect(replayGpsLog(fixes).distanceM / durationH).toBeLessThanOrEqual(300);
  });

  test.each([1, 4])('the walk is within 5%% when slowed by %i', factor => {
    const fixes = readLog('walk_phone_belval').map(fix => ({
      ...fix,
      timeMs: fix.timeMs * factor,
    }));
    expect(Math.abs(replayGpsLog(fixes).distanceM / 3527 - 1)).toBeLessThan(0.05);
  });
});
