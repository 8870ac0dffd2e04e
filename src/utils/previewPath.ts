import simplify from 'simplify-js';
import { getBoundingBox } from './boundingBox';
import { type Coordinate, getDistanceM } from './geodesy';
import { projectToPlane } from './localPlane';

const MAX_VERTEX_COUNT = 64;
/** Of the path's diagonal: about one pixel in a thumbnail. */
const INITIAL_TOLERANCE_RATIO = 0.01;

/** Reduces `path` to at most 64 of its vertices, the first and last among them, for a thumbnail. */
export function createPreviewPath(path: readonly Coordinate[]): Coordinate[] {
  const origin = path[0];
  if (!origin) {
    return [];
  }
  const [minLon, minLat, maxLon, maxLat] = getBoundingBox(path);
  const diagonalM = getDistanceM({ lat: minLat, lon: minLon }, { lat: maxLat, lon: maxLon });
  let toleranceM = Math.max(1, diagonalM * INITIAL_TOLERANCE_RATIO);
  let vertices = path.map(({ lat, lon }) => ({
    lat,
    lon,
    ...projectToPlane({ lat, lon }, origin),
  }));
  do {
    // simplify-js returns a subset of the objects that it is given.
    vertices = simplify(vertices, toleranceM) as typeof vertices;
    toleranceM *= 2;
  } while (vertices.length > MAX_VERTEX_COUNT);
  return vertices.map(({ lat, lon }) => ({ lat, lon }));
}
