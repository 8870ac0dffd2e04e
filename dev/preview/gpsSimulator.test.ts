import { getPathLengthM, projectCoordinate } from '../../src/utils/geodesy';
import { createFakeClock } from '../clock.fake';
import { DEMO_CENTER } from '../demo/demoArea';
import { createFakeLocation } from '../location.fake';
import { startGpsSimulator } from './gpsSimulator';

function startSimulator() {
  const clock = createFakeClock();
  const location = createFakeLocation(clock, () => true);
  const fixes = [];
  location.watchPosition({ intervalMs: 1000, onFix: fix => fixes.push(fix), onError() {} });
  const state = { position: DEMO_CENTER, accuracyM: 5, signal: 'fix' as const };
  return { clock, fixes, gps: startGpsSimulator(state, clock, location, () => true) };
}

test('a walk follows its path at the given speed and ends on its last vertex', () => {
  const { clock, fixes, gps } = startSimulator();
  const corner = projectCoordinate(DEMO_CENTER, 0, 100);
  const end = projectCoordinate(corner, 90, 51);
  const durationMs = gps.walkPath([corner, end], 2);
  clock.advanceTime(durationMs);

  expect(durationMs).toBe(77_000);
  expect(getPathLengthM([DEMO_CENTER, ...fixes])).toBeCloseTo(151, 0);
  expect(fixes.at(-1)).toMatchObject({ ...end, speedMps: 0 });
});

test('a receiver that is searching reports no fix', () => {
  const { clock, fixes, gps } = startSimulator();
  gps.configure({ signal: 'searching' });
  clock.advanceTime(5000);

  expect(fixes).toEqual([]);
});
