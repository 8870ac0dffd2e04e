import { clamp } from './clamp';
import { EARTH_RADIUS_M, toDegrees, toRadians, type BoundingBox, type Coordinate } from './geodesy';
import type { PixelRectangle, PixelSize } from './pixelRectangle';

/** Web Mercator position: 0 to 1 eastward from 180° W, and southward from 85.05° N. */
export interface WorldPoint {
  x: number;
  y: number;
}

interface NorthUpCamera {
  center: Coordinate;
  zoom: number;
}

const MAX_LATITUDE_DEG = 85.051128;
/** The width of the world at map zoom 0. */
const WORLD_SIZE_PX = 512;
/** Keeps the zoom finite for a box without extent. */
const MAX_FIT_ZOOM = 16;

export function toWorldPoint({ lat, lon }: Coordinate): WorldPoint {
  const latitude = toRadians(clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function fromWorldPoint({ x, y }: WorldPoint): Coordinate {
  return { lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))), lon: (x - 0.5) * 360 };
}

export function getMetersPerPixel({ center, zoom }: NorthUpCamera): number {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(center.lat));
  return parallelLengthM / (WORLD_SIZE_PX * 2 ** zoom);
}

/** What a view of `size` shows inside `rectangle`, by default the whole view. */
export function getVisibleBounds(
  camera: NorthUpCamera,
  size: PixelSize,
  rectangle: PixelRectangle = { left: 0, top: 0, right: size.width, bottom: size.height },
): BoundingBox {
  const center = toWorldPoint(camera.center);
  const worldSizePx = WORLD_SIZE_PX * 2 ** camera.zoom;
  const unprojectPixel = (xPx: number, yPx: number): Coordinate =>
    fromWorldPoint({
      x: center.x + (xPx - size.width / 2) / worldSizePx,
      y: center.y + (yPx - size.height / 2) / worldSizePx,
    });
  const southWest = unprojectPixel(rectangle.left, rectangle.bottom);
  const northEast = unprojectPixel(rectangle.right, rectangle.top);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

/** The closest camera at which a view of `size` shows all of the box. */
export function fitCamera(
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
  size: PixelSize,
): NorthUpCamera {
  const topLeft = toWorldPoint({ lat: maxLat, lon: minLon });
  const bottomRight = toWorldPoint({ lat: minLat, lon: maxLon });
  const worldSizePx = Math.min(
    size.width / (bottomRight.x - topLeft.x),
    size.height / (bottomRight.y - topLeft.y),
  );
  return {
    center: fromWorldPoint({
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
    }),
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2(worldSizePx / WORLD_SIZE_PX)),
  };
}

/** The camera at which a view of `size` shows `camera.center` in the middle of `rectangle`. */
export function offsetCamera(
  { center, zoom }: NorthUpCamera,
  size: PixelSize,
  rectangle: PixelRectangle,
): NorthUpCamera {
  const { x, y } = toWorldPoint(center);
  const worldSizePx = WORLD_SIZE_PX * 2 ** zoom;
  return {
    center: fromWorldPoint({
      x: x + (size.width - rectangle.left - rectangle.right) / 2 / worldSizePx,
      y: y + (size.height - rectangle.top - rectangle.bottom) / 2 / worldSizePx,
    }),
    zoom,
  };
}
