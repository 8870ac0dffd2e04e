import { isInsideBox } from '../utils/boundingBox';
import type { BoundingBox, Coordinate } from '../utils/geodesy';
import { doEdgesCross, listEdges, type Ring } from '../utils/polygon';
import { type AreaRing, MIN_RING_VERTEX_COUNT } from './area';

export interface VertexAddress {
  ringIndex: number;
  /** -1 in a ring with no vertices. */
  vertexIndex: number;
}

/** An area's rings while they are edited. A new vertex goes after the selected one. */
export interface AreaOutline {
  rings: AreaRing[];
  selection: VertexAddress;
}

export type OutlineProblem = 'tooFewVertices' | 'edgesCross';

export function createOutline(rings: AreaRing[] = [{ vertices: [], isHole: false }]): AreaOutline {
  return { rings, selection: { ringIndex: 0, vertexIndex: (rings[0]?.vertices.length ?? 0) - 1 } };
}

function editRing(
  rings: AreaRing[],
  ringIndex: number,
  editCopy: (vertices: Ring) => void,
): AreaRing[] {
  return rings.map((ring, index) => {
    if (index !== ringIndex) {
      return ring;
    }
    const vertices = [...ring.vertices];
    editCopy(vertices);
    return { ...ring, vertices };
  });
}

export function insertVertex(
  { rings, selection }: AreaOutline,
  { lat, lon }: Coordinate,
): AreaOutline {
  const vertexIndex = selection.vertexIndex + 1;
  return {
    rings: editRing(rings, selection.ringIndex, vertices =>
      vertices.splice(vertexIndex, 0, { lat, lon }),
    ),
    selection: { ...selection, vertexIndex },
  };
}

export function moveVertex(
  { rings }: AreaOutline,
  address: VertexAddress,
  coordinate: Coordinate,
): AreaOutline {
  return {
    rings: editRing(rings, address.ringIndex, vertices =>
      vertices.splice(address.vertexIndex, 1, coordinate),
    ),
    selection: address,
  };
}

/** Selects the vertex before the removed one, so that the next insertion takes its position in the ring. */
export function removeSelectedVertex({ rings, selection }: AreaOutline): AreaOutline {
  const { ringIndex, vertexIndex } = selection;
  const newRings = editRing(rings, ringIndex, vertices => vertices.splice(vertexIndex, 1));
  const remainingCount = newRings[ringIndex]?.vertices.length ?? 0;
  return {
    rings: newRings,
    selection: { ringIndex, vertexIndex: (vertexIndex || remainingCount) - 1 },
  };
}

/**
 * Crossing edges make the acreage wrong. Only edges that `savedRings` lacks are checked, so that a
 * flaw in an imported boundary does not block other edits.
 */
export function findOutlineProblem(
  rings: AreaRing[],
  savedRings: AreaRing[],
): OutlineProblem | null {
  if (rings.some(ring => ring.vertices.length < MIN_RING_VERTEX_COUNT)) {
    return 'tooFewVertices';
  }
  const savedEdgeEnds = new Map(savedRings.flatMap(ring => listEdges(ring.vertices)));
  const edges = rings.flatMap(ring => listEdges(ring.vertices));
  const newEdges = edges.filter(([from, to]) => savedEdgeEnds.get(from) !== to);
  return newEdges.some(edge => edges.some(other => doEdgesCross(edge, other)))
    ? 'edgesCross'
    : null;
}

export interface VertexHandle {
  address: VertexAddress;
  coordinate: Coordinate;
}

const MAX_HANDLE_COUNT = 60;

/** The vertices in `bounds`, or null when there are too many to tell apart. */
export function listVertexHandles(
  rings: AreaRing[],
  bounds: BoundingBox | null,
): VertexHandle[] | null {
  const handles = rings.flatMap(({ vertices }, ringIndex) =>
    vertices.map((coordinate, vertexIndex) => ({
      address: { ringIndex, vertexIndex },
      coordinate,
    })),
  );
  if (handles.length <= MAX_HANDLE_COUNT) {
    return handles;
  }
  const visibleHandles = handles.filter(
    handle => !bounds || isInsideBox(handle.coordinate, bounds),
  );
  return visibleHandles.length <= MAX_HANDLE_COUNT ? visibleHandles : null;
}
