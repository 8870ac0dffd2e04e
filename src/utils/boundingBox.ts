import { getDistanceM, type BoundingBox, type Coordinate } from './geodesy';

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
  const clampLon = (lon: number): number => Math.max(-180, Math.min(180, lon));
  return [clampLon(minLon), minLat, clampLon(maxLon), maxLat];
}
