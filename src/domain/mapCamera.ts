import { clampBox, getBoundingBox, scaleBox } from '../utils/boundingBox';
import type { BoundingBox, Coordinate } from '../utils/geodesy';

export interface MapCamera {
  center: Coordinate;
  zoom: number;
  bearingDeg: number;
}

export interface MapViewport extends MapCamera {
  bounds: BoundingBox;
}

export type CameraTarget = Partial<MapCamera> | { bounds: BoundingBox };

/** The contiguous United States. */
export const DEFAULT_CAMERA: MapCamera = {
  center: { lat: 39.5, lon: -98.35 },
  zoom: 2.4,
  bearingDeg: 0,
};

/** The zoom at which single stands and trails can be told apart. */
export const FIELD_ZOOM = 13.5;

export const MAX_MAP_ZOOM = 18;

/** The margin keeps the outermost coordinates clear of the map's controls and scale. */
const FRAMING_SCALE = 1.5;

export function createFramingTarget(coordinates: Coordinate[]): CameraTarget {
  return { bounds: clampBox(scaleBox(getBoundingBox(coordinates), FRAMING_SCALE)) };
}
