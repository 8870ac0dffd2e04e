import type { BoundingBox, Coordinate } from './geodesy';

type Segment = [start: Coordinate, end: Coordinate];
/** Fractions of a segment's length, 0 to 1. */
type Interval = [entry: number, exit: number];

/** A path of one vertex has one segment of no length. */
export function listSegments(path: readonly Coordinate[]): Segment[] {
  return path.map((end, index) => [path[index - 1] ?? end, end]);
}

function clipAxis(start: number, end: number, min: number, max: number): Interval {
  if (start === end) {
    return start >= min && start <= max ? [0, 1] : [1, 0];
  }
  const fractions = [(min - start) / (end - start), (max - start) / (end - start)];
  return [Math.min(...fractions), Math.max(...fractions)];
}

/** The part of the segment inside the box (Liang–Barsky), or null if there is none. */
export function clipSegment(
  [start, end]: Segment,
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
): Interval | null {
  const [lonEntry, lonExit] = clipAxis(start.lon, end.lon, minLon, maxLon);
  const [latEntry, latExit] = clipAxis(start.lat, end.lat, minLat, maxLat);
  const entry = Math.max(0, lonEntry, latEntry);
  const exit = Math.min(1, lonExit, latExit);
  return entry <= exit ? [entry, exit] : null;
}

function isSegmentInsideBoxes(segment: Segment, boxes: BoundingBox[]): boolean {
  const intervals = boxes
    .map(bbox => clipSegment(segment, bbox))
    .filter(interval => interval !== null)
    .sort(([a], [b]) => a - b);
  const coveredFraction = intervals.reduce(
    (fraction, [entry, exit]) => (entry <= fraction ? Math.max(fraction, exit) : fraction),
    0,
  );
  return coveredFraction === 1;
}

/** Whether the boxes together contain the whole path, also between its vertices. */
export function isPathInsideBoxes(path: readonly Coordinate[], boxes: BoundingBox[]): boolean {
  return listSegments(path).every(segment => isSegmentInsideBoxes(segment, boxes));
}
