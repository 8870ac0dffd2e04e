import type { Coordinate } from '../../utils/geodesy';
import {
  getVertex,
  interpolateSegment,
  findVertexIndex,
  type MeasuredPath,
} from '../../utils/measuredPath';
import type { GuidancePlan } from './plan';

const MAX_CHUNK_SEGMENT_COUNT = 256;

/** A piece of the drawn line. A fix redraws only the chunk that the user is on. */
interface LineChunk {
  path: MeasuredPath;
  isConnector: boolean;
}

export function splitIntoChunks({ path, connectorEndIndexes }: GuidancePlan): LineChunk[] {
  const connectorEnds = new Set(connectorEndIndexes);
  const chunks: LineChunk[] = [];
  let startIndex = 0;
  for (let endIndex = 1; endIndex < path.length; endIndex++) {
    const isConnector = connectorEnds.has(endIndex);
    const isFull =
      endIndex - startIndex === MAX_CHUNK_SEGMENT_COUNT || endIndex === path.length - 1;
    if (isConnector || isFull || connectorEnds.has(endIndex + 1)) {
      chunks.push({ path: path.slice(startIndex, endIndex + 1), isConnector });
      startIndex = endIndex;
    }
  }
  return chunks;
}

export function splitPathAt(
  path: MeasuredPath,
  alongM: number,
): { walked: Coordinate[]; remaining: Coordinate[] } {
  const index = findVertexIndex(path, alongM);
  const position = interpolateSegment(getVertex(path, index), getVertex(path, index + 1), alongM);
  return {
    walked: [...path.slice(0, index + 1), position],
    remaining: [position, ...path.slice(Math.min(index + 1, path.length - 1))],
  };
}
