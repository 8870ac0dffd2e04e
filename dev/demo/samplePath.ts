import {
  type Coordinate,
  getBearingDeg,
  getDistanceM,
  projectCoordinate,
} from '../../src/utils/geodesy';

type PathSample = Coordinate & { courseDeg: number };

/** Positions at most `stepM` apart, from one step after the start of `path` to its end. */
export function samplePath(path: Coordinate[], stepM: number): PathSample[] {
  const samples: PathSample[] = [];
  let offsetM = stepM;
  path.slice(1).forEach((to, index) => {
    const from = path[index] ?? to;
    const courseDeg = getBearingDeg(from, to);
    const lengthM = getDistanceM(from, to);
    for (; offsetM < lengthM; offsetM += stepM) {
      samples.push({ ...projectCoordinate(from, courseDeg, offsetM), courseDeg });
    }
    offsetM -= lengthM;
    if (index === path.length - 2) {
      samples.push({ lat: to.lat, lon: to.lon, courseDeg });
    }
  });
  return samples;
}
