import { getPathLengthM, normalizeLongitude, type Coordinate } from './geodesy';
import { type PlanePoint, projectToPlane } from './localPlane';

/** A closed outline whose first vertex is not repeated at the end. */
export type Ring = Coordinate[];
type Edge = [from: Coordinate, to: Coordinate];

export function listEdges(ring: Ring): Edge[] {
  return ring.map((vertex, index) => [vertex, ring[(index + 1) % ring.length] ?? vertex]);
}

export function closeRing(ring: Readonly<Ring>): Coordinate[] {
  return [...ring, ...ring.slice(0, 1)];
}

export function getRingPerimeterM(ring: Ring): number {
  return getPathLengthM(closeRing(ring));
}

/** Counts the edges that a ray due north from `coordinate` crosses. */
export function isInsideRing(coordinate: Coordinate, ring: Ring): boolean {
  let isInside = false;
  for (const [from, to] of listEdges(ring)) {
    const fromOffset = normalizeLongitude(from.lon - coordinate.lon);
    const toOffset = normalizeLongitude(to.lon - coordinate.lon);
    const spansMeridian = fromOffset > 0 !== toOffset > 0 && Math.abs(fromOffset - toOffset) < 180;
    const crossingLat = from.lat + ((to.lat - from.lat) * fromOffset) / (fromOffset - toOffset);
    if (spansMeridian && crossingLat > coordinate.lat) {
      isInside = !isInside;
    }
  }
  return isInside;
}

function getCrossProduct(origin: PlanePoint, first: PlanePoint, second: PlanePoint): number {
  return (
    (first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x)
  );
}

/** Edges that only touch do not cross. */
export function doEdgesCross(first: Edge, second: Edge): boolean {
  const [origin] = first;
  const firstStart = projectToPlane(origin, origin);
  const firstEnd = projectToPlane(first[1], origin);
  const secondStart = projectToPlane(second[0], origin);
  const secondEnd = projectToPlane(second[1], origin);
  return (
    getCrossProduct(firstStart, firstEnd, secondStart) *
      getCrossProduct(firstStart, firstEnd, secondEnd) <
      0 &&
    getCrossProduct(secondStart, secondEnd, firstStart) *
      getCrossProduct(secondStart, secondEnd, firstEnd) <
      0
  );
}
