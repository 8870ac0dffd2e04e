import { getDistanceM, normalizeLongitude, type Coordinate } from './geodesy';

export interface PathVertex extends Coordinate {
  /** The distance along the path from its first vertex. */
  alongM: number;
}

/** At least one vertex. */
export type MeasuredPath = readonly PathVertex[];

export function measurePath(coordinates: readonly Coordinate[]): MeasuredPath {
  let alongM = 0;
  return coordinates.map((coordinate, index) => {
    alongM += getDistanceM(coordinates[index - 1] ?? coordinate, coordinate);
    return { lat: coordinate.lat, lon: coordinate.lon, alongM };
  });
}

/** An `index` past the end gives the last vertex. */
export function getVertex(path: MeasuredPath, index: number): PathVertex {
  const vertex = path[Math.min(index, path.length - 1)];
  if (!vertex) {
    throw new RangeError(`No vertex at index ${index} of a path of length ${path.length}`);
  }
  return vertex;
}

/** The index of the last vertex at or before `alongM`, by binary search. */
export function findVertexIndex(path: MeasuredPath, alongM: number): number {
  let lowIndex = 0;
  let highIndex = path.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (getVertex(path, middleIndex).alongM <= alongM) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

export function interpolateSegment(start: PathVertex, end: PathVertex, alongM: number): PathVertex {
  const lengthM = end.alongM - start.alongM;
  const fraction = lengthM === 0 ? 0 : (alongM - start.alongM) / lengthM;
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: normalizeLongitude(start.lon + normalizeLongitude(end.lon - start.lon) * fraction),
    alongM,
  };
}

export function interpolatePath(path: MeasuredPath, alongM: number): PathVertex {
  const index = findVertexIndex(path, alongM);
  return interpolateSegment(getVertex(path, index), getVertex(path, index + 1), alongM);
}
