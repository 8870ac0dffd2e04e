import type { TrackVertex } from './track';
import { getLinkLengthM } from './trackLine';

const MAX_TAIL_VERTEX_COUNT = 64;

/** A growing line in two parts, so that a fix redraws only the short one. */
export interface LiveTrackLine {
  /** Keeps its identity until the tail overflows into it. */
  body: TrackVertex[];
  /** Starts with the body's last vertex. */
  tail: TrackVertex[];
  lengthM: number;
}

export const EMPTY_LIVE_LINE: LiveTrackLine = { body: [], tail: [], lengthM: 0 };

export function getAllVertices({
  body,
  tail,
}: Pick<LiveTrackLine, 'body' | 'tail'>): TrackVertex[] {
  return body.slice(0, -1).concat(tail);
}

export function extendLiveLine(
  line: LiveTrackLine,
  vertices: readonly TrackVertex[],
): LiveTrackLine {
  if (vertices.length === 0) {
    return line;
  }
  const tail = [...line.tail];
  let { lengthM } = line;
  for (const vertex of vertices) {
    lengthM += getLinkLengthM(tail.at(-1), vertex);
    tail.push(vertex);
  }
  return tail.length > MAX_TAIL_VERTEX_COUNT
    ? { body: getAllVertices({ body: line.body, tail }), tail: tail.slice(-1), lengthM }
    : { body: line.body, tail, lengthM };
}
