import { measurePath, getVertex } from '../../utils/measuredPath';
import { findNearestOnPath } from '../../utils/pathSearch';
import type { Fix } from '../fix';
import type { TrackVertex } from '../track';

/** Two passes over one trail lie within this distance of each other under trees. */
const SAME_TRAIL_OFFSET_M = 20;

/**
 * The part of `line` up to the first edge that passes `fix`, or all of it if none does. Reversed,
 * it leads a hunter who is already on the way back to the start, and not to the far end first.
 */
export function trimToFirstPass(line: TrackVertex[], fix: Fix): TrackVertex[] {
  const endIndex = line.findIndex((vertex, index) => {
    const previous = line[index - 1];
    if (!previous || vertex.link !== 'walked') {
      return false;
    }
    const edge = measurePath([previous, vertex]);
    const { offsetM } = findNearestOnPath(edge, fix, { fromM: 0, toM: getVertex(edge, 1).alongM });
    return offsetM <= SAME_TRAIL_OFFSET_M;
  });
  return endIndex === -1 ? line : line.slice(0, endIndex + 1);
}
