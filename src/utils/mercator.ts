import { clamp } from './clamp';
import { EARTH_RADIUS_M, toDegrees, toRadians, type BoundingBox, type Coordinate } from './geodesy';
import type { PixelRectangle, PixelSize } from './pixelRectangle';

/** Web Mercator position: 0 to 1 eastward from 180° W, and southward from 85.05° N. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface NorthUpCamera {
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

/** The side of one pixel at `zoom`, in the units of a `WorldPoint`. */
export function getPixelSize(zoom: number): number {
  return 1 / (WORLD_SIZE_PX * 2 ** zoom);
}

/** The distance on screen between two coordinates at `zoom`. */
export function getPixelDistance(from: Coordinate, to: Coordinate, zoom: number): number {
  const [start, end] = [toWorldPoint(from), toWorldPoint(to)];
  return Math.hypot(end.x - start.x, end.y - start.y) * WORLD_SIZE_PX * 2 ** zoom;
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

/** Where a view of `size` shows the box: the inverse of `getVisibleBounds`. */
export function projectBox(
  camera: NorthUpCamera,
  size: PixelSize,
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
): PixelRectangle {
  const center = toWorldPoint(camera.center);
  const worldSizePx = WORLD_SIZE_PX * 2 ** camera.zoom;
  const topLeft = toWorldPoint({ lat: maxLat, lon: minLon });
  const bottomRight = toWorldPoint({ lat: minLat, lon: maxLon });
  return {
    left: size.width / 2 + (topLeft.x - center.x) * worldSizePx,
    top: size.height / 2 + (topLeft.y - center.y) * worldSizePx,
    right: size.width / 2 + (bottomRight.x - center.x) * worldSizePx,
    bottom: size.height / 2 + (bottomRight.y - center.y) * worldSizePx,
  };
}

/** The coordinate that is `offsetPx` right of and below the center of the camera's view. */
export function unprojectOffset(
  { center, zoom, bearingDeg }: NorthUpCamera & { bearingDeg: number },
  offsetPx: { x: number; y: number },
): Coordinate {
  const { x, y } = toWorldPoint(center);
  const worldSizePx = WORLD_SIZE_PX * 2 ** zoom;
  const [sine, cosine] = [Math.sin(toRadians(bearingDeg)), Math.cos(toRadians(bearingDeg))];
  return fromWorldPoint({
    x: x + (offsetPx.x * cosine - offsetPx.y * sine) / worldSizePx,
    y: y + (offsetPx.x * sine + offsetPx.y * cosine) / worldSizePx,
  });
}

/** How far right of and below the center of the camera's view `coordinate` is: the inverse of `unprojectOffset`. */
export function getPixelOffset(
  { center, zoom, bearingDeg }: NorthUpCamera & { bearingDeg: number },
  coordinate: Coordinate,
): { x: number; y: number } {
  const [start, end] = [toWorldPoint(center), toWorldPoint(coordinate)];
  const worldSizePx = WORLD_SIZE_PX * 2 ** zoom;
  const [eastPx, southPx] = [(end.x - start.x) * worldSizePx, (end.y - start.y) * worldSizePx];
  const [sine, cosine] = [Math.sin(toRadians(bearingDeg)), Math.cos(toRadians(bearingDeg))];
  return { x: eastPx * cosine + southPx * sine, y: southPx * cosine - eastPx * sine };
}

/** The coordinate that is drawn in the middle of the box. */
export function getProjectedCenter([minLon, minLat, maxLon, maxLat]: BoundingBox): Coordinate {
  const topLeft = toWorldPoint({ lat: maxLat, lon: minLon });
  const bottomRight = toWorldPoint({ lat: minLat, lon: maxLon });
  return fromWorldPoint({ x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 });
}

/** The closest camera at which a view of `size` shows all of the box. */
export function fitCamera(
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
  size: PixelSize,
  maxZoom = MAX_FIT_ZOOM,
): NorthUpCamera {
  const topLeft = toWorldPoint({ lat: maxLat, lon: minLon });
  const bottomRight = toWorldPoint({ lat: minLat, lon: maxLon });
  const worldSizePx = Math.min(
    size.width / (bottomRight.x - topLeft.x),
    size.height / (bottomRight.y - topLeft.y),
  );
  return {
    center: getProjectedCenter([minLon, minLat, maxLon, maxLat]),
    zoom: Math.min(maxZoom, Math.log2(worldSizePx / WORLD_SIZE_PX)),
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
