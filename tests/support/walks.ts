import type { Fix } from '../../src/domain/fix';
import { projectCoordinate, type Coordinate } from '../../src/utils/geodesy';
import type { TestPhone } from './createTestPhone';
import { createFixAt } from './guidanceFixtures';

/** One position a second along a straight line, `start` included. */
export function createWalk(
  start: Coordinate,
  bearingDeg: number,
  distanceM: number,
  speedMps = 1.25,
) {
  return Array.from({ length: Math.round(distanceM / speedMps) + 1 }, (_, index) =>
    projectCoordinate(start, bearingDeg, index * speedMps),
  );
}

export function createFixes(
  path: Coordinate[],
  values: Partial<Fix> = {},
  intervalMs = 1000,
): Fix[] {
  return path.map((coordinate, index) =>
    createFixAt(coordinate, { timeMs: index * intervalMs, ...values }),
  );
}

export function emitPath(phone: TestPhone, path: Coordinate[]) {
  path.forEach(coordinate => phone.emitFix(coordinate));
}
