import { EARTH_RADIUS_M, normalizeLongitude, toRadians } from './geodesy';
import type { PlanePoint } from './localPlane';
import type { Ring } from './polygon';

/** Bounds the error in a strip where two edges cross. Every other strip is exact. */
const MIN_STRIP_COUNT = 128;

/** Lambert's cylindrical equal-area projection of the unit sphere. */
function projectRing(ring: Ring): PlanePoint[] {
  const originLon = ring[0]?.lon ?? 0;
  return ring.map(({ lat, lon }) => ({
    x: toRadians(normalizeLongitude(lon - originLon)),
    y: Math.sin(toRadians(lat)),
  }));
}

/** Ascending: each vertex's `y`, and even steps between the lowest and the highest. */
function listStripBorders(points: PlanePoint[]): number[] {
  const ys = points.map(({ y }) => y).sort((first, second) => first - second);
  const [minY = 0, maxY = 0] = [ys[0], ys.at(-1)];
  const steps = Array.from(
    { length: MIN_STRIP_COUNT },
    (_, index) => minY + ((maxY - minY) * index) / MIN_STRIP_COUNT,
  );
  return [...new Set([...ys, ...steps])].sort((first, second) => first - second);
}

/**
 * On the sphere, by the even-odd rule. It sums east-west strips, because the shoelace formula lets
 * the loops of a boundary that crosses itself cancel. The ring must not enclose a pole.
 */
export function getRingAreaM2(ring: Ring): number {
  const points = projectRing(ring);
  const borders = listStripBorders(points);
  const borderIndexes = new Map(borders.map((y, index) => [y, index]));
  const strips = borders.slice(1).map((top, index) => {
    const height = top - (borders[index] ?? top);
    return { height, middleY: top - height / 2, crossings: [] as number[] };
  });

  points.forEach((from, index) => {
    const to = points[(index + 1) % points.length] ?? from;
    const crossedStrips = strips.slice(
      borderIndexes.get(Math.min(from.y, to.y)),
      borderIndexes.get(Math.max(from.y, to.y)),
    );
    for (const { middleY, crossings } of crossedStrips) {
      crossings.push(from.x + ((to.x - from.x) * (middleY - from.y)) / (to.y - from.y));
    }
  });

  let area = 0;
  for (const { height, crossings } of strips) {
    crossings.sort((first, second) => first - second);
    area += height * crossings.reduce((width, x, index) => width + (index % 2 === 0 ? -x : x), 0);
  }
  return area * EARTH_RADIUS_M ** 2;
}
