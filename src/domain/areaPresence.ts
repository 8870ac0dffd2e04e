import { getVertex, measurePath } from '../utils/measuredPath';
import { findNearestOnPath } from '../utils/pathSearch';
import { closeRing } from '../utils/polygon';
import { type Area, isInsideArea } from './area';
import type { Fix } from './fix';

interface AreaPresence {
  /** `uncertain` when the boundary is within the fix's accuracy. */
  status: 'inside' | 'outside' | 'uncertain';
  boundaryDistanceM: number;
}

/** Measures the boundary once, and returns a function to call for each fix. */
export function createPresenceCheck(area: Area): (fix: Fix) => AreaPresence {
  const paths = area.rings.map(ring => measurePath(closeRing(ring.vertices)));
  return fix => {
    const boundaryDistanceM = Math.min(
      ...paths.map(
        path =>
          findNearestOnPath(path, fix, { fromM: 0, toM: getVertex(path, path.length).alongM })
            .offsetM,
      ),
    );
    if (boundaryDistanceM <= (fix.accuracyM ?? 0)) {
      return { status: 'uncertain', boundaryDistanceM };
    }
    return { status: isInsideArea(fix, area) ? 'inside' : 'outside', boundaryDistanceM };
  };
}
