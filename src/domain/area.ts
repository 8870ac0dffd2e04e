import { getBoundingBox, getBoxCenter } from '../utils/boundingBox';
import type { BoundingBox, Coordinate } from '../utils/geodesy';
import { getRingPerimeterM, isInsideRing, type Ring } from '../utils/polygon';
import { getRingAreaM2 } from '../utils/ringArea';

export const MIN_RING_VERTEX_COUNT = 3;

export interface AreaRing {
  vertices: Ring;
  /** A hole, such as an inholding, is cut from the outer ring before it. */
  isHole: boolean;
}

export interface Area {
  id: string;
  name: string;
  notes: string | null;
  /** Starts with an outer ring. Only an imported area has more than one ring. */
  rings: AreaRing[];
  areaM2: number;
  /** Of the outer rings. */
  perimeterM: number;
  createdAt: number;
  updatedAt: number;
}

export type AreaDraft = Pick<Area, 'name' | 'notes' | 'rings'>;

export function measureRings(rings: AreaRing[]): Pick<Area, 'areaM2' | 'perimeterM'> {
  let areaM2 = 0;
  let perimeterM = 0;
  for (const { vertices, isHole } of rings) {
    areaM2 += getRingAreaM2(vertices) * (isHole ? -1 : 1);
    perimeterM += isHole ? 0 : getRingPerimeterM(vertices);
  }
  return { areaM2: Math.max(0, areaM2), perimeterM };
}

export function isInsideArea(coordinate: Coordinate, { rings }: Pick<Area, 'rings'>): boolean {
  const enclosingRings = rings.filter(ring => isInsideRing(coordinate, ring.vertices));
  const holeCount = enclosingRings.filter(ring => ring.isHole).length;
  return enclosingRings.length - holeCount > holeCount;
}

export function getAreaBounds({ rings }: Pick<Area, 'rings'>): BoundingBox {
  return getBoundingBox(rings.flatMap(ring => ring.vertices));
}

/** The center of the bounding box. */
export function getAreaCenter(area: Pick<Area, 'rings'>): Coordinate {
  return getBoxCenter(getAreaBounds(area));
}
