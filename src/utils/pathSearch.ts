import { clamp } from './clamp';
import { type Coordinate, getDistanceM } from './geodesy';
import { projectToPlane } from './localPlane';
import {
  findVertexIndex,
  getVertex,
  interpolateSegment,
  type MeasuredPath,
  type PathVertex,
} from './measuredPath';

export interface PathMatch {
  alongM: number;
  /** From the position to the path. */
  offsetM: number;
}

interface SearchOptions {
  fromM: number;
  toM: number;
  /** Added to a candidate's offset when comparing. It must not decrease as `alongM` grows. */
  getPenaltyM?(alongM: number): number;
}

function projectOntoSegment(position: Coordinate, start: PathVertex, end: PathVertex): number {
  const segment = projectToPlane(end, start);
  const offset = projectToPlane(position, start);
  const squaredLength = segment.x ** 2 + segment.y ** 2;
  const fraction =
    squaredLength === 0 ? 0 : (offset.x * segment.x + offset.y * segment.y) / squaredLength;
  return start.alongM + clamp(fraction, 0, 1) * (end.alongM - start.alongM);
}

/**
 * Finds the part of `path` between `fromM` and `toM` that is nearest to `position`.
 * Branch and bound over vertex ranges: the work grows with the logarithm of the vertex count.
 */
export function findNearestOnPath(
  path: MeasuredPath,
  position: Coordinate,
  { fromM, toM, getPenaltyM = () => 0 }: SearchOptions,
): PathMatch {
  let bestMatch: PathMatch = { alongM: fromM, offsetM: Infinity };
  let bestCostM = Infinity;

  // By the triangle inequality, no part of a range is nearer than this.
  function getLowerBoundM(startIndex: number, endIndex: number): number {
    const start = getVertex(path, startIndex);
    const end = getVertex(path, endIndex);
    const endDistanceSumM = getDistanceM(position, start) + getDistanceM(position, end);
    const minOffsetM = Math.max(0, (endDistanceSumM - (end.alongM - start.alongM)) / 2);
    return minOffsetM + getPenaltyM(start.alongM);
  }

  function searchSegment(start: PathVertex, end: PathVertex): void {
    const alongM = Math.min(toM, Math.max(fromM, projectOntoSegment(position, start, end)));
    const offsetM = getDistanceM(position, interpolateSegment(start, end, alongM));
    const costM = offsetM + getPenaltyM(alongM);
    if (costM < bestCostM) {
      bestCostM = costM;
      bestMatch = { alongM, offsetM };
    }
  }

  function searchRange(startIndex: number, endIndex: number): void {
    if (endIndex - startIndex === 1) {
      searchSegment(getVertex(path, startIndex), getVertex(path, endIndex));
      return;
    }
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const halves = [
      { first: startIndex, last: middleIndex, boundM: getLowerBoundM(startIndex, middleIndex) },
      { first: middleIndex, last: endIndex, boundM: getLowerBoundM(middleIndex, endIndex) },
    ].sort((left, right) => left.boundM - right.boundM);
    for (const { first, last, boundM } of halves) {
      if (boundM < bestCostM) {
        searchRange(first, last);
      }
    }
  }

  searchRange(findVertexIndex(path, fromM), findVertexIndex(path, toM) + 1);
  return bestMatch;
}
