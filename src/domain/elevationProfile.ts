import type { TrackVertex } from './track';
import { getLinkLengthM } from './trackLine';

/** A smaller rise is GPS noise and is not counted as a climb. */
const MIN_CLIMB_M = 8;
const MAX_POINT_COUNT = 120;

export interface ElevationProfile {
  points: { distanceM: number; elevationM: number }[];
  lengthM: number;
  minElevationM: number;
  maxElevationM: number;
  climbM: number;
}

/** Null when the line has no length or fewer than two elevations. */
export function createElevationProfile(line: readonly TrackVertex[]): ElevationProfile | null {
  const points: ElevationProfile['points'] = [];
  let lengthM = 0;
  let climbM = 0;
  let minElevationM = Infinity;
  let maxElevationM = -Infinity;
  let baseElevationM = Infinity;

  line.forEach((vertex, index) => {
    lengthM += getLinkLengthM(line[index - 1], vertex);
    const { elevationM } = vertex;
    if (elevationM === null) {
      return;
    }
    points.push({ distanceM: lengthM, elevationM });
    minElevationM = Math.min(minElevationM, elevationM);
    maxElevationM = Math.max(maxElevationM, elevationM);
    if (vertex.link === 'none' || Math.abs(elevationM - baseElevationM) >= MIN_CLIMB_M) {
      climbM += vertex.link === 'none' ? 0 : Math.max(0, elevationM - baseElevationM);
      baseElevationM = elevationM;
    }
  });

  if (points.length < 2 || lengthM === 0) {
    return null;
  }
  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  const thinnedPoints = points.filter(
    (_, index) => index % stride === 0 || index === points.length - 1,
  );
  return { points: thinnedPoints, lengthM, minElevationM, maxElevationM, climbM };
}
