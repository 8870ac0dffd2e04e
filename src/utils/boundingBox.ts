import { clamp } from './clamp';
import { getDistanceM, type BoundingBox, type Coordinate } from './geodesy';

/** `coordinates` must not be empty. */
export function getBoundingBox(coordinates: readonly Coordinate[]): BoundingBox {
  const box: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of coordinates) {
    box[0] = Math.min(box[0], lon);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lon);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

export function getBoxCenter([minLon, minLat, maxLon, maxLat]: BoundingBox): Coordinate {
  return { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
}

/** Clockwise from the north-west. */
export function getBoxCorners([minLon, minLat, maxLon, maxLat]: BoundingBox): Coordinate[] {
  return [
    { lat: maxLat, lon: minLon },
    { lat: maxLat, lon: maxLon },
    { lat: minLat, lon: maxLon },
    { lat: minLat, lon: minLon },
  ];
}

/** Measured through the center. */
export function measureBox(bbox: BoundingBox): { widthM: number; heightM: number } {
  const [minLon, minLat, maxLon, maxLat] = bbox;
  const { lat, lon } = getBoxCenter(bbox);
  return {
    widthM: getDistanceM({ lat, lon: minLon }, { lat, lon: maxLon }),
    heightM: getDistanceM({ lat: minLat, lon }, { lat: maxLat, lon }),
  };
}

export function isInsideBox(
  { lat, lon }: Coordinate,
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
): boolean {
  return lon >= minLon && lon <= maxLon && lat >= minLat && lat <= maxLat;
}

export function scaleBox(bbox: BoundingBox, factor: number): BoundingBox {
  const { lat, lon } = getBoxCenter(bbox);
  const halfWidth = (lon - bbox[0]) * factor;
  const halfHeight = (lat - bbox[1]) * factor;
  return [lon - halfWidth, lat - halfHeight, lon + halfWidth, lat + halfHeight];
}

/** Cuts off what lies beyond the antimeridian. */
export function clampBox([minLon, minLat, maxLon, maxLat]: BoundingBox): BoundingBox {
  return [clamp(minLon, -180, 180), minLat, clamp(maxLon, -180, 180), maxLat];
}
